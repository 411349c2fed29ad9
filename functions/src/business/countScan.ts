import { Timestamp } from 'firebase-admin/firestore';
import { withScans, type QrScan } from '@domain/business/statistics';
import { DAY } from '@domain/common/time';
import { groupCommit, writeGuarded } from '../platform/groupCommit';
import { qrScans, qrStats } from './collections';

const SCAN_KEPT = 400 * DAY;

/** Stores each scan and moves the totals in one commit. A code deleted meanwhile counts nothing. */
export const countScan = groupCommit<QrScan, void>(async (qrId, scans, batch) => {
  const snapshot = await qrStats.doc(qrId).get();
  const stats = snapshot.data();
  if (stats) {
    const instants = scans.map(({ at }) => at);
    writeGuarded(batch, snapshot, withScans(stats, instants));
    for (const scan of scans) {
      batch.create(qrScans.doc(), { ...scan, expireAt: Timestamp.fromMillis(scan.at + SCAN_KEPT) });
    }
  }
  return scans.map(() => undefined);
});
