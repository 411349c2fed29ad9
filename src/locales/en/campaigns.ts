import type { campaigns as spanish } from '../es/campaigns';

export const campaigns: typeof spanish = {};
