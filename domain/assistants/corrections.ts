import * as z from 'zod';
import { refuseInput } from '../api/problem';
import { day, line, paragraphs, webAddress } from '../common/schemas';
import { DAY, type Day } from '../common/time';
import type { Guide, Link } from './guide';

// These keep the corrections to every guide within the size of one document.
export const GUIDE_LIMITS = { question: 140, answer: 700, steps: 1000 };

const guideText = z.object({
  question: line(10, GUIDE_LIMITS.question),
  answer: paragraphs(20, GUIDE_LIMITS.answer),
  /** One step a line. Numbers typed before them are dropped, since the answer adds its own. */
  steps: paragraphs(0, GUIDE_LIMITS.steps).transform((text) =>
    text
      .split('\n')
      .map((step) => step.replace(/^(\d{1,2}[.)]|[-•*])\s+/, ''))
      .filter(Boolean),
  ),
});

export const guideCorrection = z.object({
  es: guideText,
  en: guideText,
  asOf: day,
  isUnconfirmed: z.boolean(),
});

export const sourceAddress = webAddress.superRefine((address, context) => {
  if (!address.startsWith('https://')) refuseInput(context, 'sourceNotSecure');
});

/** assistantLibrary/corrections: what staff changed since the guides were bundled. */
export interface Corrections {
  guides: Record<string, z.output<typeof guideCorrection>>;
  /** New addresses, by link id. */
  links: Record<string, string>;
}

export const NO_CORRECTIONS: Corrections = { guides: {}, links: {} };

export function correctedLink(link: Link, { links }: Corrections): Link {
  return { ...link, address: links[link.id] ?? link.address };
}

/** A release that dates a guide later than its correction takes over from it. */
function isSuperseded(asOf: Day, bundled: Guide): boolean {
  return asOf < (bundled.asOf ?? '');
}

/** Why a correction cannot carry this date, or null if it can. */
export function dateRefusal(asOf: Day, bundled: Guide, now: number) {
  if (isSuperseded(asOf, bundled)) return 'guideDateBehind';
  // It may already be tomorrow where the moderator lives.
  return asOf !== bundled.asOf && Date.parse(asOf) > now + DAY ? 'guideDateAhead' : null;
}

export function correctedGuide(guide: Guide, corrections: Corrections): Guide {
  const correction = corrections.guides[guide.id];
  return {
    ...guide,
    ...(correction && !isSuperseded(correction.asOf, guide) && correction),
    links: guide.links.map((link) => correctedLink(link, corrections)),
  };
}
