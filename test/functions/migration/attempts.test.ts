import { expect, test } from 'vitest';
import { DAY } from '@domain/common/time';
import { ATTEMPTS_A_CALL } from '@domain/migration/attempts';
import { attemptsOf } from '@server/migration/attempts';
import { eraseMigration } from '@server/migration/erase';
import { call, outcome } from '@test/support/functions';
import { newMember } from '@test/support/people';
import { newAttempt } from './footprint';

const save = (member, ...attempts) => call('saveQuizAttempts', { attempts }, member);
const historyOf = async ({ uid }) =>
  (await attemptsOf(uid).get()).docs.map((saved) => saved.data());

test('an attempt made days ago keeps its time, and the server works out its score', async () => {
  const member = await newMember();
  const takenAt = Date.now() - 3 * DAY;
  await save(member, newAttempt({ takenAt, score: 10 }));
  expect(await historyOf(member)).toEqual([
    { version: '2008', senior: false, missed: [1, 2, 3, 4], score: 6, total: 10, takenAt },
  ]);
});

test('an attempt sent again after a lost reply is kept once', async () => {
  const [member, attempt] = [await newMember(), newAttempt()];
  await save(member, attempt);
  await save(member, attempt, newAttempt());
  expect(await historyOf(member)).toHaveLength(2);
});

test('an attempt is never dated in the future', async () => {
  const member = await newMember();
  await save(member, newAttempt({ takenAt: Date.now() + 400 * DAY }));
  expect((await historyOf(member))[0]?.takenAt).toBeLessThanOrEqual(Date.now());
});

test('a suspended member can still study', async () => {
  const member = await newMember({ suspendedUntil: Date.now() + DAY });
  expect(await outcome(save(member, newAttempt()))).toBe('accepted');
});

test('guests, impossible tests and oversize batches are refused, and nothing is saved', async () => {
  const member = await newMember();
  const tooMany = Array.from({ length: ATTEMPTS_A_CALL + 1 }, () => newAttempt());
  expect(await outcome(save(null, newAttempt()))).toBe('signInRequired');
  expect(await outcome(save(member, newAttempt(), newAttempt({ missed: [101] })))).toBe('invalid');
  expect(await outcome(save(member, newAttempt({ id: 'a/b/c' })))).toBe('invalid');
  expect(await outcome(save(member, ...tooMany))).toBe('tooBig');
  expect(await historyOf(member)).toEqual([]);
});

test('erasing a member takes their history and no one else’s', async () => {
  const [leaving, staying, attempt] = [await newMember(), await newMember(), newAttempt()];
  await Promise.all([save(leaving, attempt), save(staying, attempt)]);
  await eraseMigration(leaving.uid);
  expect(await historyOf(leaving)).toEqual([]);
  expect(await historyOf(staying)).toHaveLength(1);
});
