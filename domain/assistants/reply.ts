import type { Language } from '../common/language';
import type { Day } from '../common/time';
import { leadsIntoApp, type Assistant, type Guide, type GuideText } from './guide';

export interface Wording {
  names: Record<Assistant, string>;
  greeting: string;
  thanks: string;
  elsewhere(name: string): string;
  unsure: string;
  unknown: string;
  unconfirmed: string;
  asOf(day: string): string;
  disclaimer: string;
}

export interface ReplyLink {
  label: string;
  address: string;
}

/** A guide in one language, as it is shown in a chat and in the library. */
export interface Answer {
  text: string;
  links: ReplyLink[];
  caution: string | null;
  /** The "as of" date and the disclaimer. */
  note: string;
  isUrgent: boolean;
}

export interface Reply extends Answer {
  kind: 'answer' | 'elsewhere' | 'unsure' | 'unknown' | 'smallTalk';
  /** The guide that answered, or that another assistant has. */
  guideId: string | null;
  /** The assistant to ask instead. */
  referral: Assistant | null;
  suggestions: string[];
}

export function textOf({ answer, steps }: Omit<GuideText, 'question'>): string {
  const list = steps.map((step, index) => (steps.length > 1 ? `${index + 1}. ${step}` : step));
  return [answer, ...list].join('\n');
}

function longDate(day: Day, language: Language): string {
  return new Date(day).toLocaleDateString(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

export function answerFrom(guide: Guide, language: Language, wording: Wording): Answer {
  const dated = guide.asOf ? `${wording.asOf(longDate(guide.asOf, language))} ` : '';
  return {
    text: textOf(guide[language]),
    links: guide.links.map(({ label, address }) => ({ label: label[language], address })),
    caution: guide.isUnconfirmed ? wording.unconfirmed : null,
    note: dated + wording.disclaimer,
    isUrgent: guide.isUrgent ?? false,
  };
}

/** The pieces in which a text is streamed. Joined, they are the text. */
export function chunksOf(text: string): string[] {
  return text.match(/\s*(\S+\s*){1,12}/g) ?? [];
}

/** The whole answer with its links, for the clipboard and the command line. */
export function plainText({ text, links, caution, note }: Answer): string {
  const listed = links.map(
    ({ label, address }) => `${label}: ${leadsIntoApp(address) ? `orillas:/${address}` : address}`,
  );
  return [text, caution, listed.join('\n'), note].filter(Boolean).join('\n\n');
}
