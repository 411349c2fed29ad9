import type { migration as spanish } from '../es/migration';

export const migration: typeof spanish = {
  source: {
    asOf: 'Official link · As of {{date}}',
    notGovernment: 'Orillas is not a government body, and this is not legal advice.',
  },
};
