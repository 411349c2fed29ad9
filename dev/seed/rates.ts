import { daysDue, withReading } from '@domain/rates/ledger';
import { isSampleSource } from '@server/platform/sourceJobs';
import { elToqueUrl } from '@server/rates/elToque';
import { saveLedger } from '@server/rates/store';
import { sampleQuote } from '../standIns/rates/sampleQuote';

/** The job paces its backfill over an hour. This gives the charts their 90 days at once. */
export async function seed(now: number): Promise<void> {
  if (!isSampleSource(elToqueUrl())) return;
  const days = daysDue({}, now).reduce(
    (ledger, day) => withReading(ledger, day, sampleQuote(day), now),
    {},
  );
  await saveLedger({ days, isSample: true, pausedUntil: 0 });
}
