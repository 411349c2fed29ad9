import type { ServerAdapters } from './adapters';

export const adapters: ServerAdapters = {};
