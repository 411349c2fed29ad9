import type { pro as spanish } from '../es/pro';

export const pro: typeof spanish = {};
