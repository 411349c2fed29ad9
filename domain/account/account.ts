import type { Standing } from '../access/table';
import { line } from '../common/schemas';

export const DISPLAY_NAME_MAX = 40;
export const displayName = line(2, DISPLAY_NAME_MAX);

/** The name left on what stays after an account is deleted. */
export const ANONYMOUS = 'Anónimo';

/** users/{uid}: private to its owner. It exists once the person has accepted the terms. */
export interface Account extends Standing {
  email: string;
  displayName: string;
  country: string;
  createdAt: number;
}

/** profiles/{uid}: what anyone may see of an author. */
export interface Profile {
  displayName: string;
  bio: string;
  avatarId: string | null;
}
