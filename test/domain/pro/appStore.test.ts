import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { appStoreNotification, transactionOf } from '@dev/standIns/stores/appStore';
import { createSigningChain, signWith } from '@dev/standIns/stores/certificates';
import { applyEvent, sell, type Sale } from '@dev/standIns/stores/ledger';
import { DAY, MINUTE } from '@domain/common/time';
import { createAppStore } from '@server/pro/stores/appStore';
import { NotOurPurchase, StoreOutage } from '@server/pro/stores/verifier';
import { startStores } from './standIns';

const { ledger, chain, appleAccess, cutUrl } = await startStores();
const appStore = createAppStore(appleAccess);
const sold = (terms: Partial<Sale> = {}) => sell(ledger, { store: 'appStore', ...terms });
const encoded = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

describe('a signed transaction', () => {
  test('gives the id that lasts across renewals', async () => {
    const sale = applyEvent(sold(), 'renew');
    expect(await appStore.keyOf(await signWith(chain, transactionOf(sale)))).toBe(sale.key);
  });

  const signed = (changes: object) => signWith(chain, { ...transactionOf(sold()), ...changes });
  const forgeries: Record<string, () => Promise<string>> = {
    'a bare transaction id': async () => sold().key,
    'another root': async () => signWith(await createSigningChain(), transactionOf(sold())),
    'a foreign chain with the right root on its end': async () => {
      const own = await createSigningChain();
      const x5c = [...own.x5c.slice(0, 2), ...chain.x5c.slice(2)];
      return signWith({ ...own, x5c }, transactionOf(sold()));
    },
    'a foreign leaf under the right intermediate': async () => {
      const own = await createSigningChain();
      const x5c = [...own.x5c.slice(0, 1), ...chain.x5c.slice(1)];
      return signWith({ ...own, x5c }, transactionOf(sold()));
    },
    'the right chain and another key': async () =>
      signWith({ ...(await createSigningChain()), x5c: chain.x5c }, transactionOf(sold())),
    'two certificates': () =>
      signWith({ ...chain, x5c: chain.x5c.slice(0, 2) }, transactionOf(sold())),
    'an edited payload': async () => {
      const [header, , signature] = (await signed({})).split('.');
      return `${header}.${encoded({ ...transactionOf(sold()), signedDate: Date.now() })}.${signature}`;
    },
    'alg none': async () =>
      `${encoded({ alg: 'none', x5c: chain.x5c })}.${(await signed({})).split('.')[1]}.`,
    'a date outside the certificates': () => signed({ signedDate: Date.now() - 9 * DAY }),
    'another app': () => signed({ bundleId: 'org.example.other' }),
    'another product': () => signed({ productId: 'app.orillas.tip' }),
    'a test purchase made in Xcode': () => signed({ environment: 'Xcode' }),
    'a relative’s share': () => signed({ inAppOwnershipType: 'FAMILY_SHARED' }),
  };
  test.each(Object.entries(forgeries))('is refused for %s', async (_name, forge) => {
    await expect(appStore.keyOf(await forge())).rejects.toThrow(NotOurPurchase);
  });

  test.each([{ leafMark: '1.2.3' }, { intermediateMark: '1.2.3' }, { intermediateIsCa: false }])(
    'is refused under the pinned root with %o',
    async (flaw) => {
      const flawed = await createSigningChain(flaw);
      const trusting = createAppStore({ ...appleAccess, rootSha256: flawed.rootSha256 });
      const proof = await signWith(flawed, transactionOf(sold()));
      await expect(trusting.keyOf(proof)).rejects.toThrow(NotOurPurchase);
    },
  );
});

describe('reading a subscription', () => {
  test('copies the expiry and the account token, which StoreKit may put in capitals', async () => {
    const token = randomUUID();
    const sale = sold({ accountToken: token.toUpperCase(), expiresAt: Date.now() + 41 * DAY });
    expect(await appStore.read(sale.key)).toMatchObject({
      state: 'active',
      accessUntil: sale.expiresAt,
      accountToken: token,
      autoRenews: true,
      isSandbox: false,
    });
  });

  test.each([
    ['cancel', 'active'],
    ['decline-card', 'grace'],
    ['hold', 'onHold'],
    ['lapse', 'expired'],
    ['refund', 'refunded'],
  ] as const)('after %s it is %s', async (event, state) => {
    const sale = applyEvent(sold(), event);
    expect(await appStore.read(sale.key)).toMatchObject({
      state,
      accessUntil: sale.refund?.at ?? sale.expiresAt,
      autoRenews: sale.autoRenews,
    });
  });

  test('falls back to the sandbox on 4040010 and on 401', async () => {
    for (const faults of [[], [{ on: 'read' as const, status: 401 }]]) {
      const { key } = sold({ isSandbox: true, faults });
      expect(await appStore.read(key)).toMatchObject({ state: 'active', isSandbox: true });
    }
  });

  test('a transaction that neither host knows is no purchase', async () => {
    await expect(appStore.read('1234')).rejects.toThrow(NotOurPurchase);
  });

  test.each([
    { status: 401 },
    { status: 404, body: { errorCode: 4040002 } },
    { status: 404, body: { errorCode: 4040006 } },
    { status: 500, body: { errorCode: 5000001 } },
    { status: 302, headers: { Location: '/' } },
    { status: 200, body: '<html>Maintenance</html>' },
  ])('%o is an outage, not a verdict', async (fault) => {
    const { key } = sold({ faults: [{ on: 'read', ...fault }] });
    await expect(appStore.read(key)).rejects.toThrow(StoreOutage);
    expect((await appStore.read(key)).state).toBe('active');
  });

  test.each([{ productionUrl: cutUrl }, { keyId: 'REVOKED' }])(
    'a cut line and a revoked key are outages too',
    async (change) => {
      const broken = createAppStore({ ...appleAccess, ...change });
      await expect(broken.read(sold().key)).rejects.toThrow(StoreOutage);
    },
  );

  test('stays quiet until the instant in Retry-After', async () => {
    const limited = createAppStore(appleAccess);
    const limitedUntil = (instant: number) =>
      sold({ faults: [{ on: 'read', status: 429, headers: { 'Retry-After': `${instant}` } }] }).key;
    await expect(limited.read(limitedUntil(Date.now() - 1))).rejects.toThrow('429');
    await expect(limited.read(limitedUntil(Date.now() + MINUTE))).rejects.toThrow('429');
    await expect(limited.read(sold().key)).rejects.toThrow('slow down');
  });
});

describe('a notification', () => {
  test('names the subscription and nothing more', async () => {
    const sale = applyEvent(sold(), 'refund');
    const notification = await appStoreNotification(chain, sale);
    expect(await appStore.hintOf(notification)).toEqual({ key: sale.key });
  });

  test('with no data is accepted', async () => {
    const signedPayload = await signWith(chain, { notificationType: 'RESCIND_CONSENT' });
    expect(await appStore.hintOf({ signedPayload })).toBeNull();
  });

  test('is refused unless Apple signed it', async () => {
    const forged = await appStoreNotification(await createSigningChain(), sold());
    for (const body of [forged, {}, null]) {
      await expect(appStore.hintOf(body)).rejects.toThrow(NotOurPurchase);
    }
  });
});
