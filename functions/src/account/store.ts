import type { Profile } from '@domain/account/account';
import { collection } from '../platform/firebase';

export const profiles = collection<Profile>('profiles');

/** deletions/{uid}: a closed account that is not yet wholly erased. */
export const deletions = collection<{ startedAt: number }>('deletions');
