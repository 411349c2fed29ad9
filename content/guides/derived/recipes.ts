import type { Guide } from '@domain/assistants/guide';
import type { Language } from '@domain/common/language';
import { formatNumber } from '@domain/common/numbers';
import type { Ingredient, Recipe } from '@domain/recipes/recipe';
import { asFraction } from '@domain/recipes/scaling';
import { recipes } from '../../recipes';
import { recipeLink } from '../links';
import { inBoth } from './inBoth';

/** What a dish is called, where its id does not say it. The first name is its subject. */
const NAMES: Record<string, string[]> = {
  'arroz-blanco': ['arroz', 'arroz blanco'],
  'cascos-de-guayaba': ['guayaba', 'cascos guayaba', 'dulce guayaba'],
  'croquetas-de-jamon': ['croquetas', 'croquetas jamón'],
  'enchilado-de-camarones': ['camarones', 'enchilado', 'enchilado camarones'],
  'flan-de-leche': ['flan', 'flan leche'],
  'fricase-de-pollo': ['fricasé', 'fricasé pollo', 'pollo salsa'],
  'frijoles-negros': ['frijoles', 'potaje frijoles', 'frijoles dormidos'],
  'frituras-de-malanga': ['frituras', 'frituras malanga'],
  'fufu-de-platano': ['fufú', 'fufú plátano'],
  'lechon-asado': ['lechón', 'lechón asado', 'pierna cerdo', 'cerdo horno'],
  'masas-de-cerdo': ['masas cerdo', 'cerdo frito', 'masas cerdo fritas'],
  'picadillo-a-la-habanera': ['picadillo', 'picadillo habanera'],
  'potaje-de-chicharos': ['chícharos', 'potaje chícharos'],
  'tamal-en-cazuela': ['tamal cazuela'],
  'yuca-con-mojo': ['yuca', 'yuca mojo'],
};

const WORDS = {
  es: {
    units: {
      g: ['g', 'g'],
      ml: ['ml', 'ml'],
      cup: ['taza', 'tazas'],
      tbsp: ['cucharada', 'cucharadas'],
      tsp: ['cucharadita', 'cucharaditas'],
    },
    of: 'de',
    how: (dish: string) => `${dish}: ¿cómo se hace?`,
    what: (dish: string) => `${dish}: ¿qué lleva?`,
    howLong: (dish: string) => `${dish}: ¿cuánto demora?`,
    needs: (servings: number) => `Para ${servings} raciones necesitas`,
    takes: (minutes: number) => `unos ${minutes} minutos en la cocina`,
    rests: (hours: string) => `, más ${hours} h de reposo`,
  },
  en: {
    units: {
      g: ['g', 'g'],
      ml: ['ml', 'ml'],
      cup: ['cup', 'cups'],
      tbsp: ['tablespoon', 'tablespoons'],
      tsp: ['teaspoon', 'teaspoons'],
    },
    of: 'of',
    how: (dish: string) => `${dish}: how is it made?`,
    what: (dish: string) => `${dish}: what goes in it?`,
    howLong: (dish: string) => `${dish}: how long does it take?`,
    needs: (servings: number) => `For ${servings} servings you need`,
    takes: (minutes: number) => `about ${minutes} minutes in the kitchen`,
    rests: (hours: string) => `, plus ${hours} h of resting`,
  },
};

function amountOf({ quantity, unit, name, plural = name }: Ingredient, language: Language): string {
  if (quantity === null || unit === null) return name[language];
  const number = asFraction(quantity);
  if (unit === 'piece') return `${number} ${(quantity > 1 ? plural : name)[language]}`;
  const { units, of } = WORDS[language];
  return `${number} ${units[unit][Number(quantity > 1)]} ${of} ${name[language]}`;
}

export function stepText({ text, timerMinutes }: Recipe['steps'][number], language: Language) {
  return timerMinutes ? `${text[language]} (${timerMinutes} min)` : text[language];
}

export function guidesToRecipe(recipe: Recipe): [method: Guide, ingredients: Guide, time: Guide] {
  const { id, title, summary, servings, minutes, restHours, ingredients, steps } = recipe;
  const names = NAMES[id] ?? [id.replace(/-/g, ' ')];
  const askedWith = (words: string) => names.map((name) => `${words} ${name}`).join(', ');
  const amounts = (language: Language) => ingredients.map((item) => amountOf(item, language));
  const method = (language: Language) => steps.map((step) => stepText(step, language));
  const shared = {
    topic: title,
    assistants: ['cooking'],
    subject: names[0] ?? '',
    links: [recipeLink(recipe)],
    asOf: null,
  } satisfies Partial<Guide>;

  return [
    {
      ...shared,
      id: `recipe-${id}`,
      askedAs: askedWith(''),
      ...inBoth((language) => ({
        question: WORDS[language].how(title[language]),
        answer: `${title[language]}. ${summary[language]}\n${WORDS[language].needs(servings)}: ${amounts(language).join('; ')}.`,
        steps: method(language),
      })),
    },
    {
      ...shared,
      id: `recipe-${id}-ingredients`,
      askedAs: askedWith('ingredientes/requisitos/cantidad'),
      ...inBoth((language) => ({
        question: WORDS[language].what(title[language]),
        answer: [
          `${title[language]}. ${WORDS[language].needs(servings)}:`,
          ...amounts(language),
        ].join('\n• '),
        steps: [],
      })),
    },
    {
      ...shared,
      id: `recipe-${id}-time`,
      askedAs: askedWith('demora/plazo/temperatura'),
      ...inBoth((language) => {
        const { howLong, takes, rests } = WORDS[language];
        const resting = restHours ? rests(formatNumber(restHours, language)) : '';
        return {
          question: howLong(title[language]),
          answer: `${title[language]}: ${takes(minutes)}${resting}.`,
          steps: method(language),
        };
      }),
    },
  ];
}

export const RECIPE_GUIDES = recipes.flatMap(guidesToRecipe);
