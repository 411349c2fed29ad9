import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { logger } from 'firebase-functions/logger';
import { shortCode, type QrCode } from '@domain/business/qrCode';
import { SECOND } from '@domain/common/time';
import { SURGE } from '../platform/callable';
import { endpoint, lastSegment } from '../platform/endpoint';
import { db } from '../platform/firebase';
import { sendMissingPage } from '../platform/publicPage';
import { qrCodes } from './collections';
import { countScan } from './countScan';
import { countryOf, countsAsScan } from './visitors';

const LONGEST_WAIT_FOR_COUNT = 2 * SECOND;

/** Scans that arrive together share one read. Nothing is cached, so a new target holds at once. */
const codeLoader = new DataLoader(
  async (ids: readonly string[]) => {
    const snapshots = await db.getAll(...ids.map((id) => qrCodes.doc(id)));
    return snapshots.map((snapshot) => snapshot.data() as QrCode | undefined);
  },
  { cache: false, maxBatchSize: 400 },
);

export const recordScan = endpoint(
  { methods: ['GET', 'HEAD'], needs: 'read', ...SURGE },
  async (request, response, { now }) => {
    const qrId = shortCode.safeParse(lastSegment(request)).data;
    const code = qrId && (await codeLoader.load(qrId));
    if (!code || code.block) return sendMissingPage(response, 'Este código QR no está activo');

    const counted =
      countsAsScan(request) &&
      countScan(qrId, { qrId, at: now, country: countryOf(request) }).catch((error) =>
        logger.error('A scan was not counted', error),
      );
    // An instance loses its CPU once it has answered, so the count gets a short head start.
    await Promise.race([counted, sleep(LONGEST_WAIT_FOR_COUNT, null, { ref: false })]);
    response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' });
    response.redirect(302, code.targetUrl);
    await counted;
  },
);
