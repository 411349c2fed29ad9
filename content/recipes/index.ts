import type { Recipe } from '@domain/recipes/recipe';
import { riceDishes } from './rice';

export const recipes: readonly Recipe[] = [...riceDishes];
