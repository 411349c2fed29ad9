import { randomUUID } from 'node:crypto';
import { call } from '@test/support/functions';

export const question = (traits = {}) => ({
  requestId: randomUUID(),
  threadId: randomUUID(),
  assistant: 'migration',
  text: 'cuanto cuesta el asilo',
  language: 'es',
  timeZone: 'America/Havana',
  ...traits,
});

export async function leaveFootprint(member) {
  await call('assistantReply', question({ text: `Soy ${member.displayName}` }), member);
}

export async function leaveStaffFootprint(staff) {
  await call('correctGuideLink', { linkId: 'i94', address: 'example.org/i94' }, staff);
}
