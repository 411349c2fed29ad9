import { SECOND } from '../common/time';

/** Long enough to pick a photo or copy a number in another app without unlocking again. */
export const LOCK_GRACE_SECONDS = 30;

/** A clock that went backwards locks too, or setting the time back would be a way in. */
export function locksOnReturn(leftAt: number, now: number): boolean {
  return now < leftAt || now - leftAt >= LOCK_GRACE_SECONDS * SECOND;
}
