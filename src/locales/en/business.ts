import type { business as spanish } from '../es/business';

export const business: typeof spanish = {};
