import { randomInt } from 'node:crypto';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { Refusal } from '@domain/api/problem';
import { scanPath } from '@domain/business/addresses';
import { QR_CODES_MAX, SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from '@domain/business/qrCode';
import { callable } from '../platform/callable';
import { db } from '../platform/firebase';
import { publicUrl } from '../platform/settings';
import { qrCodes, qrOwners, qrStats } from './collections';

/** Drawn here: a client that chose its own could take over a deleted code still hanging in a shop. */
function newShortCode(): string {
  const draw = () => SHORT_CODE_ALPHABET.charAt(randomInt(SHORT_CODE_ALPHABET.length));
  return Array.from({ length: SHORT_CODE_LENGTH }, draw).join('');
}

/** Codes that led to codes could go round in a circle, or hide a target from staff. */
function refuseChain(targetUrl: string): void {
  if (targetUrl.startsWith(publicUrl(scanPath('')))) {
    throw new Refusal('targetIsQrCode', undefined, 'targetUrl');
  }
}

async function ownCode(transaction: Transaction, shortCode: string, uid: string) {
  const code = (await transaction.get(qrCodes.doc(shortCode))).data();
  if (code && code.ownerId !== uid) throw new Refusal('notAllowed');
  return code;
}

export const createQrCode = callable('createQrCode', ({ timeZone, ...fields }, { uid, now }) => {
  refuseChain(fields.targetUrl);
  return db.runTransaction(async (transaction) => {
    const codeByRequest = (await transaction.get(qrOwners.doc(uid))).data()?.codeByRequest ?? {};
    const repeated = codeByRequest[fields.requestId];
    if (repeated) return { shortCode: repeated };
    if (Object.keys(codeByRequest).length >= QR_CODES_MAX) {
      throw new Refusal('tooManyQrCodes', { max: QR_CODES_MAX });
    }

    const shortCode = newShortCode();
    const code = { ...fields, ownerId: uid, block: null, createdAt: now, updatedAt: now };
    transaction.create(qrCodes.doc(shortCode), code);
    transaction.create(qrStats.doc(shortCode), { ownerId: uid, timeZone, total: 0, days: {} });
    transaction.set(qrOwners.doc(uid), {
      codeByRequest: { ...codeByRequest, [fields.requestId]: shortCode },
    });
    return { shortCode };
  });
});

export const updateQrCode = callable(
  'updateQrCode',
  ({ shortCode, timeZone, ...fields }, { uid, now }) => {
    refuseChain(fields.targetUrl);
    return db.runTransaction(async (transaction) => {
      const code = await ownCode(transaction, shortCode, uid);
      if (!code) throw new Refusal('notFound');
      if (code.block) throw new Refusal('disabledByStaff');
      transaction.update(qrCodes.doc(shortCode), { ...fields, updatedAt: now });
      transaction.update(qrStats.doc(shortCode), { timeZone });
    });
  },
);

export const deleteQrCode = callable('deleteQrCode', ({ shortCode }, { uid }) =>
  db.runTransaction(async (transaction) => {
    const code = await ownCode(transaction, shortCode, uid);
    if (!code) return;
    transaction.update(qrOwners.doc(uid), `codeByRequest.${code.requestId}`, FieldValue.delete());
    transaction.delete(qrCodes.doc(shortCode)).delete(qrStats.doc(shortCode));
  }),
);
