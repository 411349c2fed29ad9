import * as z from 'zod';
import { contract, reply } from '../api/contract';
import { documentId, language, requestId, timeZone } from '../common/schemas';
import { guideCorrection, sourceAddress } from './corrections';
import { ASSISTANTS } from './guide';
import type { Allowance } from './quota';
import type { Reply } from './reply';
import { cookingPlace, questionText } from './thread';

export type AssistantsReason =
  | 'assistantQuotaSpent'
  | 'guestMessagesPaused'
  | 'sourceNotSecure'
  | 'guideDateAhead'
  | 'guideDateBehind';

/** A member sends no install id, so that nothing ties their account to what they asked as a guest. */
const asker = z.object({ timeZone, installId: z.uuid().nullish() });

export const assistantsCalls = {
  assistantReply: contract({
    needs: 'read',
    input: asker.extend({
      requestId,
      threadId: z.uuid(),
      assistant: z.enum(ASSISTANTS),
      text: questionText,
      language,
      previousGuideId: documentId.nullish(),
      cooking: cookingPlace.nullish(),
    }),
    output: reply<{ reply: Reply; allowance: Allowance; at: number }>(),
  }),
  assistantAllowance: contract({ needs: 'read', input: asker, output: reply<Allowance>() }),
  /** A null correction restores the bundled guide. */
  correctGuide: contract({
    needs: 'moderate',
    input: z.object({ guideId: documentId, correction: guideCorrection.nullable() }),
  }),
  correctGuideLink: contract({
    needs: 'moderate',
    input: z.object({ linkId: documentId, address: sourceAddress }),
  }),
};
