import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@domain/api/problem';
import { nextRefreshAt, REFRESH_WAIT, type AgencyStatus, type Case } from '@domain/cases/case';
import { parseCaseNumber } from '@domain/cases/caseNumber';
import { SECOND } from '@domain/common/time';
import { callable } from '../platform/callable';
import { db } from '../platform/firebase';
import { job } from '../platform/job';
import { rewriteAll } from '../platform/paging';
import { caseChecks, cases, checkOf, ownCase, sameCase } from './records';
import { LONGEST_LOOKUP, lookUpReceipt } from './uscis';

/** If an instance dies in mid-lookup, its turn passes after this. */
const TURN = LONGEST_LOOKUP + 20 * SECOND;

/** Lets exactly one of any simultaneous calls go on to USCIS. */
function takeTurn(caseId: string, uid: string, now: number): Promise<Case> {
  return db.runTransaction(async (transaction) => {
    const tracked = ownCase(await transaction.get(cases.doc(caseId)), uid);
    const parsed = parseCaseNumber(tracked.number, tracked.kind);
    if ('problem' in parsed) throw new Refusal(parsed.problem);
    if (parsed.kind === 'court') throw new Refusal('courtCannotBeAsked');
    if (nextRefreshAt(tracked.checkedAt, now) !== null) throw new Refusal('refreshTooSoon');

    const check = (await transaction.get(checkOf(tracked))).data();
    if (check?.checkedAt === null && now < check.heldUntil) throw new Refusal('refreshUnderWay');
    transaction.set(checkOf(tracked), {
      userId: uid,
      lastStatus: null,
      checkedAt: null,
      heldUntil: now + TURN,
    });
    return tracked;
  });
}

function record(tracked: Case, lastStatus: AgencyStatus, checkedAt: number): Promise<void> {
  return db.runTransaction(async (transaction) => {
    // By number: the case may have been removed, or added again, while USCIS was answering.
    const current = await transaction.get(sameCase(tracked));
    current.forEach(({ ref }) => transaction.update(ref, { lastStatus, checkedAt }));
    const heldUntil = checkedAt + REFRESH_WAIT;
    transaction.set(checkOf(tracked), { userId: tracked.userId, lastStatus, checkedAt, heldUntil });
  });
}

export const refreshCase = callable('refreshCase', async ({ caseId }, { uid, now }) => {
  const tracked = await takeTurn(caseId, uid, now);
  const status = await lookUpReceipt(tracked.number, now).catch(async (failure: unknown) => {
    await checkOf(tracked).delete();
    throw failure;
  });
  await record(tracked, status, now);
  return { hasChanged: !isDeepStrictEqual(status, tracked.lastStatus) };
});

/** Once its wait is over, a check is only a leftover of a case that may have been removed. */
export const sweepCaseChecks = job('every 60 minutes', (now) =>
  rewriteAll(caseChecks.where('heldUntil', '<', now), (batch, { ref, updateTime }) =>
    batch.delete(ref, { lastUpdateTime: updateTime }),
  ),
);
