import { LANGUAGES, type Localized } from '../common/language';
import { foldedWords, matchesSearch } from '../common/text';
import type { Course, Recipe } from './recipe';

const LINKING_WORDS = new Set('a al and con de el en la las los receta recipe with y'.split(' '));

/** Finds recipes by name or ingredient, in either language. Those named so come first. */
export function findRecipes(
  recipes: readonly Recipe[],
  course: Course | null,
  search: string,
): Recipe[] {
  const wanted = foldedWords(search)
    .filter((word) => !LINKING_WORDS.has(word))
    // Words match by their start, so "limones" without its ending also finds "limón".
    .map((word) => word.replace(/^(.{3,}?)e?s$/, '$1'))
    .join(' ');
  const holds = (texts: Localized[]) =>
    matchesSearch(
      texts.flatMap((text) => LANGUAGES.map((language) => text[language])).join(' '),
      wanted,
    );

  const found = recipes.filter(
    (recipe) =>
      (!course || recipe.course === course) &&
      holds([recipe.title, ...recipe.ingredients.map(({ name }) => name)]),
  );
  return [
    ...found.filter(({ title }) => holds([title])),
    ...found.filter(({ title }) => !holds([title])),
  ];
}
