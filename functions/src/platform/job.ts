import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import { HAVANA } from '@domain/common/time';
import { SECRETS } from './settings';

/** A scheduled function on Havana's clock. Running it twice must change nothing more. */
export function job(
  schedule: string,
  work: (now: number) => Promise<unknown>,
  options: Omit<ScheduleOptions, 'schedule'> = {},
) {
  const terms = { schedule, timeZone: HAVANA, timeoutSeconds: 540, secrets: [SECRETS], ...options };
  return onSchedule(terms, async () => {
    await work(Date.now());
  });
}
