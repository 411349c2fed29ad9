import type { tools as spanish } from '../es/tools';

export const tools: typeof spanish = {};
