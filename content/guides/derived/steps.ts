import type { Guide } from '@domain/assistants/guide';
import type { CookingPlace } from '@domain/assistants/thread';
import type { Localized } from '@domain/common/language';
import { recipes } from '../../recipes';
import { inBoth } from './inBoth';
import { guidesToRecipe, stepText } from './recipes';

const WORDS = {
  es: {
    place: (step: number, total: number) => `paso ${step} de ${total}`,
    done: 'ese era el último paso. ¡Buen provecho!',
  },
  en: {
    place: (step: number, total: number) => `step ${step} of ${total}`,
    done: 'that was the last step. Enjoy!',
  },
};

/** What someone in Cook mode can ask without naming the dish. Empty for a place that is not one. */
export function stepGuides({ recipeId, step }: CookingPlace): Guide[] {
  const recipe = recipes.find(({ id }) => id === recipeId);
  const current = recipe?.steps[step];
  if (!recipe || !current) return [];
  const [method, ingredients] = guidesToRecipe(recipe);

  const about = (index: number, question: Localized, askedAs: string): Guide => ({
    ...method,
    askedAs,
    ...inBoth((language) => {
      const { place, done } = WORDS[language];
      const shown = recipe.steps[index];
      const says = shown
        ? `${place(index + 1, recipe.steps.length)}:\n${stepText(shown, language)}`
        : done;
      return {
        question: question[language],
        answer: `${recipe.title[language]}, ${says}`,
        steps: [],
      };
    }),
  });

  return [
    about(
      step,
      { es: 'Explícame este paso', en: 'Explain this step' },
      `cuánto tiempo, demora, cuándo, listo, lista, entiendo, repite, dejo, falta, fuego, candela, temperatura, cocinar, ready, done, take, understand, ${current.text.es}`,
    ),
    about(
      step + 1,
      { es: '¿Cuál es el próximo paso?', en: 'What is the next step?' },
      'sigue, después, viene, terminé, comes',
    ),
    ingredients,
    ...(step > 0
      ? [
          about(
            step - 1,
            { es: '¿Cuál era el paso anterior?', en: 'What was the previous step?' },
            'antes',
          ),
        ]
      : []),
  ];
}
