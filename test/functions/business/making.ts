import { randomUUID } from 'node:crypto';
import { HAVANA } from '@domain/common/time';
import { call, request } from '@test/support/functions';

export const menu = { label: 'Menú', targetUrl: 'example.org/menu', timeZone: HAVANA };

export async function makeCode(owner, changes = {}) {
  const input = { ...menu, requestId: randomUUID(), ...changes };
  return (await call('createQrCode', input, owner)).shortCode;
}

export async function makePage(owner, changes = {}) {
  const page = {
    name: 'Café de Muestra',
    slug: `cafe-${randomUUID().slice(0, 8)}`,
    description: 'Café colado y pastelitos de guayaba.',
    logoId: null,
    phone: '(305) 555-0142',
    hasWhatsApp: true,
    hours: [],
    theme: 'sea',
    language: 'es',
    published: true,
    ...changes,
  };
  await call('saveBusinessPage', page, owner);
  return page.slug;
}

const PHONE =
  'Mozilla/5.0 (Linux; Android 14) AppleWebKit/537.36 Chrome/130.0 Mobile Safari/537.36';

export const scan = (shortCode, { headers = {}, method = 'GET' } = {}) =>
  request(`recordScan/${shortCode}`, { method, headers: { 'User-Agent': PHONE, ...headers } });
