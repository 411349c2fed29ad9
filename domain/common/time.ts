import { tzOffset } from '@date-fns/tz';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const HAVANA = 'America/Havana';

/** A calendar day, written YYYY-MM-DD. Instants are epoch milliseconds. */
export type Day = string;

const offsetAt = (instant: number, zone: string) => tzOffset(zone, new Date(instant)) * MINUTE;
const utcDay = (instant: number): Day => new Date(instant).toISOString().slice(0, 10);

export function dayIn(zone: string, instant: number): Day {
  return utcDay(instant + offsetAt(instant, zone));
}

export function shiftDay(day: Day, days: number): Day {
  return utcDay(Date.parse(day) + days * DAY);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** The `count` days that end with `last`, oldest first. */
export function daysEndingOn(last: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => shiftDay(last, index + 1 - count));
}

/** The first instant of a day. Havana skips midnight in spring and repeats it in autumn. */
export function startOfDayIn(zone: string, day: Day): number {
  const midnight = Date.parse(day);
  const candidates = [-DAY, DAY].map((side) => midnight - offsetAt(midnight + side, zone));
  return Math.min(...candidates.filter((instant) => dayIn(zone, instant) === day));
}

export function isTimeZone(zone: string): boolean {
  return /^[A-Za-z][\w/+-]*$/.test(zone) && !Number.isNaN(offsetAt(0, zone));
}
