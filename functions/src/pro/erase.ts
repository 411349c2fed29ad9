import { deleteAll, rewriteAll } from '../platform/paging';
import { billingAccounts, plans, purchases, unverifiedClaims } from './collections';

/** The store goes on billing, so a purchase is set free for the person's next account. */
export async function erasePro(uid: string): Promise<void> {
  await billingAccounts.doc(uid).delete();
  await deleteAll(unverifiedClaims.where('uid', '==', uid));
  await rewriteAll(purchases.where('ownerId', '==', uid), (batch, { ref }) =>
    batch.update(ref, { ownerId: null }),
  );
  await plans.doc(uid).delete();
}
