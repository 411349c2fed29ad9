import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { adapters } from '@adapters/server';
import {
  CODE_LENGTH,
  CODE_LIFETIME,
  CODE_TRIES,
  CODES_FOR_ONE_MAILBOX,
  codeVerdict,
  type PendingCode,
} from '@domain/account/signIn';
import { Refusal } from '@domain/api/problem';
import { callable } from '../platform/callable';
import { collection, db } from '../platform/firebase';
import { mailboxOf } from '../platform/mailbox';
import { spend } from '../platform/rateLimit';
import { keyedHash } from '../platform/settings';
import { codeMail } from './codeMail';
import { signInLinkFor } from './signInRecords';

/** signInCodes/{keyed hash of the address}: its latest code. */
interface StoredCode extends PendingCode {
  codeHash: string;
  /** The requests that made and used it, so that each can be repeated after a lost reply. */
  sentFor: string;
  usedBy?: string;
  expireAt: Timestamp;
}

const codeFor = (email: string) =>
  collection<StoredCode>('signInCodes').doc(keyedHash('signIn', email));

// Neither function looks for an account until the code is right, so no reply can reveal one.
export const requestSignInCode = callable(
  'requestSignInCode',
  async ({ email, language, requestId }, { now }) => {
    if (!adapters.mail) throw new Refusal('mailUnavailable');
    if ((await codeFor(email).get()).data()?.sentFor === requestId) return;
    for (const limit of CODES_FOR_ONE_MAILBOX) {
      await spend(`codes/${limit.per}`, mailboxOf(email), limit);
    }

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await adapters.mail
      .send({ to: email, ...codeMail(code, language) })
      .catch((error: Error & { code?: string }) => {
        // A mail server's message often quotes the address.
        logger.error('A sign-in code could not be mailed', { name: error.name, code: error.code });
        throw new Refusal('mailFailed');
      });
    await codeFor(email).set({
      codeHash: keyedHash('code', email, code),
      sentFor: requestId,
      triesLeft: CODE_TRIES,
      validUntil: now + CODE_LIFETIME,
      expireAt: Timestamp.fromMillis(now + CODE_LIFETIME),
    });
  },
);

export const redeemSignInCode = callable(
  'redeemSignInCode',
  async ({ email, code, requestId }, { now }) => {
    const ref = codeFor(email);
    const usedBy = keyedHash('redeem', requestId);
    // The refusal is returned, because throwing it would undo the count of tries.
    const refusal = await db.runTransaction(async (transaction) => {
      const stored = (await transaction.get(ref)).data();
      if (!stored || (stored.usedBy ?? usedBy) !== usedBy) {
        return new Refusal('codeExpired', undefined, 'code');
      }
      const verdict = codeVerdict(stored, stored.codeHash === keyedHash('code', email, code), now);
      if (verdict === 'accepted') {
        transaction.update(ref, { usedBy });
        return null;
      }
      const triesLeft = Math.max(0, stored.triesLeft - 1);
      transaction.update(ref, { triesLeft });
      return new Refusal(verdict, { count: triesLeft }, 'code');
    });
    if (refusal) throw refusal;
    return { link: await signInLinkFor(email) };
  },
);
