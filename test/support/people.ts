import { randomUUID } from 'node:crypto';
import { createPerson } from '@dev/people';
import { DAY } from '@domain/common/time';
import { auth } from '@server/platform/firebase';

export function newMember(traits = {}) {
  const uid = `u${randomUUID().replaceAll('-', '')}`;
  return createPerson({ uid, email: `m${randomUUID().slice(0, 13)}@example.org`, ...traits });
}

export const newStaff = (traits = {}) => newMember({ role: 'staff', ...traits });
export const newPro = (traits = {}) =>
  newMember({ role: 'pro', proUntil: Date.now() + 30 * DAY, ...traits });

/** Their token still says pro, as it does for up to an hour after Pro ends. */
export const newLapsedPro = (traits = {}) => newPro({ proUntil: Date.now() - 1000, ...traits });

/** A real `{ idToken, refreshToken }` from the Auth emulator. */
export async function tokensOf({ uid }) {
  const address = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  const response = await fetch(`${address}/v1/accounts:signInWithCustomToken?key=local`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token: await auth.createCustomToken(uid), returnSecureToken: true }),
  });
  return response.json();
}
