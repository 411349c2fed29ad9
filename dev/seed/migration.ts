import { randomUUID } from 'node:crypto';
import { DAY } from '@domain/common/time';
import { saveQuizAttempts } from '@server/migration';
import { invoke } from '../invoke';
import { logins } from '../logins';

export async function seed(now: number) {
  const attempts = [
    { version: '2008', missed: [7, 21, 31, 66, 79], takenAt: now - 9 * DAY },
    { version: '2008', missed: [19, 67, 92], takenAt: now - 4 * DAY },
    { version: '2025', missed: [14, 54, 89, 98], takenAt: now - DAY },
  ].map((attempt) => ({ ...attempt, id: randomUUID(), senior: false }));
  await invoke(saveQuizAttempts, { attempts }, logins.pro);
}
