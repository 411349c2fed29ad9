import { roleFor } from '@domain/access/table';
import { accounts } from '../platform/caller';
import { dataOrRefuse, db } from '../platform/firebase';
import { syncRoleClaim } from '../platform/roleClaim';

/** Removing staff leaves whatever Pro the person has paid for. */
export async function setStaff(uid: string, isStaff: boolean, now: number): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const { proUntil } = dataOrRefuse(await transaction.get(accounts.doc(uid)));
    transaction.update(accounts.doc(uid), { role: roleFor(isStaff, proUntil, now) });
  });
  await syncRoleClaim(uid);
}

export async function staffAddresses(): Promise<string[]> {
  const staff = await accounts.where('role', '==', 'staff').get();
  return staff.docs.map((account) => account.data().email).sort();
}

export async function memberAt(email: string): Promise<string | undefined> {
  return (await accounts.where('email', '==', email).limit(1).get()).docs[0]?.id;
}
