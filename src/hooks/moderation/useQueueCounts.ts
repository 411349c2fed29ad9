import { MINUTE } from '@domain/common/time';
import { allQueues } from '@/components/moderation/allQueues';
import { useCan } from '@/hooks/useAccess';
import { useRead } from '@/hooks/useRead';

/** How much work waits in each queue that counts it, by the queue's id. */
export function useQueueCounts() {
  return useRead<Partial<Record<string, number>>>({
    key: ['moderation', 'counts'],
    keep: 'secret',
    enabled: useCan('moderate'),
    freshFor: 0,
    pollEvery: MINUTE,
    load: async () =>
      Object.fromEntries(
        await Promise.all(allQueues.map(async ({ id, count }) => [id, await count?.()] as const)),
      ),
  });
}
