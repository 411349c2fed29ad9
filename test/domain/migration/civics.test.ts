import { describe, expect, test } from 'vitest';
import { CIVICS_BANKS, CIVICS_ITEMS } from '@content/civics';
import { LANGUAGES } from '@domain/common/language';
import {
  CIVICS_TESTS,
  CIVICS_VERSIONS,
  isScored,
  searchCivics,
  SENIOR_TEST,
} from '@domain/migration/civics';
import { optionsOf } from '@domain/migration/quiz';

const VARYING = {
  '2008': [20, 23, 28, 29, 39, 40, 43, 44, 46, 47],
  '2025': [23, 29, 30, 38, 39, 57, 61, 62],
};
const numbersOf = (items: { number: number }[]) => items.map(({ number }) => number);

describe.each(CIVICS_VERSIONS)('the %s bank', (version) => {
  const bank = CIVICS_BANKS[version];

  test('covers every numbered item once', () => {
    expect(numbersOf(bank)).toEqual(
      Array.from({ length: CIVICS_TESTS[version].size }, (_, index) => index + 1),
    );
  });

  test('leaves unscored exactly the answers that vary', () => {
    expect(numbersOf(bank.filter((item) => !isScored(item)))).toEqual(VARYING[version]);
  });

  test('stars the questions of the 65/20 test', () => {
    expect(bank.filter(({ starred }) => starred)).toHaveLength(SENIOR_TEST.size);
  });
});

test('every item has its own question and an explanation, in both languages', () => {
  expect(new Set(CIVICS_ITEMS.map(({ question }) => question.en)).size).toBe(CIVICS_ITEMS.length);
  for (const { id, question, explanation } of CIVICS_ITEMS) {
    expect(question.es, id).toMatch(/¿.+\?$/);
    expect(explanation.es, id).not.toBe(explanation.en);
  }
});

test.each(LANGUAGES)('every scored item has four different options in %s', (language) => {
  for (const item of CIVICS_ITEMS.filter(isScored)) {
    expect(new Set(optionsOf(item).map((option) => option[language])).size, item.id).toBe(4);
  }
});

test('picking the longest option is no way to pass', () => {
  const scored = CIVICS_ITEMS.filter(isScored);
  const givenAway = scored.filter(({ answer, wrong }) =>
    wrong.every(({ en }) => en.length < answer.en.length),
  );
  expect(givenAway.length / scored.length).toBeLessThan(0.4);
});

test('the study list is searched by number or by words in either language', () => {
  const found = (search: string) => numbersOf(searchCivics(CIVICS_BANKS['2008'], search));
  expect(found('98')).toEqual([98]);
  expect(found('HIMNO nacional')).toEqual([98]);
  expect(found('pacifico')).toEqual([89]);
});
