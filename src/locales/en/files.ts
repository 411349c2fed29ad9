import type { files as spanish } from '../es/files';

export const files: typeof spanish = {};
