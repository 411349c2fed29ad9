import type { Routes } from '../route';

export type ServicesParams = Record<never, never>;

export const servicesRoutes: Routes<ServicesParams> = {};
