import type { Response } from 'express';
import { logger } from 'firebase-functions/logger';
import { Refusal } from '@domain/api/problem';
import type { Store } from '@domain/pro/purchase';
import { endpoint } from '../platform/endpoint';
import { keyedHash, secret } from '../platform/settings';
import { googlePlay, verifierFor } from './stores/configured';
import { NotOurPurchase, StoreOutage } from './stores/verifier';
import { syncPurchase } from './syncPurchase';

/** Notifications come late, twice and out of order, so one only says what to read again. */
async function followHint(store: Store, notification: unknown, response: Response) {
  try {
    const hint = await (await verifierFor(store)).hintOf(notification);
    const voidedOrders = hint?.mayBeVoided ? await (await googlePlay()).voidedOrders() : [];
    if (hint) await syncPurchase({ store, key: hint.key }, { voidedOrders });
    response.sendStatus(200);
  } catch (error) {
    if (!(error instanceof NotOurPurchase || error instanceof StoreOutage)) throw error;
    logger.warn('A store notification changed nothing', error.message);
    // The stores send again whatever is not answered with a success.
    response.sendStatus(error instanceof StoreOutage ? 503 : 204);
  }
}

export const appStoreNotification = endpoint(
  { methods: ['POST'], needs: 'read' },
  (request, response) => followHint('appStore', request.body, response),
);

export const googlePlayNotification = endpoint(
  { methods: ['POST'], needs: 'read' },
  (request, response) => {
    // Pub/Sub's messages are unsigned. The token keeps strangers from spending our Play quota.
    const token = secret('googlePlayPushToken');
    if (!token || keyedHash(token) !== keyedHash(String(request.query.token))) {
      throw new Refusal('notAllowed');
    }
    return followHint('googlePlay', request.body, response);
  },
);
