import { expect, it } from 'vitest';
import { db } from '@server/platform/firebase';
import { newCast, whoMay, whoReads, whoWrites } from '@test/support/rules';

it.each([
  ['users', ['owner']],
  ['profiles', ['guest', 'stranger', 'owner', 'staff']],
  ['signInCodes', []],
  ['deletions', []],
  ['inboxes', []],
  ['notices', []],
])('the rules let %s be read by %j, and listed or written by nobody', async (name, readers) => {
  const cast = await newCast();
  const path = `${name}/${cast.owner.uid}`;
  await db.doc(path).set({}, { merge: true });
  expect(await whoReads(cast, path)).toEqual(readers);
  expect(await whoMay(cast, (client) => client.collection(name).limit(1).get())).toEqual([]);
  expect(await whoWrites(cast, path, { role: 'staff', proUntil: 9e12 })).toEqual([]);
});
