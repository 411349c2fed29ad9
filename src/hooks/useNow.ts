import { useEffect, useState } from 'react';
import { MINUTE } from '@domain/common/time';

/** The time, for rendering: it moves on at each tick. */
export function useNow(tick = MINUTE): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tick);
    return () => clearInterval(timer);
  }, [tick]);
  return now;
}
