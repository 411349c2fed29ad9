import {
  DAY,
  dayIn,
  daysEndingOn,
  HAVANA,
  MINUTE,
  shiftDay,
  startOfDayIn,
  type Day,
} from '../common/time';
import { HISTORY_DAYS, packSeries, type Currency, type InformalRates, type Quote } from './rates';

const REREAD_TODAY_AFTER = 15 * MINUTE;

interface Reading {
  quote: Quote;
  askedAt: number;
  /** When an answer last held a figure, or null if none has. */
  quotedAt: number | null;
}

/** What the source last said about each Havana day. The backfill resumes from it. */
export type Ledger = Record<Day, Reading>;

const endOf = (day: Day) => startOfDayIn(HAVANA, shiftDay(day, 1));
const newestFirst = (ledger: Ledger) =>
  Object.entries(ledger).sort(([a], [b]) => b.localeCompare(a));

function isDue(day: Day, reading: Reading | undefined, now: number): boolean {
  if (!reading) return true;
  const end = endOf(day);
  if (now < end) return now - reading.askedAt >= REREAD_TODAY_AFTER;
  // A day's figure moves until the day ends, and an empty answer may have been a passing fault.
  return reading.askedAt < end || (!reading.quotedAt && now - reading.askedAt >= DAY);
}

/** The days to ask the source about, most recent first. */
export function daysDue(ledger: Ledger, now: number): Day[] {
  return daysEndingOn(dayIn(HAVANA, now), HISTORY_DAYS)
    .reverse()
    .filter((day) => isDue(day, ledger[day], now));
}

/** A currency that the new quote leaves out keeps the figure it had that day. */
export function withReading(ledger: Ledger, day: Day, quote: Quote, now: number): Ledger {
  const known = ledger[day];
  const quotedAt = Object.keys(quote).length > 0 ? now : (known?.quotedAt ?? null);
  const reading = { quote: { ...known?.quote, ...quote }, askedAt: now, quotedAt };
  return Object.fromEntries(newestFirst({ ...ledger, [day]: reading }).slice(0, HISTORY_DAYS));
}

/** What readers get, or null while the ledger holds no figure. */
export function publishedRates(ledger: Ledger, isSample: boolean): InformalRates | null {
  const [lastDay, reading] = newestFirst(ledger).find(([, { quotedAt }]) => quotedAt) ?? [];
  if (!lastDay || !reading?.quotedAt) return null;
  const days = daysEndingOn(lastDay, HISTORY_DAYS);
  const seriesOf = (currency: Currency) =>
    packSeries(days.map((day) => ledger[day]?.quote[currency]));
  return {
    lastDay,
    // Reading an old day now does not make it fresh.
    asOf: Math.min(reading.quotedAt, endOf(lastDay) - 1),
    series: { USD: seriesOf('USD'), EUR: seriesOf('EUR'), MLC: seriesOf('MLC') },
    isSample,
  };
}
