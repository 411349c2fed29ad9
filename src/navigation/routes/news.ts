import type { Routes } from '../route';

export type NewsParams = Record<never, never>;

export const newsRoutes: Routes<NewsParams> = {};
