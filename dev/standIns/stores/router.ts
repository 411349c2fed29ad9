import { json, Router } from 'express';
import { appStoreApi, appStoreNotification } from './appStore';
import { counter, receiptFor } from './counter';
import type { Credentials } from './credentials';
import { googlePlayApi, googlePlayNotification } from './googlePlay';
import { applyEvent, sell, type Ledger, type Sale, type SaleEvent } from './ledger';

export interface SaleChange extends Partial<Sale> {
  event?: SaleEvent;
  /** Whether the store posts its notification to the running functions. */
  notifies?: boolean;
}

/** A sale, with the receipt and the notification that its store would issue for it now. */
async function papersOf({ apple, google }: Credentials, sale: Sale) {
  const [path, notice] =
    sale.store === 'appStore'
      ? ['appStoreNotification', await appStoreNotification(apple.chain, sale)]
      : [`googlePlayNotification?token=${google.pushToken}`, googlePlayNotification(sale)];
  const headers = { 'Content-Type': 'application/json' };
  return {
    ...sale,
    receipt: await receiptFor(apple.chain, sale),
    notification: { path, method: 'POST', headers, body: JSON.stringify(notice) },
  };
}

export type SalePapers = Awaited<ReturnType<typeof papersOf>>;

/** Both stand-in stores, and their back office at /sales. */
export function standInStores(ledger: Ledger, credentials: Credentials, functionsUrl: string) {
  return Router()
    .use('/apple', appStoreApi(ledger, credentials.apple))
    .use('/google', googlePlayApi(ledger, credentials.google))
    .use('/counter', counter(ledger, credentials.apple.chain))
    .use(json())
    .post('/sales', async ({ body }, response) =>
      response.json(await papersOf(credentials, sell(ledger, body))),
    )
    .post('/sales/:name', async ({ params, body }, response) => {
      const sale = [...ledger.values()].findLast(({ key, payer }) =>
        [key, payer, 'latest'].includes(params.name),
      );
      if (!sale) return response.status(404).send('The stand-in store has no such purchase.');
      const { event, notifies, ...fields }: SaleChange = body;
      Object.assign(event ? applyEvent(sale, event) : sale, fields);
      const papers = await papersOf(credentials, sale);
      const { path, ...post } = papers.notification;
      const answer = notifies && (await fetch(`${functionsUrl}/${path}`, post));
      if (answer && !answer.ok) {
        return response
          .status(502)
          .send(`The server answered the notification with ${answer.status}.`);
      }
      return response.json(papers);
    });
}
