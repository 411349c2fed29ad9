import type { events as spanish } from '../es/events';

export const events: typeof spanish = {};
