import * as z from 'zod';
import { requestId } from '../common/schemas';
import type { WithId } from '../common/stored';
import { CIVICS_TESTS, CIVICS_VERSIONS } from './civics';
import { rulesOf, type TestChoice } from './quiz';

/** A finished test, as it is stored. */
export interface QuizAttempt extends TestChoice {
  score: number;
  total: number;
  /** The numbers, in the bank, of the questions answered wrongly. */
  missed: number[];
  takenAt: number;
}

export const ATTEMPTS_A_CALL = 50;

export const attemptsPath = (uid: string) => `users/${uid}/quizAttempts`;

export const finishedTest = z
  .object({
    id: requestId,
    version: z.enum(CIVICS_VERSIONS),
    senior: z.boolean(),
    missed: z.array(z.int().positive()).max(CIVICS_TESTS['2025'].asked),
    takenAt: z.int().positive(),
  })
  .refine((test) => test.missed.length <= rulesOf(test).asked)
  .refine(({ missed }) => new Set(missed).size === missed.length)
  .refine(({ missed, version }) => missed.every((number) => number <= CIVICS_TESTS[version].size));

export function gradeTest({
  version,
  senior,
  missed,
  takenAt,
}: Omit<QuizAttempt, 'score' | 'total'>): QuizAttempt {
  const total = rulesOf({ version, senior }).asked;
  return { version, senior, missed, takenAt, total, score: total - missed.length };
}

export function hasPassed(attempt: TestChoice & { score: number }): boolean {
  return attempt.score >= rulesOf(attempt).toPass;
}

/** Saved attempts and those still on the phone as one history, newest first. */
export function joinHistory(
  saved: readonly WithId<QuizAttempt>[],
  onPhone: readonly WithId<QuizAttempt>[],
): WithId<QuizAttempt>[] {
  const byId = new Map([...onPhone, ...saved].map((attempt) => [attempt.id, attempt]));
  return [...byId.values()].sort((a, b) => b.takenAt - a.takenAt);
}
