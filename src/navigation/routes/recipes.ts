import { RISES, type Routes } from '@/navigation/route';
import { CookModeScreen } from '@/screens/recipes/CookModeScreen';
import { RecipeScreen } from '@/screens/recipes/RecipeScreen';
import { RecipesScreen } from '@/screens/recipes/RecipesScreen';

export type RecipesParams = {
  Recipes: undefined;
  Recipe: { recipeId: string };
  CookMode: { recipeId: string };
};

export const recipesRoutes: Routes<RecipesParams> = {
  Recipes: { screen: () => RecipesScreen, path: 'recipes' },
  Recipe: { screen: () => RecipeScreen, path: 'recipes/:recipeId' },
  // A sideways swipe turns the step here, so it must not also close the screen.
  CookMode: {
    screen: () => CookModeScreen,
    path: 'recipes/:recipeId/cook',
    options: { ...RISES, gestureEnabled: false },
  },
};
