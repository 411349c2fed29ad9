import type { Language, Localized } from '../common/language';
import { foldedWords } from '../common/text';
import { findGuide, MOST_SUGGESTIONS, type Finding } from './finding';
import type { Assistant, Guide } from './guide';
import { createGuideIndex } from './guideIndex';
import { answerFrom, type Reply, type Wording } from './reply';
import { followUps } from './suggestions';
import { languageOf, type Lexicon } from './terms';
import type { CookingPlace } from './thread';

export interface Library {
  guides: readonly Guide[];
  lexicon: Lexicon;
  gaps: string;
  wording: Localized<Wording>;
  /** The ids of the guides that each assistant offers first. */
  starters: Record<Assistant, string[]>;
  /** The id of the guide whose links help when an assistant has no answer. */
  lastResorts: Record<Assistant, string>;
  /** Answers about a step and those beside it, each carrying the id of the recipe's guide. */
  stepGuides(place: CookingPlace): Guide[];
  /** Answers on doing without an ingredient: `subject` says that it lacks, and `askedAs` names it. */
  missingGuides(place: CookingPlace): Guide[];
}

export interface Question {
  assistant: Assistant;
  text: string;
  language: Language;
  previousGuideId?: string | null;
  cooking?: CookingPlace | null;
}

const THANKS = /\b(gracias|thanks|thank you)\b/;
const GREETING = /\b(hola|buenas|buenos dias|saludos|que bola|ayuda|hello|hi|hey|help)\b/;
const PLEASANTRIES = /\b(buen[oa]s (dias|tardes|noches)|good (morning|afternoon|evening))\b/;
const LACKING =
  /\b(no (tengo|tenemos|hay|consigo|encuentro)|(?<!cuanto )(me|nos) faltan?|se (me )?acab\w+|sustitu\w+|en (vez|lugar) de|sin|have no|don ?t have|out of|instead of|without|missing)\b/;

const plain = (text: string) => foldedWords(text).join(' ');

/** Indexes a library once, and gives the function that answers from it. */
export function createResponder(library: Library) {
  const { guides, lexicon, gaps, starters, lastResorts } = library;
  const index = createGuideIndex(guides, lexicon, gaps);
  const byId = new Map(guides.map((guide) => [guide.id, guide]));
  const byQuestion = new Map(
    guides.flatMap((guide) => [guide.es, guide.en].map(({ question }) => [plain(question), guide])),
  );

  /** The guide to a step, for a question that names nothing beyond it. */
  function aboutStep(text: string, steps: Guide[]): Guide | undefined {
    const typed = index.termsOf(text);
    return steps.find(({ askedAs, es, en }) => {
      const own = index.termsOf(`${es.question}, ${en.question}, ${askedAs}`);
      return typed.every((term) => own.includes(term));
    });
  }

  /** The guide for a question that only says which of the recipe's ingredients is lacking. */
  function aboutMissing({ assistant, text, cooking }: Question): Guide | undefined {
    if (!cooking || !LACKING.test(plain(text))) return undefined;
    const food = plain(text).replace(LACKING, '');
    const mentions = (words: string, wanted: string) =>
      index.termsOf(words).some((term) => index.termsOf(wanted).includes(term));
    const named = library.missingGuides(cooking).filter(({ askedAs }) => mentions(food, askedAs));
    const fallback = aboutStep(food, named);
    if (!fallback) return undefined;
    // A guide that was written about doing without it says more.
    const found = findGuide(index, assistant, `${fallback.subject} ${food}`);
    const isCovered = found.kind === 'answer' && mentions(found.guide.askedAs, fallback.subject);
    return isCovered ? found.guide : fallback;
  }

  function find(question: Question, steps: Guide[]): Finding {
    const { assistant, text, previousGuideId } = question;
    const exact = aboutMissing(question) ?? aboutStep(text, steps) ?? byQuestion.get(plain(text));
    if (exact?.assistants.includes(assistant)) return { kind: 'answer', guide: exact };
    return findGuide(index, assistant, text, steps[0] ?? byId.get(previousGuideId ?? ''));
  }

  function smallTalkIn(text: string): 'thanks' | 'greeting' | null {
    const words = plain(text);
    if (index.termsOf(words.replace(PLEASANTRIES, '')).length > 0) return null;
    if (THANKS.test(words)) return 'thanks';
    return GREETING.test(words) ? 'greeting' : null;
  }

  return (question: Question): Reply => {
    const { assistant, text, cooking } = question;
    const language = languageOf(text, lexicon, question.language);
    const wording = library.wording[language];
    const questionsOf = (offered: Guide[]) =>
      offered.slice(0, MOST_SUGGESTIONS).map((guide) => guide[language].question);
    const bare = {
      guideId: null,
      referral: null,
      links: [],
      caution: null,
      note: wording.disclaimer,
      isUrgent: false,
      suggestions: questionsOf(starters[assistant].flatMap((id) => byId.get(id) ?? [])),
    };

    const smallTalk = smallTalkIn(text);
    if (smallTalk) return { ...bare, kind: 'smallTalk', text: wording[smallTalk] };

    const steps = cooking ? library.stepGuides(cooking) : [];
    const finding = find(question, steps);
    const { kind } = finding;
    switch (kind) {
      case 'answer': {
        const { guide } = finding;
        const next = steps.includes(guide)
          ? steps.filter((other) => other !== guide)
          : followUps(guide, guides);
        const answer = answerFrom(guide, language, wording);
        return { ...bare, ...answer, kind, guideId: guide.id, suggestions: questionsOf(next) };
      }
      case 'elsewhere': {
        const { id: guideId, assistants } = finding.guide;
        const [referral] = assistants;
        const text = wording.elsewhere(wording.names[referral]);
        return { ...bare, kind, text, guideId, referral, suggestions: [] };
      }
      case 'unsure':
        return { ...bare, kind, text: wording.unsure, suggestions: questionsOf(finding.nearest) };
      case 'unknown': {
        const resort = byId.get(lastResorts[assistant]);
        const links = resort ? answerFrom(resort, language, wording).links.slice(0, 1) : [];
        return { ...bare, kind, text: wording.unknown, links };
      }
    }
  };
}

export type Responder = ReturnType<typeof createResponder>;
