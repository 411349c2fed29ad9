import { DAY } from '@domain/common/time';

/** The invented people of the seed. They sign in like anyone else, by a code from the mailbox. */
export const logins = {
  member: {
    uid: 'seed-marisol',
    email: 'marisol@example.org',
    displayName: 'Marisol R.',
    country: 'ES',
  },
  neighbour: {
    uid: 'seed-reinier',
    email: 'reinier@example.org',
    displayName: 'Reinier M.',
    country: 'CU',
  },
  pro: {
    uid: 'seed-dayana',
    email: 'dayana@example.org',
    displayName: 'Dayana L.',
    country: 'US',
    role: 'pro',
    proUntil: Date.now() + 30 * DAY,
  },
  lapsedPro: {
    uid: 'seed-osmany',
    email: 'osmany@example.org',
    displayName: 'Osmany D.',
    country: 'US',
    proUntil: Date.now() - 5 * DAY,
  },
  moderator: {
    uid: 'seed-idania',
    email: 'moderadora@example.org',
    displayName: 'Idania C.',
    country: 'US',
    role: 'staff',
  },
  secondModerator: {
    uid: 'seed-lazaro',
    email: 'moderador@example.org',
    displayName: 'Lázaro V.',
    country: 'MX',
    role: 'staff',
  },
} as const;
