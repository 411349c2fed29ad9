import { Timestamp } from 'firebase-admin/firestore';
import { assistantQuota } from '@domain/access/table';
import { Refusal } from '@domain/api/problem';
import {
  allowanceOf,
  GUEST_MESSAGES_A_DAY,
  usageAt,
  withReceipt,
  type Allowance,
  type Usage,
} from '@domain/assistants/quota';
import { DAY } from '@domain/common/time';
import type { Caller } from '../platform/caller';
import { groupCommit, writeGuarded } from '../platform/groupCommit';
import { spend } from '../platform/rateLimit';
import { keyedHash } from '../platform/settings';
import { usages } from './store';

interface Change {
  zone: string;
  now: number;
  apply(usage: Usage): Usage;
}

const changeUsage = groupCommit<Change, { usage: Usage; changed: boolean }>(
  async (id, changes, batch) => {
    const snapshot = await usages.doc(id).get();
    let latest: Usage | undefined;
    const outcomes = changes.map(({ zone, now, apply }) => {
      const before = usageAt(latest ?? snapshot.data(), zone, now);
      const usage = apply(before);
      if (usage !== before) latest = usage;
      return { usage, changed: usage !== before };
    });
    if (latest) {
      // It outlives its day because the next one depends on its zone.
      const expireAt = Timestamp.fromMillis(latest.resetsAt + 2 * DAY);
      writeGuarded(batch, snapshot, { ...latest, expireAt });
    }
    return outcomes;
  },
);

async function spendGuestCeilings(network: string): Promise<void> {
  try {
    // The address goes first, so that one address cannot use up what all guests share.
    await spend('guestMessage', network, { max: GUEST_MESSAGES_A_DAY.perNetwork, per: DAY });
    await spend('guestMessage', 'everyone', { max: GUEST_MESSAGES_A_DAY.inAll, per: DAY });
  } catch (error) {
    throw error instanceof Refusal ? new Refusal('guestMessagesPaused') : error;
  }
}

/** The daily quota of a member, or of a guest's install. */
export function quotaOf(
  { uid, account, network, now }: Caller,
  { timeZone: zone, installId }: { timeZone: string; installId?: string | null },
) {
  const id = account ? uid : installId && `guest-${keyedHash('install', installId)}`;
  if (!id) throw new Refusal('required', undefined, 'installId');
  const limit = assistantQuota(account, now);

  return {
    read: async (): Promise<Allowance> =>
      allowanceOf(usageAt((await usages.doc(id).get()).data(), zone, now), limit),

    /** Counts one message and runs `answer`. If that fails, the message is given back. */
    spendOn: async (receipt: string, answer: () => Promise<void>): Promise<Allowance> => {
      const change = (apply: Change['apply']) => changeUsage(id, { zone, now, apply });
      const { usage, changed } = await change((day) => withReceipt(day, receipt, limit) ?? day);
      if (!usage.receipts.includes(receipt)) {
        throw new Refusal('assistantQuotaSpent', { limit, resetsAt: usage.resetsAt });
      }
      try {
        if (changed && !account) await spendGuestCeilings(network);
        await answer();
        return allowanceOf(usage, limit);
      } catch (error) {
        if (changed) {
          await change((day) => ({
            ...day,
            receipts: day.receipts.filter((kept) => kept !== receipt),
          }));
        }
        throw error;
      }
    },
  };
}
