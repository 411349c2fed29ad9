import { rewriteAll } from '../platform/paging';
import { comments } from './store';

/** Each page leaves the query once it is written, so a second run starts where the first died. */
export function eraseComments(uid: string): Promise<void> {
  return rewriteAll(comments.where('userId', '==', uid), (batch, comment) => {
    if (comment.data().status === 'removed') batch.delete(comment.ref);
    else batch.update(comment.ref, { userId: null });
  });
}
