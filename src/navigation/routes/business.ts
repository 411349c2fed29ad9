import type { Routes } from '../route';

export type BusinessParams = Record<never, never>;

export const businessRoutes: Routes<BusinessParams> = {};
