import { randomUUID } from 'node:crypto';
import { db } from '../platform/firebase';
import { billingAccounts } from './collections';

/** Ties a purchase to an account without telling the store who it is. Apple takes only a UUID. */
export function accountTokenOf(uid: string): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(billingAccounts.doc(uid));
    const accountToken = stored.data()?.accountToken ?? randomUUID();
    if (!stored.exists) transaction.create(stored.ref, { accountToken });
    return accountToken;
  });
}

export async function holderOf(accountToken: string | null | undefined): Promise<string | null> {
  if (!accountToken) return null;
  const found = await billingAccounts.where('accountToken', '==', accountToken).limit(1).get();
  return found.docs[0]?.id ?? null;
}
