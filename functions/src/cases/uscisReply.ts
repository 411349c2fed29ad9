import * as z from 'zod';
import { Refusal } from '@domain/api/problem';
import type { AgencyStatus } from '@domain/cases/case';
import type { Localized } from '@domain/common/language';
import { day } from '@domain/common/schemas';
import { cleanLine } from '@domain/common/text';

const HISTORY_KEPT = 50;

const text = z
  .string()
  .nullish()
  .transform((value) => value ?? '');

// `modifiedDate` is left out, since it moves without any change of status. So is `message`,
// which repeats the receipt number.
const replySchema = z.object({
  case_status: z.object({
    receiptNumber: text,
    formType: text,
    submittedDate: text,
    current_case_status_text_en: text,
    current_case_status_text_es: text,
    current_case_status_desc_en: text,
    current_case_status_desc_es: text,
    hist_case_status: z
      .array(z.object({ date: text, completed_text_en: text, completed_text_es: text }))
      .nullish(),
  }),
});

/** The status in a 200 reply of the Case Status API. */
export async function readUscisReply(body: unknown, receipt: string): Promise<AgencyStatus> {
  const found = replySchema.safeParse(body).data?.case_status;
  if (!found) throw new Refusal('agencyUnavailable');
  if (found.receiptNumber && found.receiptNumber !== receipt)
    throw new Refusal('agencyUnavailable');

  const plainText = await loadPlainText();
  const inBoth = (spanish: string, english: string): Localized => {
    const [es, en] = [plainText(spanish), plainText(english)];
    return { es: es || en, en: en || es };
  };

  const title = inBoth(found.current_case_status_text_es, found.current_case_status_text_en);
  // An unknown receipt can come back as a 200 full of empty strings.
  if (!title.en) throw new Refusal('receiptNotRecognised');

  const history = (found.hist_case_status ?? []).flatMap((step) => {
    const stepDay = dayOf(step.date);
    const stepText = inBoth(step.completed_text_es, step.completed_text_en);
    return stepDay && stepText.en ? [{ day: stepDay, text: stepText }] : [];
  });

  return {
    form: cleanLine(found.formType) || null,
    submittedOn: dayOf(found.submittedDate),
    title,
    description: inBoth(found.current_case_status_desc_es, found.current_case_status_desc_en),
    history: history.sort((a, b) => b.day.localeCompare(a.day)).slice(0, HISTORY_KEPT),
  };
}

/** Dates come month first with a time and no zone, or year first. Only the day is certain. */
function dayOf(date: string): string | null {
  const yearFirst = date.replace(/^(\d\d)-(\d\d)-(\d{4})/, '$3-$1-$2').slice(0, 10);
  return day.safeParse(yearFirst).data ?? null;
}

async function loadPlainText() {
  const [{ default: sanitize }, { decodeHTML }] = await Promise.all([
    import('sanitize-html'),
    import('entities'),
  ]);
  return (markup: string) => {
    const spaced = markup.replace(/<(br|\/?p|\/?li)\b/gi, ' $&');
    return cleanLine(decodeHTML(sanitize(spaced, { allowedTags: [] })));
  };
}
