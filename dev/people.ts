import type { Account, Profile } from '@domain/account/account';
import { DAY } from '@domain/common/time';
import { accounts } from '@server/platform/caller';
import { auth, collection } from '@server/platform/firebase';

export type Person = Account & { uid: string };

/** Stores an account as it stands after a first sign-in. */
export async function createPerson(
  traits: Pick<Person, 'uid' | 'email'> & Partial<Person>,
): Promise<Person> {
  const person: Person = {
    displayName: 'Persona de Muestra',
    country: 'US',
    role: 'member',
    proUntil: null,
    suspendedUntil: null,
    createdAt: Date.now() - 200 * DAY,
    ...traits,
  };
  const { uid, ...account } = person;
  await auth.importUsers([
    { uid, email: account.email, emailVerified: true, customClaims: { role: account.role } },
  ]);
  await accounts.doc(uid).set(account);
  await collection<Profile>('profiles')
    .doc(uid)
    .set({ displayName: account.displayName, bio: '', avatarId: null });
  return person;
}
