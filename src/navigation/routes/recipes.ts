import type { Routes } from '../route';

export type RecipesParams = Record<never, never>;

export const recipesRoutes: Routes<RecipesParams> = {};
