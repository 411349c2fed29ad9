import { daysBetween, type Day } from '@domain/common/time';

/** Invented rates that wander like real ones and are always the same for a given day. */
export function sampleQuote(day: Day) {
  const age = daysBetween('2027-01-01', day);
  const wave = (period: number, height: number) => height * Math.sin((2 * Math.PI * age) / period);
  const USD = Math.round(900 + wave(400, 90) + wave(23, 7) + wave(4.3, 3));
  return {
    USD,
    EUR: Math.round(USD * 1.09 + wave(11, 5)),
    MLC: Number((USD * 0.86 - wave(31, 22) + wave(5.1, 6)).toFixed(2)),
  };
}
