import { randomUUID } from 'node:crypto';
import { call } from '@test/support/functions';

export const newAttempt = (traits = {}) => ({
  id: randomUUID(),
  version: '2008',
  senior: false,
  missed: [1, 2, 3, 4],
  takenAt: Date.now(),
  ...traits,
});

export async function leaveFootprint(member) {
  await call('saveQuizAttempts', { attempts: [newAttempt()] }, member);
}
