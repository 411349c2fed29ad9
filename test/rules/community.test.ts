import { beforeAll, expect, it } from 'vitest';
import { db } from '@server/platform/firebase';
import { newCast, whoMay, whoReads, whoWrites } from '@test/support/rules';

const EVERYONE = ['guest', 'stranger', 'owner', 'staff'];
const READERS = {
  'comments/visible': EVERYONE,
  'comments/flagged': ['staff'],
  'comments/removed': ['staff'],
  'posts/published': EVERYONE,
  'posts/draft': ['owner'],
  'posts/removed': ['owner', 'staff'],
  'postBodies/published': EVERYONE,
  'postBodies/draft': ['owner'],
  'postBodies/removed': ['owner', 'staff'],
  'follows/OWNER_author': [],
  'reports/one': [],
  'reportGroups/one': ['staff'],
  'moderationLog/one': ['staff'],
  'suspensions/OWNER': ['staff'],
  'blockLists/OWNER': ['owner'],
};

let cast;
const pathOf = (pattern) => pattern.replace('OWNER', cast.owner.uid);
const ownedFields = (pattern) => {
  const { uid } = cast.owner;
  return {
    status: pattern.split('/')[1],
    userId: uid,
    authorId: uid,
    followerId: uid,
    reporterId: uid,
  };
};

beforeAll(async () => {
  cast = await newCast();
  await Promise.all(
    Object.keys(READERS).map((pattern) => db.doc(pathOf(pattern)).set(ownedFields(pattern))),
  );
});

it.each(Object.entries(READERS))(
  '%s is read by %j and written by no client',
  async (pattern, readers) => {
    expect(await whoReads(cast, pathOf(pattern))).toEqual(readers);
    expect(await whoWrites(cast, pathOf(pattern), ownedFields(pattern))).toEqual([]);
  },
);

const whoLists = (name, field, value, limit = 20) =>
  whoMay(cast, (client) => client.collection(name).where(field, '==', value).limit(limit).get());

it('lists only what is public, a page at a time', async () => {
  expect(await whoLists('comments', 'status', 'visible')).toEqual(EVERYONE);
  expect(await whoLists('comments', 'status', 'visible', 101)).toEqual([]);
  expect(await whoLists('comments', 'status', 'flagged')).toEqual([]);
  expect(await whoLists('posts', 'status', 'published')).toEqual(EVERYONE);
  expect(await whoLists('posts', 'status', 'published', 101)).toEqual([]);
  expect(await whoLists('posts', 'status', 'draft')).toEqual([]);
});

it('lists drafts and follows to their owner, and followers to nobody', async () => {
  expect(await whoLists('posts', 'authorId', cast.owner.uid)).toEqual(['owner']);
  expect(await whoLists('follows', 'followerId', cast.owner.uid)).toEqual(['owner']);
  expect(await whoLists('follows', 'authorId', cast.owner.uid)).toEqual([]);
});
