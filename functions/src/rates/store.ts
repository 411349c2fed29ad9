import type { DocumentReference } from 'firebase-admin/firestore';
import { publishedRates, type Ledger } from '@domain/rates/ledger';
import { RATE_BOARD_PATH, type RateBoard } from '@domain/rates/rates';
import { collection, db } from '../platform/firebase';

export interface LedgerRecord {
  days: Ledger;
  isSample: boolean;
  /** No run calls the source before this instant. */
  pausedUntil: number;
}

export const rateBoard = db.doc(RATE_BOARD_PATH) as DocumentReference<RateBoard>;
export const ledgerRecord = collection<LedgerRecord>('rateLedger').doc('informal');

/** Stores the ledger together with what readers see of it. */
export async function saveLedger(record: LedgerRecord): Promise<void> {
  const informal = publishedRates(record.days, record.isSample);
  const batch = db.batch().set(ledgerRecord, record);
  if (informal) batch.set(rateBoard, { informal }, { mergeFields: ['informal'] });
  await batch.commit();
}
