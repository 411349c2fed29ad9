import { deleteAll, rewriteAll } from '../platform/paging';
import { unsubscribe } from './notices';
import { audienceOf, inboxes, notices } from './store';

export async function eraseInbox(uid: string): Promise<void> {
  const ownTopic = `author-${uid}`;
  await deleteAll(notices.where('audience', 'in', [audienceOf(uid), ownTopic]));
  await rewriteAll(inboxes.where('topics', 'array-contains', ownTopic), (batch, follower) =>
    unsubscribe(batch, follower.id, ownTopic),
  );
  await inboxes.doc(uid).delete();
}
