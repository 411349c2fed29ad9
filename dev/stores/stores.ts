import { json, Router } from 'express';
import * as z from 'zod';
import { appStoreApi, appStoreNotification } from './appStore';
import { counter } from './counter';
import type { Credentials } from './credentials';
import { googlePlayApi, googlePlayNotification } from './googlePlay';
import { applyEvent, EVENTS, sell, type Ledger, type Sale, type SaleEvent } from './ledger';

const saleEvent = z.enum(Object.keys(EVENTS) as SaleEvent[]);

/** A store's notification of a sale's present state, and the function that it is posted to. */
export async function notificationOf({ apple, google }: Credentials, sale: Sale) {
  return sale.store === 'appStore'
    ? { path: 'appStoreNotification', body: await appStoreNotification(apple.chain, sale) }
    : {
        path: `googlePlayNotification?token=${google.pushToken}`,
        body: googlePlayNotification(sale),
      };
}

export type Notification = Awaited<ReturnType<typeof notificationOf>>;

export async function deliver(functionsUrl: string, { path, body }: Notification) {
  const { status } = await fetch(`${functionsUrl}/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return status;
}

/** Both stand-in stores, and a back office at /sales for `npm run store` and the tests. */
export function standInStores(ledger: Ledger, credentials: Credentials, functionsUrl: string) {
  /** By its key or its payer; "latest" is the last one made. */
  function find(name: string): Sale {
    const sale = [...ledger.values()].findLast(({ key, payer }) =>
      [key, payer, 'latest'].includes(name),
    );
    if (!sale) throw Object.assign(new Error('Nobody has bought Pro yet.'), { status: 404 });
    return sale;
  }

  return Router()
    .use('/apple', appStoreApi(ledger, credentials.apple))
    .use('/google', googlePlayApi(ledger, credentials.google))
    .use('/counter', counter(ledger, credentials.apple.chain))
    .use(json())
    .post('/sales', ({ body }, response) => response.json(sell(ledger, body)))
    .patch('/sales/:name', ({ params, body }, response) =>
      response.json(Object.assign(find(params.name), body)),
    )
    .post('/sales/:name/:event', async ({ params }, response) => {
      const sale = applyEvent(find(params.name), saleEvent.parse(params.event));
      const answer = await deliver(functionsUrl, await notificationOf(credentials, sale));
      response.json({ sale, answer });
    });
}
