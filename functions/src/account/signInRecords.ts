import type { UserRecord } from 'firebase-admin/auth';
import { auth } from '../platform/firebase';

/** For a `catch`: gives null for this one Auth error and throws any other. */
const nullOn = (code: string) => (error: { code?: string }) => {
  if (error.code !== code) throw error;
  return null;
};

const nullIfMissing = nullOn('auth/user-not-found');

export const findRecord = (uid: string): Promise<UserRecord | null> =>
  auth.getUser(uid).catch(nullIfMissing);

export async function deleteRecord(uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(nullIfMissing);
}

/** What the app passes to `signInWithEmailLink`. Nobody opens it. */
export async function signInLinkFor(email: string): Promise<string> {
  // Firebase lets one network address make 100 accounts an hour, and in Cuba many share one.
  await auth.createUser({ email, emailVerified: true }).catch(nullOn('auth/email-already-exists'));
  return auth.generateSignInWithEmailLink(email, {
    url: `https://${process.env.GCLOUD_PROJECT}.firebaseapp.com`,
    handleCodeInApp: true,
  });
}
