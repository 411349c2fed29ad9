import { deleteAll } from '../platform/paging';
import { reactions } from './collections';

/** The stories' counts stay: they point to nobody. */
export function eraseNews(uid: string): Promise<void> {
  return deleteAll(reactions.where('userId', '==', uid));
}
