/** For a query that the phone answers: it works offline, and is asked again on every return. */
export const FROM_THE_PHONE = { networkMode: 'always', staleTime: 0 } as const;
