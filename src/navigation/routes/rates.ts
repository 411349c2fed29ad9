import type { Routes } from '../route';

export type RatesParams = Record<never, never>;

export const ratesRoutes: Routes<RatesParams> = {};
