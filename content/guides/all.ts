import { CIVICS_GUIDES } from './derived/civics';
import { RECIPE_GUIDES } from './derived/recipes';
import { SUBSTITUTE_GUIDES } from './derived/substitutes';
import { WRITTEN_GUIDES } from './written';

export const ALL_GUIDES = [
  ...WRITTEN_GUIDES,
  ...RECIPE_GUIDES,
  ...SUBSTITUTE_GUIDES,
  ...CIVICS_GUIDES,
];
