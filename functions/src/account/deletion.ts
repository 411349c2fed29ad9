import * as logger from 'firebase-functions/logger';
import { Refusal } from '@domain/api/problem';
import { callable } from '../platform/callable';
import { accounts } from '../platform/caller';
import { db } from '../platform/firebase';
import { job } from '../platform/job';
import { pagesOf } from '../platform/paging';
import { erasers } from './erasers';
import { deleteRecord, findRecord } from './signInRecords';
import { deletions, profiles } from './store';

/** A step that fails stops no other, and leaves the mark for the job to try again. */
async function erase(uid: string): Promise<void> {
  let isComplete = true;
  for (const step of [deleteRecord, ...erasers]) {
    try {
      await step(uid);
    } catch (error) {
      isComplete = false;
      // Its message may hold a document's path, and so tell what the person signed.
      const { name, code } = error as Error & { code?: unknown };
      logger.error('A step of an account deletion failed', { step: step.name, name, code });
    }
  }
  if (isComplete) await deletions.doc(uid).delete();
}

export async function closeAndErase(uid: string, now: number): Promise<void> {
  // Rules and functions ask for the stored account, so this one commit ends every token.
  await db
    .batch()
    .set(deletions.doc(uid), { startedAt: now })
    .delete(accounts.doc(uid))
    .delete(profiles.doc(uid))
    .commit();
  await erase(uid);
}

/** It needs no account, so that a retry after a lost reply succeeds too. */
export const deleteAccount = callable(
  'deleteAccount',
  async (_, { uid, account, now }) => {
    if (!uid) throw new Refusal('signInRequired');
    if (account || (await findRecord(uid))) await closeAndErase(uid, now);
  },
  { timeoutSeconds: 540, memory: '512MiB' },
);

export const finishDeletions = job(
  'every 15 minutes',
  async () => {
    for await (const page of pagesOf(deletions)) {
      for (const { id } of page) await erase(id);
    }
  },
  { memory: '512MiB' },
);
