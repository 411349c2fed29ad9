import { rewriteAll } from '../platform/paging';
import { listingRecords } from './collections';

export function eraseActivists(uid: string): Promise<void> {
  return rewriteAll(listingRecords.where('recordedBy', '==', uid), (batch, { ref }) =>
    batch.update(ref, { recordedBy: null }),
  );
}
