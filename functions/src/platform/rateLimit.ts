import { Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import type { RateLimit } from '@domain/api/contract';
import { Refusal } from '@domain/api/problem';
import { MINUTE } from '@domain/common/time';
import { collection } from './firebase';
import { groupCommit, writeGuarded } from './groupCommit';
import { keyedHash } from './settings';

const MEMBER_CALLS_A_MINUTE = 300;
// A whole neighbourhood can sit behind one address.
const NETWORK_CALLS_A_MINUTE = 6000;

const recentCalls = new LRUCache<string, { used: number }>({ max: 50_000, ttl: MINUTE });
const windows = collection<{ used: number; expireAt: Timestamp }>('rateLimits');

/** The ceiling on every function. It is kept in this instance's memory, so it costs no write. */
export function refuseFlood(name: string, uid: string | undefined, network: string): void {
  const key = `${name} ${uid ?? network}`;
  const calls = recentCalls.get(key) ?? { used: 0 };
  if (calls.used === 0) recentCalls.set(key, calls);
  calls.used += 1;
  if (calls.used > (uid ? MEMBER_CALLS_A_MINUTE : NETWORK_CALLS_A_MINUTE)) {
    throw new Refusal('tooFast', { count: 1 });
  }
}

const takeTurn = groupCommit<RateLimit, number>(async (key, limits, batch) => {
  const snapshot = await windows.doc(key).get();
  const now = Date.now();
  let used = snapshot.data()?.used ?? 0;
  let endsAt = snapshot.data()?.expireAt.toMillis() ?? 0;
  const waits = limits.map(({ max, per }) => {
    if (endsAt <= now) [used, endsAt] = [0, now + per];
    if (used >= max) return endsAt - now;
    used += 1;
    return 0;
  });
  if (waits.includes(0)) {
    writeGuarded(batch, snapshot, { used, expireAt: Timestamp.fromMillis(endsAt) });
  }
  return waits;
});

/** Counts one `action` by `who` exactly, across instances, and refuses past the limit. */
export async function spend(action: string, who: string, limit: RateLimit): Promise<void> {
  const wait = await takeTurn(keyedHash('limit', action, who), limit);
  if (wait > 0) throw new Refusal('tooFast', { count: Math.ceil(wait / MINUTE) });
}
