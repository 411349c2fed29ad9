import * as z from 'zod';
import { contract, reply } from '../api/contract';
import { HOUR } from '../common/time';
import { INTENTS } from './ownership';
import { receipt, STORES } from './purchase';

export type ProReason =
  'billingUnavailable' | 'storeUnreachable' | 'receiptInvalid' | 'purchaseOwnedElsewhere';

/** What a genuine receipt came to. */
export type Verdict = 'granted' | 'pending' | 'ended';

export const proCalls = {
  /** Refuses a store that this server could not verify, before any money moves. */
  startPurchase: contract({
    needs: 'participate',
    input: z.object({ store: z.enum(STORES) }),
    output: reply<{ accountToken: string }>(),
  }),
  verifyReceipt: contract({
    needs: 'manageOwn',
    input: z.object({ receipt, intent: z.enum(INTENTS) }),
    output: reply<{ verdict: Verdict }>(),
    limit: { max: 60, per: HOUR },
  }),
};
