import { accounts } from './caller';
import { auth } from './firebase';

/** Copies the stored role to the token's claim. Call it after any commit that changes a role. */
export async function syncRoleClaim(uid: string): Promise<void> {
  const account = (await accounts.doc(uid).get()).data();
  if (account) await auth.setCustomUserClaims(uid, { role: account.role });
}
