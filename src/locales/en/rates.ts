import type { rates as spanish } from '../es/rates';

export const rates: typeof spanish = {};
