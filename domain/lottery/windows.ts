import { shiftDay, type Day } from '../common/time';
import { isComplete, type LotteryDay, type LotterySummary } from './draws';
import { lastDrawHeld } from './schedule';

/** Wider searches can take the source over a minute. */
const WINDOW_DAYS = 30;
/** Late and corrected results within this many days are picked up. */
const OVERLAP_DAYS = 7;
const BACKFILL_DAYS = 365;

export interface DayWindow {
  from: Day;
  to: Day;
}

type Results = LotterySummary['results'];

const earlier = (a: Day, b: Day) => (a < b ? a : b);
const later = (a: Day, b: Day) => (a > b ? a : b);

/** The days to search next: new draws first, then the past year. Null when nothing is lacking. */
export function nextWindow(results: Results, now: number): DayWindow | null {
  const { day, slot } = lastDrawHeld(now);
  if (!results) return { from: shiftDay(day, 1 - WINDOW_DAYS), to: day };

  const { latest, firstDay } = results;
  if (latest.day < day || !isComplete(latest[slot])) {
    const from = shiftDay(latest.day, -OVERLAP_DAYS);
    return { from, to: earlier(day, shiftDay(from, WINDOW_DAYS - 1)) };
  }
  const oldest = shiftDay(day, -BACKFILL_DAYS);
  if (firstDay <= oldest) return null;
  return { from: later(oldest, shiftDay(firstDay, -WINDOW_DAYS)), to: shiftDay(firstDay, -1) };
}

/** The summary once a search of `window` has found this day's results. */
export function withSearched(results: Results, window: DayWindow, found: LotteryDay): Results {
  if (!results) return { firstDay: window.from, latest: found };
  return {
    firstDay: earlier(results.firstDay, window.from),
    latest: found.day >= results.latest.day ? found : results.latest,
  };
}
