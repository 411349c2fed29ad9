import { daysBetween, HOUR, shiftDay, type Day } from '../common/time';

export const CURRENCIES = ['USD', 'EUR', 'MLC'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const HISTORY_DAYS = 90;
export const RANGES = [7, 30, HISTORY_DAYS] as const;
export type Range = (typeof RANGES)[number];

const STALE_AFTER = 3 * HOUR;

/** Pesos (CUP) for one unit of each currency that the source quoted. */
export type Quote = Partial<Record<Currency, number>>;

export interface InformalRates {
  /** The newest Havana day with a figure. */
  lastDay: Day;
  /** When that day's figures were read. */
  asOf: number;
  /** Each currency's daily values up to `lastDay`, from `packSeries`. */
  series: Record<Currency, string>;
  isSample: boolean;
}

export interface OfficialRates {
  day: Day;
  quote: Quote;
  isSample: boolean;
}

/** The one document behind Home's strip, the Tools tile and Exchange. */
export interface RateBoard {
  informal?: InformalRates;
  official?: OfficialRates;
}

export const RATE_BOARD_PATH = 'rates/board';

interface Rate {
  day: Day;
  cup: number;
}

/** "910,,912.5", where a gap is a day with no figure. Firestore sends an array at ten times the size. */
export function packSeries(values: readonly (number | undefined)[]): string {
  return values.join(',');
}

/** The days with a figure among the last `days`, oldest first. */
export function rateHistory(rates: InformalRates, currency: Currency, days: Range): Rate[] {
  const values = rates.series[currency].split(',').slice(-days);
  return values.flatMap((value, index) =>
    value ? { day: shiftDay(rates.lastDay, index + 1 - values.length), cup: Number(value) } : [],
  );
}

/** (today − yesterday) / yesterday × 100, to two decimals, with halves away from zero. */
export function percentChange(yesterday: number, today: number): number {
  const hundredths = ((today - yesterday) / yesterday) * 10_000;
  // In binary an exact half can come out a hair short.
  const rounded = Math.round(Number(Math.abs(hundredths).toFixed(6)));
  return rounded === 0 ? 0 : (Math.sign(hundredths) * rounded) / 100;
}

export interface LatestRate extends Rate {
  /** Null unless both the newest day and the one before it have a figure. */
  change: number | null;
}

export function latestRate(rates: InformalRates, currency: Currency): LatestRate | null {
  const [latest, previous] = rateHistory(rates, currency, HISTORY_DAYS).reverse();
  if (!latest) return null;
  const isComparable = previous && daysBetween(previous.day, rates.lastDay) === 1;
  return { ...latest, change: isComparable ? percentChange(previous.cup, latest.cup) : null };
}

/** The currencies quoted on the newest day, for places with no room to date an older figure. */
export function newestRates(rates: InformalRates): { currency: Currency; rate: LatestRate }[] {
  return CURRENCIES.flatMap((currency) => {
    const rate = latestRate(rates, currency);
    return rate?.day === rates.lastDay ? { currency, rate } : [];
  });
}

interface Trend {
  low: number;
  high: number;
  change: number;
}

/** Null when there are too few days to draw a line. */
export function trendOf(history: readonly Rate[]): Trend | null {
  const [first, ...rest] = history.map(({ cup }) => cup);
  const last = rest.at(-1);
  if (first === undefined || last === undefined) return null;
  return {
    low: Math.min(first, ...rest),
    high: Math.max(first, ...rest),
    change: percentChange(first, last),
  };
}

export function isStale(rates: InformalRates, now: number): boolean {
  return now - rates.asOf > STALE_AFTER;
}
