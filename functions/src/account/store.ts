import type { Profile } from '@domain/account/account';
import { collection } from '../platform/firebase';

export const profiles = collection<Profile>('profiles');
