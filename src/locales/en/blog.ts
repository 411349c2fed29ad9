import type { blog as spanish } from '../es/blog';

export const blog: typeof spanish = {};
