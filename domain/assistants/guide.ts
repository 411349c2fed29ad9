import type { Localized } from '../common/language';
import type { Day } from '../common/time';

export const ASSISTANTS = ['migration', 'dignity', 'cooking', 'customs', 'citizenship'] as const;
export type Assistant = (typeof ASSISTANTS)[number];

export interface GuideText {
  question: string;
  /** A statement that stands alone. A bare yes or no would mislead whoever asked the opposite. */
  answer: string;
  steps: string[];
}

export interface Link {
  id: string;
  /** A web address, or a path inside the app. */
  address: string;
  label: Localized;
}

export function leadsIntoApp(address: string): boolean {
  return address.startsWith('/');
}

export interface Guide extends Localized<GuideText> {
  id: string;
  topic: Localized;
  /** Those that give this answer. The first is offered when another one is asked. */
  assistants: readonly [Assistant, ...Assistant[]];
  /**
   * Key phrases apart by commas, each enough to mean this guide. Word order is free, and "a/b c"
   * stands for "a c" and "b c".
   */
  askedAs: string;
  /** The words that a follow-up question leaves unsaid. */
  subject: string;
  links: Link[];
  /** Null where nothing can go out of date, as in a recipe. */
  asOf: Day | null;
  /** Any assistant gives it, and it opens with free legal help. */
  isUrgent?: boolean;
  /** It rests on a weak or second-hand source, and every answer says so. */
  isUnconfirmed?: boolean;
}

interface WrittenGuide
  extends Localized<GuideText>, Pick<Guide, 'id' | 'askedAs' | 'isUrgent' | 'isUnconfirmed'> {
  subject?: string;
  asOf?: Day;
  sources?: string[];
  tools?: string[];
  recipes?: string[];
}

/** Guides as they are written: each takes from its topic what it does not state itself. */
export interface Topic extends Pick<Guide, 'assistants' | 'subject' | 'isUnconfirmed'> {
  title: Localized;
  asOf: Day;
  guides: WrittenGuide[];
}

export function keyPhrases(askedAs: string): string[] {
  return askedAs.split(',').flatMap((phrase) =>
    phrase
      .trim()
      .split(/\s+/)
      .reduce<string[]>(
        (starts, choices) =>
          starts.flatMap((start) => choices.split('/').map((word) => `${start} ${word}`)),
        [''],
      ),
  );
}
