import { dayIn, HOUR, MINUTE, shiftDay, startOfDayIn, DAY, type Day } from '../common/time';
import { isComplete, type Draw, type Slot } from './draws';

/** A draw belongs to its day in Florida, wherever the reader is. */
export const FLORIDA = 'America/New_York';

const CLOCK_TIME: Record<Slot, number> = {
  midday: 13 * HOUR + 30 * MINUTE,
  night: 21 * HOUR + 45 * MINUTE,
};

/** Results usually take half an hour. After this long we stop saying that they are on their way. */
const AWAITED_FOR = 3 * HOUR;

export function drawTime(day: Day, slot: Slot): number {
  // Counted back from the next midnight, because the clocks change before either draw.
  return startOfDayIn(FLORIDA, shiftDay(day, 1)) - (DAY - CLOCK_TIME[slot]);
}

export function lastDrawHeld(now: number): { day: Day; slot: Slot } {
  const day = dayIn(FLORIDA, now);
  if (now >= drawTime(day, 'night')) return { day, slot: 'night' };
  if (now >= drawTime(day, 'midday')) return { day, slot: 'midday' };
  return { day: shiftDay(day, -1), slot: 'night' };
}

type DrawStatus = 'complete' | 'partial' | 'notHeld' | 'awaited' | 'missing';

export function drawStatus(draw: Draw | undefined, heldAt: number, now: number): DrawStatus {
  if (draw) return isComplete(draw) ? 'complete' : 'partial';
  if (now < heldAt) return 'notHeld';
  return now - heldAt < AWAITED_FOR ? 'awaited' : 'missing';
}
