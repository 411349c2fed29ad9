import type { activists as spanish } from '../es/activists';

export const activists: typeof spanish = {};
