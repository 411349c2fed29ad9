import type { cases as spanish } from '../es/cases';

export const cases: typeof spanish = {};
