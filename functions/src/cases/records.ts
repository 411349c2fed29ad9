import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { Refusal } from '@domain/api/problem';
import type { Case } from '@domain/cases/case';
import { collection } from '../platform/firebase';
import { keyedHash } from '../platform/settings';

export const cases = collection<Case>('cases');

/** One member's last check of one receipt. It outlives the case, so removing one resets no wait. */
interface CaseCheck extends Pick<Case, 'userId' | 'lastStatus' | 'checkedAt'> {
  /** The end of the wait or, while `checkedAt` is null, of the lookup under way. */
  heldUntil: number;
}

export const caseChecks = collection<CaseCheck>('caseChecks');

export function checkOf({ userId, number }: Pick<Case, 'userId' | 'number'>) {
  return caseChecks.doc(keyedHash('caseCheck', userId, number));
}

export function sameCase({ userId, number }: Pick<Case, 'userId' | 'number'>) {
  return cases.where('userId', '==', userId).where('number', '==', number);
}

/** Somebody else's case is refused like one that does not exist. */
export function ownCase(snapshot: DocumentSnapshot<Case>, uid: string): Case {
  const found = snapshot.data();
  if (found?.userId !== uid) throw new Refusal('notFound');
  return found;
}
