import type { Routes } from '../route';

export type CampaignsParams = Record<never, never>;

export const campaignsRoutes: Routes<CampaignsParams> = {};
