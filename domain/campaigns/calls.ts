import * as z from 'zod';
import { contract, reply } from '../api/contract';
import { day, documentId, line, requestId } from '../common/schemas';
import type { PageOf, WithId } from '../common/stored';
import { DAY, type Day } from '../common/time';
import { CATEGORIES, type Campaign } from './campaign';
import { goal, proposal, TITLE_MAX, updateText } from './proposal';
import { rejection, type ReviewItem } from './review';
import { signer, type Receipt, type SigningRefusal } from './signing';
import { suspects, type Burst, type SignatureAudit } from './voiding';

export type CampaignsReason =
  | SigningRefusal
  | 'deadlineInPast'
  | 'deadlineTooFar'
  | 'consentMissing'
  | 'tooManyPending'
  | 'campaignNotCorrectable'
  | 'campaignWasPublished'
  | 'ownCampaign'
  | 'campaignDecided'
  | 'expiredInReview'
  | 'alreadySigned'
  | 'signatureVoided'
  | 'throwawayMailbox'
  | 'withdrawalClosed'
  | 'goalNotHigher'
  | 'oneUpdateADay'
  | 'windowBackwards';

const oneCampaign = z.object({ campaignId: documentId });

export const campaignsCalls = {
  searchCampaigns: contract({
    needs: 'read',
    input: z.object({
      search: line(1, TITLE_MAX),
      category: z.enum(CATEGORIES).nullish(),
      after: documentId.nullish(),
    }),
    output: reply<PageOf<WithId<Campaign>, string>>(),
  }),
  findSimilarCampaigns: contract({
    needs: 'read',
    input: z.object({ title: line(1, TITLE_MAX) }),
    output: reply<WithId<Campaign>[]>(),
  }),
  listShownNames: contract({
    needs: 'read',
    input: oneCampaign.extend({ after: z.tuple([day, documentId]).nullish() }),
    output: reply<PageOf<{ id: string; name: string; day: Day }, [Day, string]>>(),
  }),

  startCampaign: contract({
    needs: 'participate',
    input: proposal.and(z.object({ requestId, corrects: documentId.nullish() })),
    output: reply<{ campaignId: string }>(),
    limit: { max: 40, per: DAY },
  }),
  discardCampaign: contract({ needs: 'manageOwn', input: oneCampaign }),
  closeCampaign: contract({ needs: 'manageOwn', input: oneCampaign }),
  raiseCampaignGoal: contract({ needs: 'participate', input: oneCampaign.extend({ goal }) }),
  postCampaignUpdate: contract({ needs: 'participate', input: oneCampaign.and(updateText) }),
  getSignaturesByDay: contract({
    needs: 'manageOwn',
    input: oneCampaign,
    output: reply<{ day: Day; count: number }[]>(),
  }),

  signCampaign: contract({
    needs: 'participate',
    input: signer.extend({ campaignId: documentId, requestId }),
    output: reply<Receipt>(),
  }),
  setNameShown: contract({
    needs: 'manageOwn',
    input: oneCampaign.extend({ showsName: z.boolean() }),
  }),
  withdrawSignature: contract({ needs: 'manageOwn', input: oneCampaign }),

  listCampaignsToReview: contract({
    needs: 'moderate',
    input: z.object({ after: z.tuple([z.number(), documentId]).nullish() }),
    output: reply<PageOf<ReviewItem, [number, string]>>(),
  }),
  moderateCampaign: contract({
    needs: 'moderate',
    input: oneCampaign.and(
      z.discriminatedUnion('decision', [
        z.object({ decision: z.literal('approve') }),
        rejection.safeExtend({ decision: z.enum(['reject', 'takeDown']) }),
      ]),
    ),
  }),
  countSignatureBursts: contract({
    needs: 'moderate',
    input: z.object({}),
    output: reply<number>(),
  }),
  listSignatureBursts: contract({
    needs: 'moderate',
    input: z.object({}),
    output: reply<Burst[]>(),
  }),
  auditSignatures: contract({
    needs: 'moderate',
    input: oneCampaign,
    output: reply<SignatureAudit>(),
  }),
  countSuspectSignatures: contract({
    needs: 'moderate',
    input: suspects,
    output: reply<{ count: number }>(),
  }),
  voidSignatures: contract({ needs: 'moderate', input: suspects.safeExtend({ requestId }) }),
  undoVoiding: contract({ needs: 'moderate', input: z.object({ voidingId: documentId }) }),
};
