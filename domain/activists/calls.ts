import * as z from 'zod';
import { contract } from '../api/contract';
import { documentId, line, paragraphs, requestId } from '../common/schemas';
import { HOUR } from '../common/time';
import { activistInput } from './activist';

export type ActivistsReason = 'contactDetails' | 'sourceNeeded';

export const REMOVAL_LIMITS = { message: 380, contact: 100 };

export const removalInput = z.object({
  message: paragraphs(10, REMOVAL_LIMITS.message),
  contact: line(0, REMOVAL_LIMITS.contact),
});

export const activistsCalls = {
  saveActivist: contract({
    needs: 'moderate',
    input: z.object({ activistId: documentId, isNew: z.boolean(), entry: activistInput }),
  }),
  removeActivist: contract({ needs: 'moderate', input: z.object({ activistId: documentId }) }),
  /** Open to guests: a listed person may have no account, and good reason not to make one. */
  requestActivistRemoval: contract({
    needs: 'read',
    input: removalInput.extend({ activistId: documentId, requestId }),
    limit: { max: 10, per: HOUR },
  }),
};
