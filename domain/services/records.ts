import * as z from 'zod';
import { refuseInput } from '../api/problem';
import { parseCaseNumber } from '../cases/caseNumber';
import type { Localized } from '../common/language';
import { country, line, paragraphs } from '../common/schemas';
import type { Day } from '../common/time';
import { birthDay } from './birthDay';

export const AGENCIES = ['uscis', 'cbp', 'ice', 'obim', 'eoir', 'state'] as const;
export type Agency = (typeof AGENCIES)[number];

const FULL_NAME_MAX = 150;
export const RECORDS_WANTED_MAX = 1000;
export const HEARING_LOCATION_MAX = 100;
export const fullName = line(3, FULL_NAME_MAX);

const optionalANumber = line(0, 40).transform((typed, context) => {
  if (!typed) return '';
  const parsed = parseCaseNumber(typed, 'court');
  if ('problem' in parsed) return refuseInput(context, parsed.problem);
  return parsed.kind === 'court' ? parsed.number : refuseInput(context, 'courtNumberFormat');
});

/** What 6 CFR 5.21(e) requires of a request for one's own records, and what EOIR adds. */
export const recordsForm = z.object({
  agency: z.enum(AGENCIES),
  recordsWanted: paragraphs(10, RECORDS_WANTED_MAX),
  hearingLocation: line(0, HEARING_LOCATION_MAX),
  fullName,
  otherNames: line(0, 200),
  birthDay,
  birthCountry: country,
  birthPlace: line(2, 100),
  citizenship: country,
  aNumber: optionalANumber,
  address: line(10, 250),
  addressCountry: country,
});
export type RecordsForm = z.output<typeof recordsForm>;

/** What one agency holds and how it takes requests. */
export interface AgencyGuide {
  shortName: Localized;
  /** In English, as the request is addressed. */
  addressee: string;
  /** What a person is after when this is the agency to ask. */
  need: Localized;
  holds: Localized;
  /** DHS takes requests only online, so for its agencies the PDF is a worksheet. */
  isOnlineOnly: boolean;
  portal: string;
  postalAddress?: string[];
  tips: { text: Localized; url?: string }[];
  /** Ready descriptions of records, so that nobody has to write them in English. */
  commonRecords: Localized[];
  asOf: Day;
}

// 28 U.S.C. 1746 counts the territories, possessions and commonwealths as within.
const WITHIN_THE_US = ['US', 'PR', 'VI', 'GU', 'AS', 'MP'];

/** The wording of 28 U.S.C. 1746, which depends on where it is signed. */
export function perjuryDeclaration(signedIn: string): string {
  const laws = WITHIN_THE_US.includes(signedIn)
    ? ''
    : ' under the laws of the United States of America';
  return `I declare under penalty of perjury${laws} that the foregoing is true and correct.`;
}

/** The description with one ready line added, or taken out if it is there. */
export function toggleRecordLine(description: string, record: string): string {
  const lines = description.split('\n').filter((written) => written.trim());
  const others = lines.filter((written) => written !== record);
  return (others.length < lines.length ? others : [...lines, record]).join('\n');
}
