import { Refusal } from '@domain/api/problem';
import { CASES_MAX, nextRefreshAt, type Case } from '@domain/cases/case';
import { COURT_NOTES_KEPT } from '@domain/cases/courtNote';
import { callable } from '../platform/callable';
import { db } from '../platform/firebase';
import { cases, checkOf, ownCase } from './records';

export const addCase = callable('addCase', async ({ caseId, form }, { uid, now }) => {
  const saved = await db.runTransaction(async (transaction): Promise<Case> => {
    const earlier = await transaction.get(cases.doc(caseId));
    if (earlier.exists) return ownCase(earlier, uid);

    const own = await transaction.get(cases.where('userId', '==', uid).select('number'));
    if (own.docs.some((other) => other.get('number') === form.number)) {
      throw new Refusal('caseAlreadyAdded', undefined, 'number');
    }
    if (own.size >= CASES_MAX) throw new Refusal('tooManyCases', { max: CASES_MAX });

    const check = (await transaction.get(checkOf({ ...form, userId: uid }))).data();
    const added: Case = {
      ...form,
      userId: uid,
      createdAt: now,
      lastStatus: check?.lastStatus ?? null,
      checkedAt: check?.checkedAt ?? null,
      notes: [],
    };
    transaction.create(earlier.ref, added);
    return added;
  });
  return { isRefreshDue: saved.kind === 'agency' && nextRefreshAt(saved.checkedAt, now) === null };
});

export const renameCase = callable('renameCase', async ({ caseId, nickname }, { uid }) => {
  ownCase(await cases.doc(caseId).get(), uid);
  await cases.doc(caseId).update({ nickname });
});

export const removeCase = callable('removeCase', async ({ caseId }, { uid }) => {
  const snapshot = await cases.doc(caseId).get();
  if (snapshot.data()?.userId === uid) await snapshot.ref.delete();
});

export const noteCourtStatus = callable(
  'noteCourtStatus',
  ({ caseId, noteId, note }, { uid, now }) =>
    db.runTransaction(async (transaction) => {
      const { kind, notes } = ownCase(await transaction.get(cases.doc(caseId)), uid);
      if (kind !== 'court') throw new Refusal('notAllowed');
      const others = notes.filter(({ id }) => id !== noteId);
      transaction.update(cases.doc(caseId), {
        notes: [{ ...note, id: noteId, notedAt: now }, ...others].slice(0, COURT_NOTES_KEPT),
      });
    }),
);
