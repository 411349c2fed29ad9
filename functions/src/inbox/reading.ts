import { FieldPath, Filter } from 'firebase-admin/firestore';
import {
  BELL_MAX,
  INBOX_PAGE_SIZE,
  mergePage,
  topicsToRead,
  type InboxCursor,
  type InboxItem,
  type InboxPage,
} from '@domain/inbox/notice';
import { callable } from '../platform/callable';
import { db } from '../platform/firebase';
import { audienceOf, inboxes, notices } from './store';

// Firestore allows a query 100 filters and sort orders, and each audience takes four.
const AUDIENCES_A_QUERY = 24;

async function pageOf(uid: string, size: number, after?: InboxCursor | null): Promise<InboxPage> {
  const { since = {}, seenThrough = 0 } = (await inboxes.doc(uid).get()).data() ?? {};
  const audiences = [[audienceOf(uid), 0], ...topicsToRead(since)].map(([audience, from]) =>
    Filter.and(Filter.where('audience', '==', audience), Filter.where('at', '>=', from)),
  );

  async function newestFor(some: Filter[]): Promise<InboxItem[]> {
    const newest = notices
      .where(Filter.or(...some))
      .orderBy('at', 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .limit(size + 1);
    const found = await (after ? newest.startAfter(after.at, after.id) : newest).get();
    return found.docs.map((stored) => {
      const receivedAt = stored.createTime.toMillis();
      const isNew = receivedAt > seenThrough;
      return { ...stored.data().notice, id: stored.id, receivedAt, isNew };
    });
  }

  const lists = [];
  while (audiences.length > 0) lists.push(newestFor(audiences.splice(0, AUDIENCES_A_QUERY)));
  return mergePage(await Promise.all(lists), size);
}

export const readInbox = callable('readInbox', ({ after }, { uid }) =>
  pageOf(uid, INBOX_PAGE_SIZE, after),
);

export const countNewNotices = callable('countNewNotices', async (_, { uid }) => {
  const { items } = await pageOf(uid, BELL_MAX + 1);
  return { count: items.filter(({ isNew }) => isNew).length };
});

/** `through` is the newest notice that the person was shown, so a later one stays new. */
export const markInboxSeen = callable('markInboxSeen', async ({ through }, { uid }) => {
  await db.runTransaction(async (transaction) => {
    const inbox = await transaction.get(inboxes.doc(uid));
    const seenThrough = Math.min(through, inbox.readTime.toMillis());
    if (seenThrough > (inbox.data()?.seenThrough ?? 0)) {
      transaction.set(inbox.ref, { seenThrough }, { merge: true });
    }
  });
});
