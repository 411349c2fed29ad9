import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { collection } from '../platform/firebase';
import { keyedHash } from '../platform/settings';

/** A closed account whose erasure is not final. It outlasts the rest, so its uid is encrypted. */
interface DeletionMark {
  startedAt: number;
  iv: Buffer;
  sealedUid: Buffer;
}

const CIPHER = 'aes-128-ctr';
const key = () => Buffer.from(keyedHash('deletionKey'), 'hex');

export const deletions = collection<DeletionMark>('deletions');

export const markOf = (uid: string) => deletions.doc(keyedHash('deletion', uid));

export function newMark(uid: string, startedAt: number): DeletionMark {
  const iv = randomBytes(16);
  return { startedAt, iv, sealedUid: createCipheriv(CIPHER, key(), iv).update(uid) };
}

export function uidIn({ iv, sealedUid }: DeletionMark): string {
  return createDecipheriv(CIPHER, key(), iv).update(sealedUid).toString();
}
