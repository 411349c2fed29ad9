import type { Source } from '@domain/migration/source';
import { NORTH } from './north';
import { SOUTH } from './south';
import { TEXAS } from './texas';
import { WEST } from './west';

export const COURTS = [...NORTH, ...SOUTH, ...TEXAS, ...WEST];

export const COURT_SOURCES = {
  directory: {
    url: 'https://www.justice.gov/eoir/immigration-court-operational-status',
    asOf: '2026-09-15',
  },
  /** Hearing links belong to judges, not to courts, and this page lists them all. */
  virtualHearings: {
    url: 'https://www.justice.gov/eoir/find-immigration-court-and-access-internet-based-hearings',
    asOf: '2026-08-21',
  },
} satisfies Record<string, Source>;

export const FREE_LEGAL_HELP_URL =
  'https://www.justice.gov/eoir/List-of-Pro-Bono-Legal-Service-Providers-icor';
