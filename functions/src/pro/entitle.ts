import type { Transaction } from 'firebase-admin/firestore';
import { roleFor } from '@domain/access/table';
import { entitlementOf, isAboutToLapse } from '@domain/pro/entitlement';
import { notify } from '../inbox/notices';
import { accounts } from '../platform/caller';
import { plans, purchases, type Purchase } from './collections';

/**
 * Reads what a person holds once `changed` is stored, and gives the step that writes their
 * account to match. A transaction must do all of its reading first.
 */
export async function prepareEntitlement(
  transaction: Transaction,
  uid: string,
  changed: Map<string, Purchase>,
  now: number,
): Promise<() => void> {
  const account = (await transaction.get(accounts.doc(uid))).data();
  // Every change to these writes the account too, so the lock on the account covers them.
  const stored = await purchases.where('ownerId', '==', uid).get();
  const held = [
    ...stored.docs.filter(({ id }) => !changed.has(id)).map((document) => document.data()),
    ...[...changed.values()].filter(({ ownerId }) => ownerId === uid),
  ];

  return () => {
    if (!account) return;
    const { proUntil, plan } = entitlementOf(held, account.proUntil, now);
    const role = roleFor(account.role === 'staff', proUntil, now);
    transaction.update(accounts.doc(uid), { proUntil, role });
    if (plan) transaction.set(plans.doc(uid), plan);
    else transaction.delete(plans.doc(uid));

    if (!proUntil || !plan || !isAboutToLapse(plan, now)) return;
    notify(transaction, uid, `pro-lapse-${proUntil}`, {
      area: 'pro',
      event: plan.state === 'grace' ? 'paymentDue' : 'endsSoon',
      subject: 'Orillas Pro',
      params: { proUntil },
      path: '/pro',
      at: now,
    });
  };
}
