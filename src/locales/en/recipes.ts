import type { recipes as spanish } from '../es/recipes';

export const recipes: typeof spanish = {};
