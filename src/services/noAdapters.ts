import type { AppAdapters } from './adapters';

export const adapters: AppAdapters = {};
