import { randomUUID } from 'node:crypto';
import { call } from '@test/support/functions';

export async function addCase(person, number, nickname = '') {
  const caseId = randomUUID();
  await call('addCase', { caseId, form: { kind: 'agency', number, nickname } }, person);
  return caseId;
}

export async function leaveFootprint(member) {
  await call(
    'refreshCase',
    { caseId: await addCase(member, 'IOE0123456789', member.displayName) },
    member,
  );
  await addCase(member, '012345678');
}
