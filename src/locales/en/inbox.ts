import type { inbox as spanish } from '../es/inbox';

export const inbox: typeof spanish = {};
