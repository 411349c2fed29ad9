import * as z from 'zod';
import { contract, reply } from '../api/contract';
import { documentId, requestId, timeZone } from '../common/schemas';
import { DAY } from '../common/time';
import { BLOCK_REASONS, BUSINESS_KINDS } from './block';
import { pageForm } from './page';
import { qrCodeForm, shortCode } from './qrCode';
import { slug } from './slug';

export type BusinessReason =
  | 'tooManyQrCodes'
  | 'targetIsQrCode'
  | 'disabledByStaff'
  | 'slugReserved'
  | 'slugTaken'
  | 'phoneInvalid'
  | 'hoursNeedDays'
  | 'hoursOverlap';

export const businessCalls = {
  createQrCode: contract({
    needs: 'runBusiness',
    input: qrCodeForm.extend({ requestId, timeZone }),
    output: reply<{ shortCode: string }>(),
    limit: { max: 100, per: DAY },
  }),
  updateQrCode: contract({
    needs: 'runBusiness',
    input: qrCodeForm.extend({ shortCode, timeZone }),
  }),
  deleteQrCode: contract({ needs: 'retireBusiness', input: z.object({ shortCode }) }),
  checkSlug: contract({
    needs: 'runBusiness',
    input: z.object({ slug }),
    output: reply<{ isFree: boolean; alternative: string | null }>(),
  }),
  saveBusinessPage: contract({
    needs: 'runBusiness',
    input: pageForm.extend({ published: z.boolean() }),
    limit: { max: 200, per: DAY },
  }),
  unpublishBusinessPage: contract({ needs: 'retireBusiness', input: z.object({}) }),
  deleteBusinessPage: contract({ needs: 'retireBusiness', input: z.object({}) }),
  /** `id` is a page's slug or a short code. A null reason enables it again. */
  moderateBusiness: contract({
    needs: 'moderate',
    input: z.object({
      kind: z.enum(BUSINESS_KINDS),
      id: documentId,
      reason: z.enum(BLOCK_REASONS).nullable(),
    }),
  }),
};
