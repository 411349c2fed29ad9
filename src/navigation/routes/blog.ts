import type { Routes } from '../route';

export type BlogParams = Record<never, never>;

export const blogRoutes: Routes<BlogParams> = {};
