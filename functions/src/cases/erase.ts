import { deleteAll } from '../platform/paging';
import { caseChecks, cases } from './records';

export async function eraseCases(uid: string): Promise<void> {
  await deleteAll(cases.where('userId', '==', uid));
  await deleteAll(caseChecks.where('userId', '==', uid));
}
