import { randomUUID } from 'node:crypto';
import { invoke } from '@dev/invoke';
import { saveActivist } from '@server/activists';

export const ENTRY = {
  name: 'Ángela Ejemplo',
  role: 'Periodista',
  region: 'Holguín',
  summary: 'Persona inventada que documenta la falta de agua.',
  sourceLinks: ['https://example.org/perfil'],
  basis: 'consent',
  basisNote: 'Lo autorizó por escrito.',
};

export async function listActivist(staff, traits = {}) {
  const activistId = randomUUID();
  await invoke(saveActivist, { activistId, isNew: true, entry: { ...ENTRY, ...traits } }, staff);
  return activistId;
}

export const removalOf = (activistId) => ({
  activistId,
  requestId: randomUUID(),
  message: 'Soy yo y no quiero aparecer.',
  contact: 'angela@example.org',
});
