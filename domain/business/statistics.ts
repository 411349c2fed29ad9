import { dayIn, daysEndingOn, shiftDay, type Day } from '../common/time';

export const SCAN_RANGES = [7, 30, 90] as const;
export type ScanRange = (typeof SCAN_RANGES)[number];

const DAYS_KEPT = Math.max(...SCAN_RANGES);

/** qrStats/{shortCode}: apart from the code, so that rules can hide it from a lapsed Pro. */
export interface QrStats {
  ownerId: string;
  /** The owner's, which decides the day that a scan belongs to. */
  timeZone: string;
  total: number;
  /** Daily totals for as far back as a chart reaches. Days without scans are left out. */
  days: Record<Day, number>;
}

/** qrScans/{id}: one visit. It holds nothing that could identify the visitor. */
export interface QrScan {
  qrId: string;
  at: number;
  country: string | null;
}

export function withScans(stats: QrStats, instants: number[]): Pick<QrStats, 'total' | 'days'> {
  const days = { ...stats.days };
  for (const instant of instants) {
    const day = dayIn(stats.timeZone, instant);
    days[day] = (days[day] ?? 0) + 1;
  }
  const oldest = shiftDay(dayIn(stats.timeZone, Math.max(0, ...instants)), -DAYS_KEPT);
  return {
    total: stats.total + instants.length,
    days: Object.fromEntries(Object.entries(days).filter(([day]) => day >= oldest)),
  };
}

interface DayScans {
  day: Day;
  scans: number;
}

/** The last `count` days, oldest first, ending with the owner's today. */
export function scansPerDay(stats: QrStats, count: number, now: number): DayScans[] {
  return daysEndingOn(dayIn(stats.timeZone, now), count).map((day) => ({
    day,
    scans: stats.days[day] ?? 0,
  }));
}

export function scansInLast(stats: QrStats, count: number, now: number): number {
  return scansPerDay(stats, count, now).reduce((sum, { scans }) => sum + scans, 0);
}
