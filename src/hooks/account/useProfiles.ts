import { useQueries } from '@tanstack/react-query';
import type { Profile } from '@domain/account/account';
import { MINUTE } from '@domain/common/time';
import { useRead } from '@/hooks/useRead';
import { readProfile } from '@/services/profiles';

const FRESH_FOR = 5 * MINUTE;

/** An author as they are now. Rows that mount together share one request. */
export function useProfile(uid: string | null) {
  return useRead({
    key: ['profile', uid],
    keep: 'public',
    freshFor: FRESH_FOR,
    enabled: uid !== null,
    load: async () => (uid === null ? null : readProfile(uid)),
    placeholder: () => (uid === null ? null : undefined),
  });
}

/** By uid: undefined while it loads, and null for an account that is gone. */
export function useProfiles(uids: readonly string[]): Record<string, Profile | null | undefined> {
  const distinct = [...new Set(uids)];
  const reads = useQueries({
    queries: distinct.map((uid) => ({
      queryKey: ['profile', uid],
      queryFn: () => readProfile(uid),
      meta: { keep: 'public' },
      staleTime: FRESH_FOR,
    })),
  });
  return Object.fromEntries(distinct.map((uid, index) => [uid, reads[index]?.data]));
}
