import type { Ingredient, RecipeStep, Unit } from '@domain/recipes/recipe';
import { localized, pantry, type Pair } from './pantry';

type FoodName = keyof typeof pantry;

/** A substitute given here suits this recipe only, and replaces the pantry's. */
const measuredIn =
  (unit: Unit) =>
  (quantity: number, food: FoodName, substitute?: Pair): Ingredient => ({
    quantity,
    unit,
    ...pantry[food],
    ...(substitute && { substitute: localized(substitute) }),
  });

export const grams = measuredIn('g');
export const ml = measuredIn('ml');
export const cups = measuredIn('cup');
export const tbsp = measuredIn('tbsp');
export const tsp = measuredIn('tsp');
export const pieces = measuredIn('piece');

export const toTaste = (food: FoodName): Ingredient => ({
  quantity: null,
  unit: null,
  ...pantry[food],
});

export const step = (es: string, en: string, timerMinutes?: number): RecipeStep => ({
  text: { es, en },
  ...(timerMinutes !== undefined && { timerMinutes }),
});
