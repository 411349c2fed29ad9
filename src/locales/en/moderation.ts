import type { moderation as spanish } from '../es/moderation';

export const moderation: typeof spanish = {};
