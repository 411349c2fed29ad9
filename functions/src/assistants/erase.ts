import { deleteAll } from '../platform/paging';
import { threadsOf, usages } from './store';

export async function eraseAssistants(uid: string): Promise<void> {
  await Promise.all([deleteAll(threadsOf(uid).select()), usages.doc(uid).delete()]);
}
