import type { Routes } from '../route';

export type CasesParams = Record<never, never>;

export const casesRoutes: Routes<CasesParams> = {};
