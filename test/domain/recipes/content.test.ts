import { describe, expect, it } from 'vitest';
import { recipes } from '@content/recipes';
import { pantry } from '@content/recipes/pantry';
import { sum } from '@domain/common/numbers';
import { COURSES, DISH_KINDS, recipeSchema } from '@domain/recipes/recipe';

describe('the recipe book', () => {
  it('holds at least 24 recipes, each with its own id', () => {
    expect(new Set(recipes.map(({ id }) => id)).size).toBe(recipes.length);
    expect(recipes.length).toBeGreaterThanOrEqual(24);
  });

  it('fills every course and every kind of cover', () => {
    expect(new Set(recipes.map(({ course }) => course))).toEqual(new Set(COURSES));
    expect(new Set(recipes.map(({ kind }) => kind))).toEqual(new Set(DISH_KINDS));
  });

  it('uses all of the pantry', () => {
    const used = new Set(recipes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)));
    expect(Object.values(pantry).filter(({ name }) => !used.has(name))).toEqual([]);
  });

  it.each(recipes)('$id fits the schema, its total time and offers a substitute', (recipe) => {
    expect(recipeSchema.parse(recipe)).toEqual(recipe);
    expect(sum(recipe.steps.map((step) => step.timerMinutes ?? 0))).toBeLessThan(recipe.minutes);
    expect(recipe.ingredients.some(({ substitute }) => substitute)).toBe(true);
  });
});
