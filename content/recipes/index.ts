import type { Recipe } from '@domain/recipes/recipe';
import { beefDishes } from './beef';
import { desserts } from './desserts';
import { porkChickenAndSeafood } from './porkChickenAndSeafood';
import { riceDishes } from './rice';
import { sides } from './sides';
import { soups } from './soups';

export const recipes: readonly Recipe[] = [
  ...beefDishes,
  ...riceDishes,
  ...soups,
  ...porkChickenAndSeafood,
  ...sides,
  ...desserts,
];
