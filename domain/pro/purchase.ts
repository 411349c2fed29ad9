import * as z from 'zod';

export const STORES = ['appStore', 'googlePlay'] as const;
export type Store = (typeof STORES)[number];

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'app.orillas';

/** The monthly auto-renewing subscription. It has this id in both stores. */
export const PRO_PRODUCT_ID = 'app.orillas.pro.monthly';

/** Proof of payment: the App Store's signed transaction, or Google Play's purchase token. */
export const receipt = z.object({
  store: z.enum(STORES),
  proof: z.string().min(1).max(16_000),
});
export type Receipt = z.infer<typeof receipt>;

export type PurchaseState =
  | 'pending'
  | 'active'
  /** A renewal failed, and the store keeps access open while it tries again. */
  | 'grace'
  /** Unpaid or paused. It can come back by itself. */
  | 'onHold'
  | 'expired'
  | 'refunded';

/** plans/{uid}: the purchase behind a person's Pro, as their profile shows it. */
export interface Plan {
  store: Store;
  state: PurchaseState;
  /** When access ends or ended, by the store's word. Null if it was never paid. */
  accessUntil: number | null;
  autoRenews: boolean;
  /** Bought in a store's test environment, as its reviewers do. */
  isSandbox: boolean;
}

export function manageAddress(store: Store): string {
  return store === 'appStore'
    ? 'https://apps.apple.com/account/subscriptions'
    : `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${APP_ID}`;
}
