import type { lottery as spanish } from '../es/lottery';

export const lottery: typeof spanish = {};
