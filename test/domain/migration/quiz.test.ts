import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CIVICS_BANKS } from '@content/civics';
import { finishedTest, gradeTest, hasPassed, joinHistory } from '@domain/migration/attempts';
import { CIVICS_VERSIONS, isScored } from '@domain/migration/civics';
import {
  answerQuestion,
  dealPractice,
  dealTest,
  isFinished,
  marksOf,
  mistakesAfter,
  RIGHT_OPTION,
  rulesOf,
} from '@domain/migration/quiz';

const OLD_TEST = { version: '2008', senior: false } as const;
const WRONG_OPTION = 2;
const firstNumbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

function seeded(seed: number) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

test('a test holds the right count of different, scorable questions', () => {
  const choices = fc.record({ version: fc.constantFrom(...CIVICS_VERSIONS), senior: fc.boolean() });
  fc.assert(
    fc.property(choices, fc.integer({ min: 1, max: 1e9 }), (choice, seed) => {
      const bank = CIVICS_BANKS[choice.version];
      const { questions } = dealTest(bank, choice, seeded(seed));
      expect(new Set(questions.map(({ number }) => number)).size).toBe(rulesOf(choice).asked);
      for (const { number, order } of questions) {
        const item = bank[number - 1]!;
        expect(isScored(item) && (item.starred || !choice.senior)).toBe(true);
        expect([...order].sort()).toEqual([0, 1, 2, 3]);
      }
    }),
    { seed: 7 },
  );
});

test('over many tests every question comes up, and the right option takes every place', () => {
  const random = seeded(7);
  const dealt = firstNumbers(200).flatMap(
    () => dealTest(CIVICS_BANKS['2008'], OLD_TEST, random).questions,
  );
  expect(new Set(dealt.map(({ number }) => number)).size).toBe(90);
  for (const place of [0, 1, 2, 3]) {
    const share = dealt.filter(({ order }) => order[place] === RIGHT_OPTION).length / dealt.length;
    expect(share).toBeCloseTo(0.25, 1);
  }
});

test('an answer cannot be changed, given twice or given out of turn', () => {
  const quiz = answerQuestion(dealTest(CIVICS_BANKS['2008'], OLD_TEST, seeded(1)), 0, WRONG_OPTION);
  expect(answerQuestion(quiz, 0, RIGHT_OPTION)).toBe(quiz);
  expect(answerQuestion(quiz, 5, RIGHT_OPTION)).toBe(quiz);
  expect(marksOf(quiz)).toEqual({ right: [], missed: [quiz.questions[0]!.number] });
});

test('practice asks only the mistakes, and clears those answered rightly', () => {
  const dealt = dealPractice(CIVICS_BANKS['2008'], OLD_TEST, [3, 7], seeded(1));
  const quiz = dealt.questions.reduce(
    (soFar, { number }, index) =>
      answerQuestion(soFar, index, number === 3 ? RIGHT_OPTION : WRONG_OPTION),
    dealt,
  );
  expect(isFinished(quiz)).toBe(true);
  expect(mistakesAfter(quiz, [3, 7, 50])).toEqual([7, 50]);
});

test.each([
  ['2008', false, 6, 10],
  ['2025', false, 12, 20],
  ['2025', true, 6, 10],
] as const)(
  'the %s test (65/20: %s) is passed with %d of %d and no fewer',
  (version, senior, score, total) => {
    const missing = (count: number) =>
      gradeTest({ version, senior, missed: firstNumbers(count), takenAt: 1 });
    expect(missing(total - score)).toMatchObject({ score, total });
    expect(hasPassed(missing(total - score))).toBe(true);
    expect(hasPassed(missing(total - score + 1))).toBe(false);
  },
);

test.each([[firstNumbers(11)], [[4, 4]], [[101]], [[0]], [[1.5]]])(
  'mistakes %j cannot come from the 2008 test',
  (missed) => {
    const sent = { ...OLD_TEST, id: randomUUID(), takenAt: 1 };
    expect(finishedTest.safeParse({ ...sent, missed: [4] }).success).toBe(true);
    expect(finishedTest.safeParse({ ...sent, missed }).success).toBe(false);
  },
);

test('an attempt that is both saved and on the phone is listed once, in its place', () => {
  const at = (takenAt: number) => ({
    id: `at-${takenAt}`,
    ...gradeTest({ ...OLD_TEST, missed: [], takenAt }),
  });
  expect(joinHistory([at(3), at(1)], [at(2), at(3)])).toEqual([at(3), at(2), at(1)]);
});
