import { expect, it } from 'vitest';
import { genreOf, topicOf } from '@server/news/topics/classify';
import { VOCABULARY } from '@server/news/topics/vocabulary';

const story = (title: string, path = '/cuba/nota', categories: string[] = []) => ({
  title,
  summary: '',
  url: `https://example.org${path}`,
  categories,
});

it.each([
  ['Excarcelan a tres presos políticos', 'politics'],
  ['EL DÓLAR VUELVE A SUBIR', 'economy'],
  ['El Gobierno topa los precios del pollo', 'economy'],
  ['El banco de sangre pide donantes', 'society'],
  ['Sin embargo, las lluvias siguen', 'society'],
  ['Una pianista cubana gana un premio en Estados Unidos', 'culture'],
  ['Hurricane season ends', 'society'],
])('files "%s" by its words', (title, topic) => {
  expect(topicOf(story(title))).toBe(topic);
});

it('trusts the section in the address over categories, and categories over words', () => {
  const title = 'Suben los precios';
  expect(topicOf(story(title, '/cultura/musica/nota', ['Sociedad']))).toBe('culture');
  expect(topicOf(story(title, '/pol%C3%ADtica/nota'))).toBe('politics');
  expect(topicOf(story(title, '/cuba/nota', ['Destacados', 'Sociedad']))).toBe('society');
});

it.each([
  [story('Un país', '/opinion/un-pais'), 'opinion'],
  [story('Un país', '/nota', ['Columnistas']), 'opinion'],
  [story('OPINIÓN | Un país'), 'opinion'],
  [story('Análisis: la zafra'), 'analysis'],
  [story('Faltan reactivos para análisis de sangre'), 'report'],
  [story('La opinión de los vecinos', '/la-opinion-de-los-vecinos'), 'report'],
])('marks the genre of %o', (clues, genre) => {
  expect(genreOf(clues)).toBe(genre);
});

it('lists no term twice', () => {
  const terms = Object.values(VOCABULARY).flatMap((v) => `${v.telling} ${v.leaning}`.split(/\s+/));
  expect(terms.filter((term, index) => terms.indexOf(term) !== index)).toEqual([]);
});
