import type { Assistant, Guide } from './guide';
import type { GuideIndex, Match } from './guideIndex';

export type Finding =
  | { kind: 'answer' | 'elsewhere'; guide: Guide }
  | { kind: 'unsure'; nearest: Guide[] }
  | { kind: 'unknown' };

/** What goes without saying in each assistant: "¿cuánto cuesta?" has one meaning in most. */
const UNSAID: Record<Assistant, string> = {
  migration: '',
  dignity: 'dignidad',
  cooking: '',
  customs: 'aduana llevar',
  citizenship: 'ciudadanía',
};

export const MOST_SUGGESTIONS = 3;

/** The more of a key phrase was typed, the more of the question may be about other things. */
function isSure({ guide, completeness, evidence, explained, leansOnContext, gap }: Match): boolean {
  if (gap > 0 && evidence < gap + 1 && !guide.isUrgent) return false;
  if (completeness < 1) {
    return completeness >= 0.6 && evidence >= 1 && explained >= (evidence >= 2 ? 0.65 : 0.8);
  }
  if (guide.isUrgent) return !leansOnContext || explained > 0.5;
  if (evidence >= 2) return explained >= 0.3;
  if (evidence >= 1.5) return explained >= 0.35;
  return explained > (evidence >= 1 ? 0.5 : 0.75);
}

function isNear({ completeness, evidence, explained, gap }: Match): boolean {
  if (gap > 0 || evidence < 1) return false;
  return completeness === 1 || (completeness >= 0.5 && explained > 0.5);
}

/** Decides which guide answers a question, if any does. `previous` gave the last answer. */
export function findGuide(
  index: GuideIndex,
  assistant: Assistant,
  question: string,
  previous?: Guide,
): Finding {
  const isOwn = ({ guide }: Match) => guide.isUrgent || guide.assistants.includes(assistant);

  function bestWith(context: string) {
    const matches = index.rank(question, context);
    const sure = matches.filter(isSure);
    const own = sure.find(isOwn);
    // Another assistant's guide has to fit plainly, and better than this one's own.
    const plainest = sure.find(
      ({ completeness, explained }) => completeness === 1 && explained > 0.5,
    );
    const best = plainest && plainest.score > (own?.score ?? 0) + 0.75 ? plainest : own;
    return { best, matches };
  }

  const { best: alone, matches } = bestWith(UNSAID[assistant]);
  const followed = previous && bestWith(`${UNSAID[assistant]} ${previous.subject}`).best;
  const keepsSubject =
    followed &&
    (!alone || (followed.evidence >= alone.evidence && followed.explained >= alone.explained));
  const chosen = keepsSubject ? followed : alone;
  if (chosen) return { kind: isOwn(chosen) ? 'answer' : 'elsewhere', guide: chosen.guide };

  const nearest = matches.filter(isOwn).filter(isNear).slice(0, MOST_SUGGESTIONS);
  if (nearest.length === 0) return { kind: 'unknown' };
  return { kind: 'unsure', nearest: nearest.map(({ guide }) => guide) };
}
