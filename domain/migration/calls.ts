import * as z from 'zod';
import { contract } from '../api/contract';
import { HOUR } from '../common/time';
import { ATTEMPTS_A_CALL, finishedTest } from './attempts';

export type MigrationReason = never;

export const migrationCalls = {
  saveQuizAttempts: contract({
    needs: 'manageOwn',
    input: z.object({ attempts: z.array(finishedTest).min(1).max(ATTEMPTS_A_CALL) }),
    limit: { max: 60, per: HOUR },
  }),
};
