import { createStoredState } from '@/services/storage';

/** Unsent forms by name, loaded before the first screen. */
export const useDrafts = createStoredState<Record<string, object | undefined>>(
  'private',
  'drafts',
  {},
);
