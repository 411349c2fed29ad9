import { beforeAll, expect, it } from 'vitest';
import { db } from '@server/platform/firebase';
import { newCast, whoMay, whoReads, whoWrites } from '@test/support/rules';

const EVERYONE = ['guest', 'stranger', 'owner', 'staff'];

let cast;
beforeAll(async () => {
  cast = await newCast();
});

it.each([
  ['rates/board', {}, EVERYONE],
  ['rateLedger/informal', {}, []],
  ['lottery/summary', {}, EVERYONE],
  ['lotteryDays/2027-01-07', {}, EVERYONE],
  ['events/shown', { status: 'visible' }, EVERYONE],
  ['events/gone', { status: 'removed' }, ['staff']],
])('%s has its readers and no writer', async (path, fields, readers) => {
  await db.doc(path).set(fields);
  expect(await whoReads(cast, path)).toEqual(readers);
  expect(await whoWrites(cast, path, { status: 'visible' })).toEqual([]);
});

it('lists only visible events, a page at a time', async () => {
  const whoLists = (narrow) => whoMay(cast, (client) => narrow(client.collection('events')).get());
  expect(await whoLists((all) => all.where('status', '==', 'visible').limit(20))).toEqual(EVERYONE);
  expect(await whoLists((all) => all.where('status', '==', 'visible').limit(101))).toEqual([]);
  expect(await whoLists((all) => all.limit(20))).toEqual([]);
});
