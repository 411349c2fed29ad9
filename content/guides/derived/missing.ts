import type { Guide } from '@domain/assistants/guide';
import type { CookingPlace } from '@domain/assistants/thread';
import { recipes } from '../../recipes';
import { inBoth } from './inBoth';
import { guidesToRecipe } from './recipes';

const WORDS = {
  es: {
    question: (food: string) => `No tengo ${food}, ¿qué le echo?`,
    instead: (food: string) => `Si no tienes ${food}, prueba con esto:`,
    nothing: (food: string) => `Esta receta no trae un sustituto para «${food}».`,
    advice:
      'Si solo da sabor, sigue sin ese ingrediente y ajusta el punto al final. Si es la base del plato, mejor elige otra receta.',
  },
  en: {
    question: (food: string) => `What can I use instead of ${food}?`,
    instead: (food: string) => `If you have no ${food}, try this:`,
    nothing: (food: string) => `This recipe has no substitute for ${food}.`,
    advice:
      'If it only adds flavor, go on without it and adjust to taste at the end. If it is the base of the dish, choose another recipe.',
  },
};

/** What to do without each ingredient of the recipe being cooked. */
export function missingGuides({ recipeId }: CookingPlace): Guide[] {
  const recipe = recipes.find(({ id }) => id === recipeId);
  if (!recipe) return [];
  const [, list] = guidesToRecipe(recipe);
  return recipe.ingredients.map(({ name, substitute }) => ({
    ...list,
    subject: 'sustituir',
    askedAs: `${name.es}, ${name.en}`,
    ...inBoth((language) => {
      const { question, instead, nothing, advice } = WORDS[language];
      return {
        question: question(name[language]),
        answer: (substitute ? instead : nothing)(name[language]),
        steps: [substitute?.[language] ?? advice],
      };
    }),
  }));
}
