import type { Day } from '../common/time';

export const REGIONS = ['cuba', 'florida'] as const;
export type Region = (typeof REGIONS)[number];

export const SLOTS = ['midday', 'night'] as const;
export type Slot = (typeof SLOTS)[number];

/** Florida's digits, as text so that leading zeros stay. A game not yet published is absent. */
export interface Draw {
  pick3?: string;
  pick4?: string;
  fireball?: string;
}

/** Both draws of one day in Florida's calendar. */
export interface LotteryDay extends Partial<Record<Slot, Draw>> {
  day: Day;
  isSample: boolean;
}

export interface LotterySummary {
  isEnabled: boolean;
  /** Absent until the first result arrives. */
  results?: { firstDay: Day; latest: LotteryDay };
}

export const LOTTERY_SUMMARY_PATH = 'lottery/summary';
export const lotteryDayPath = (day: Day) => `lotteryDays/${day}`;

interface CubanNumbers {
  centena: string | undefined;
  fijo: string | undefined;
  corridos: [string | undefined, string | undefined];
}

/** Cuba holds no draw: its numbers are read off Florida's. A missing game leaves its half missing. */
export function cubanNumbers({ pick3, pick4 }: Draw): CubanNumbers {
  return {
    centena: pick3?.slice(0, 1),
    fijo: pick3?.slice(1),
    corridos: [pick4?.slice(0, 2), pick4?.slice(2)],
  };
}

export function isComplete(draw: Draw | undefined): boolean {
  return draw?.pick3 !== undefined && draw.pick4 !== undefined;
}

export function latestSlot(results: LotteryDay): Slot {
  return results.night ? 'night' : 'midday';
}

/** Adds to what is known of a day. Sample and real numbers never share a day. */
export function mergeDays(known: LotteryDay | undefined, arrived: LotteryDay): LotteryDay {
  if (known?.isSample !== arrived.isSample) return arrived;
  const merged = { ...known };
  for (const slot of SLOTS) {
    if (arrived[slot]) merged[slot] = { ...known[slot], ...arrived[slot] };
  }
  return merged;
}
