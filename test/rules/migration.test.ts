import { expect, test } from 'vitest';
import { attemptsPath } from '@domain/migration/attempts';
import { newCast, whoMay, whoReads, whoWrites } from '@test/support/rules';

test('a quiz history is read by its owner alone, and written by no client', async () => {
  const cast = await newCast();
  const path = attemptsPath(cast.owner.uid);
  expect(await whoReads(cast, `${path}/any`)).toEqual(['owner']);
  expect(await whoMay(cast, (client) => client.collection(path).get())).toEqual(['owner']);
  expect(await whoMay(cast, (client) => client.collectionGroup('quizAttempts').get())).toEqual([]);
  expect(await whoWrites(cast, `${path}/any`, { score: 10 })).toEqual([]);
});
