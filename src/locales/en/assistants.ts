import type { assistants as spanish } from '../es/assistants';

export const assistants: typeof spanish = {};
