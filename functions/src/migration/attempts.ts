import { attemptsPath, gradeTest, type QuizAttempt } from '@domain/migration/attempts';
import { callable } from '../platform/callable';
import { collection, db } from '../platform/firebase';

export const attemptsOf = (uid: string) => collection<QuizAttempt>(attemptsPath(uid));

export const saveQuizAttempts = callable('saveQuizAttempts', async ({ attempts }, { uid, now }) => {
  const batch = db.batch();
  for (const { id, ...test } of attempts) {
    // A phone whose clock runs ahead would pin its attempt to the top of the history.
    batch.set(
      attemptsOf(uid).doc(id),
      gradeTest({ ...test, takenAt: Math.min(test.takenAt, now) }),
    );
  }
  await batch.commit();
});
