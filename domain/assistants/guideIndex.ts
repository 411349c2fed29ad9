import MiniSearch from 'minisearch';
import { sum } from '../common/numbers';
import { keyPhrases, type Assistant, type Guide } from './guide';
import { createTermReader, type Lexicon } from './terms';

export interface Match {
  guide: Guide;
  score: number;
  /** The share of the guide's best key phrase that the question says or implies. */
  completeness: number;
  /** The weight of that phrase's words that were really typed. */
  evidence: number;
  /** Whether the phrase needed words that were only implied. */
  leansOnContext: boolean;
  /** The share of the question that the guide speaks of. */
  explained: number;
  /** The weight of the longest known gap that the question names and the guide does not. */
  gap: number;
}

const CANDIDATES = 80;
const STRONG = 1.5;
const WEAK = 0.5;
const IMPLIED = 0.5;
const MENTIONED = 0.5;
const FAMILIAR = 0.5;
const SUPPORT = 0.45;
const RELEVANCE = 0.2;
const URGENCY = 1.25;

const keysOf = ({ es, en, askedAs }: Guide) => [es.question, en.question, ...keyPhrases(askedAs)];
const bodyOf = ({ es, en }: Guide) => [es.answer, ...es.steps, en.answer, ...en.steps].join(' ');

/** MiniSearch finds the candidates. They are then ranked by how fully a key phrase was asked. */
export function createGuideIndex(guides: readonly Guide[], lexicon: Lexicon, gaps: string) {
  const termsOf = createTermReader(
    lexicon,
    `${gaps} ${guides.flatMap(keysOf)}`,
    guides.map(bodyOf).join(' '),
  );
  const listed = (list: string) => new Set(list.split(',').flatMap(termsOf));
  const strong = listed(lexicon.strong);
  const weak = listed(lexicon.weak);
  const background = listed(lexicon.background);
  const tellingTerms = (text: string) => termsOf(text).filter((term) => !background.has(term));
  const isWeak = (term: string) => weak.has(term) || /^=?\d$/.test(term);
  const weightOf = (term: string) => (strong.has(term) ? STRONG : isWeak(term) ? WEAK : 1);
  const weigh = (terms: string[]) => sum(terms.map(weightOf));

  const entries = guides.map((guide, id) => {
    const phrases = keysOf(guide)
      .map(tellingTerms)
      .filter((phrase) => phrase.length > 0);
    const keys = [...new Set(phrases.flat())].join(' ');
    return { id, guide, phrases, keys, body: tellingTerms(bodyOf(guide)).join(' ') };
  });
  const search = new MiniSearch({
    fields: ['keys', 'body'],
    tokenize: (terms) => terms.split(' '),
    searchOptions: { boost: { keys: 3 } },
  });
  search.addAll(entries);
  const vocabularies = new Map<Assistant, Set<string>>();
  for (const { guide, keys, body } of entries) {
    const vocabulary = vocabularies.get(guide.assistants[0]) ?? new Set();
    for (const term of `${keys} ${body}`.split(' ')) vocabulary.add(term);
    vocabularies.set(guide.assistants[0], vocabulary);
  }
  const gapPhrases = keyPhrases(gaps).map(termsOf);

  function fit(phrase: string[], typed: string[], implied: string[]) {
    const evidence = weigh(phrase.filter((term) => typed.includes(term)));
    const assumed = weigh(phrase.filter((term) => !typed.includes(term) && implied.includes(term)));
    const completeness = (evidence + assumed) / weigh(phrase);
    const score = evidence && (evidence + IMPLIED * assumed) * completeness ** 3;
    return { score, completeness, evidence, leansOnContext: assumed > 0 };
  }

  /** The guides that share words with a question, best first. */
  function rank(question: string, context = ''): Match[] {
    const typed = tellingTerms(question);
    const implied = tellingTerms(context);
    const said = [...termsOf(question), ...implied];
    const namedGaps = gapPhrases.filter((phrase) => phrase.every((term) => said.includes(term)));
    const hits = search.search(typed.join(' ')).slice(0, CANDIDATES);
    const topRelevance = hits[0]?.score ?? 1;
    const matches = hits.flatMap(({ id, score: relevance, match: fieldsByTerm }) => {
      const entry = entries[id as number];
      const [best] = (entry?.phrases ?? [])
        .map((phrase) => fit(phrase, typed, implied))
        .sort((a, b) => b.score - a.score);
      if (!entry || !best) return [];
      const found = Object.keys(fieldsByTerm);
      const keyed = weigh(found.filter((term) => fieldsByTerm[term]?.includes('keys')));
      const support = keyed + MENTIONED * (weigh(found) - keyed);
      // A figure in a question is the asker's own, so no guide is expected to hold it.
      const left = typed.filter((term) => !found.includes(term) && !/^=?\d+$/.test(term));
      const vocabulary = vocabularies.get(entry.guide.assistants[0]);
      const foreign = weigh(left) - FAMILIAR * weigh(left.filter((term) => vocabulary?.has(term)));
      const fitness = entry.guide.isUrgent ? URGENCY * best.score : best.score;
      const score = fitness + SUPPORT * support + (RELEVANCE * relevance) / topRelevance;
      const keys = entry.phrases.flat();
      const unmet = namedGaps.filter((phrase) => !phrase.every((term) => keys.includes(term)));
      const gap = Math.max(0, ...unmet.map(weigh));
      return { ...best, guide: entry.guide, score, gap, explained: support / (support + foreign) };
    });
    return matches.sort((a, b) => b.score - a.score);
  }

  return { rank, termsOf: tellingTerms };
}

export type GuideIndex = ReturnType<typeof createGuideIndex>;
