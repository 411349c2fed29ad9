import { randomUUID } from 'node:crypto';
import { pagePath } from '@domain/business/addresses';
import { dayIn, daysEndingOn, HOUR } from '@domain/common/time';
import { createQrCode, saveBusinessPage } from '@server/business';
import { qrStats } from '@server/business/collections';
import { accounts } from '@server/platform/caller';
import { publicUrl } from '@server/platform/settings';
import { invoke } from '../invoke';
import { logins } from '../logins';

const timeZone = 'America/New_York';
const common = { logoId: null, hasWhatsApp: true, language: 'es', published: true };

const businesses = [
  {
    owner: logins.pro,
    page: {
      name: 'Café Doña Ñica',
      slug: 'cafe-dona-nica',
      description:
        'Cafetería de muestra. Colamos el café como en casa y horneamos los pastelitos de guayaba cada mañana.\n\nEncarga croquetas y bocaditos para tu fiesta con dos días de antelación.',
      phone: '(305) 555-0142',
      hours: [
        { days: [0, 1, 2, 3, 4], opens: 420, closes: 1140 },
        { days: [5], opens: 480, closes: 840 },
      ],
      theme: 'tobacco',
    },
    codes: [
      {
        label: 'Tarjeta de presentación',
        targetUrl: publicUrl(pagePath('cafe-dona-nica')),
        peak: 8,
      },
      { label: 'Menú de la cafetería', targetUrl: 'example.org/menu', peak: 47 },
    ],
  },
  {
    owner: logins.lapsedPro,
    page: {
      name: 'Barbería El Ejemplo',
      slug: 'barberia-el-ejemplo',
      description:
        'Barbería de muestra. Cortes clásicos, afeitado con navaja y buena conversación.',
      phone: '(813) 555-0117',
      hours: [{ days: [1, 2, 3, 4, 5], opens: 540, closes: 1080 }],
      theme: 'sea',
    },
    codes: [{ label: 'Pide tu turno', targetUrl: 'example.org/turnos', peak: 14 }],
  },
];

const WEEKLY_RHYTHM = [0.6, 1, 0.83, 0.45, 0.55, 0.7, 0.9];

function sampleTotals(peak: number, now: number) {
  const days = daysEndingOn(dayIn(timeZone, now), 70).map((day, index) => {
    const growth = 0.3 + index / 100;
    return [day, Math.round(peak * growth * (WEEKLY_RHYTHM[index % 7] ?? 0))] as const;
  });
  return { days: Object.fromEntries(days), total: days.reduce((sum, [, scans]) => sum + scans, 0) };
}

export async function seed(now: number) {
  for (const { owner, page, codes } of businesses) {
    // The lapsed owner made these while still Pro.
    await accounts.doc(owner.uid).update({ proUntil: now + HOUR });
    await invoke(saveBusinessPage, { ...common, ...page }, owner);
    for (const { peak, ...code } of codes) {
      const input = { ...code, timeZone, requestId: randomUUID() };
      const { shortCode } = await invoke(createQrCode, input, owner);
      await qrStats.doc(shortCode).update(sampleTotals(peak, now));
    }
    await accounts.doc(owner.uid).update({ proUntil: owner.proUntil });
  }
}
