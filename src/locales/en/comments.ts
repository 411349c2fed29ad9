import type { comments as spanish } from '../es/comments';

export const comments: typeof spanish = {};
