import { rewriteAll } from '../platform/paging';
import { qrCodes, qrOwners, qrStats } from './collections';
import { deletePageOf } from './pages';

/** Single scans name neither owner nor visitor, and expire by themselves. */
export async function eraseBusiness(uid: string): Promise<void> {
  await rewriteAll(qrCodes.where('ownerId', '==', uid), (batch, { ref, id }) =>
    batch.delete(ref).delete(qrStats.doc(id)),
  );
  await qrOwners.doc(uid).delete();
  await deletePageOf(uid);
}
