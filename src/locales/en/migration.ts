import type { migration as spanish } from '../es/migration';

export const migration: typeof spanish = {};
