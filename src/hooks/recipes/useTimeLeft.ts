import { useSyncExternalStore } from 'react';
import { SECOND } from '@domain/common/time';
import { timeLeft, type Timer } from '@domain/recipes/timers';

function onTick(notify: () => void) {
  const ticking = setInterval(notify, SECOND / 4);
  return () => clearInterval(ticking);
}

/** In milliseconds, rounded up to the second, so that it redraws only when the reading changes. */
export function useTimeLeft(timer: Timer): number {
  return useSyncExternalStore(
    onTick,
    () => Math.ceil(timeLeft(timer, Date.now()) / SECOND) * SECOND,
  );
}
