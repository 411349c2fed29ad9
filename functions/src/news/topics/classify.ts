import { unescape } from 'node:querystring';
import { fold, foldedWords } from '@domain/common/text';
import { TOPICS, type Genre, type Topic } from '@domain/news/story';
import { COUNTRIES, VOCABULARY } from './vocabulary';

interface Clues {
  title: string;
  summary: string;
  url: string | null;
  categories: string[];
}

interface Sign {
  topic: Topic;
  weight: number;
}

// The outlet's own filing outranks words. Categories count less: WordPress mixes tags in with them.
const WEIGHT = { pathSection: 30, categorySection: 10, title: 2, summary: 0.75, tags: 0.5 };
const TELLING = 3;
const LEANING = 1;
const LONGEST_PHRASE = 4;
const SHORTEST_STEM = 4;

const sections = new Map<string, Topic>();
const signs = new Map<string, Sign>();
for (const topic of TOPICS) {
  const terms = (list: keyof (typeof VOCABULARY)[Topic]) => VOCABULARY[topic][list].split(/\s+/);
  for (const name of terms('sections')) sections.set(name, topic);
  for (const term of terms('leaning')) signs.set(term, { topic, weight: LEANING });
  for (const term of terms('telling')) signs.set(term, { topic, weight: TELLING });
}

export function topicOf({ title, summary, url, categories }: Clues): Topic {
  const scores: Record<Topic, number> = { politics: 0, society: 0, economy: 0, culture: 0 };
  const countSections = (names: string[], weight: number) => {
    const topics = new Set(names.flatMap((name) => sections.get(termOf(name)) ?? []));
    for (const topic of topics) scores[topic] += weight;
  };
  const countWords = (text: string, weight: number) => {
    for (const sign of signsIn(text)) scores[sign.topic] += sign.weight * weight;
  };
  countSections(foldersOf(url), WEIGHT.pathSection);
  countSections(categories, WEIGHT.categorySection);
  countWords(title, WEIGHT.title);
  countWords(summary, WEIGHT.summary);
  countWords(categories.join(' '), WEIGHT.tags);
  // Officials appear in every kind of story, so a tie goes to the later, narrower topic.
  const best = TOPICS.reduce((leader, topic) => (scores[topic] >= scores[leader] ? topic : leader));
  if (scores[best] > 0) return best;
  // With no clue at all, a headline about a whole country is usually political.
  return COUNTRIES.test(fold(title)) ? 'politics' : 'society';
}

const OPINION = /^(opinion(es)?|editorial(es)?|columnas?|columnistas?|tribuna|blogs?|op_ed)$/;
const ANALYSIS = /^(analisis|analysis|a_fondo|en_profundidad|explicador(es)?|explainers?)$/;

/** Goes by the outlet's own label: a section, a category, or "Opinión |" beside the headline. */
export function genreOf({ title, url, categories }: Clues): Genre {
  const titleParts = fold(title).split(/[:|()[\]]| [-–—] /);
  const labels = [...foldersOf(url), ...categories, ...titleParts].map(termOf);
  if (labels.some((label) => ANALYSIS.test(label))) return 'analysis';
  return labels.some((label) => OPINION.test(label)) ? 'opinion' : 'report';
}

const termOf = (name: string) => foldedWords(name).join('_');

/** The parts of an address before the story's own slug. */
function foldersOf(url: string | null): string[] {
  const parts = url ? new URL(url).pathname.split('/').filter(Boolean) : [];
  return parts.slice(0, -1).map((part) => unescape(part));
}

function signsIn(text: string): Set<Sign> {
  // "Sin embargo" only means "however".
  const words = foldedWords(text.replace(/sin embargo/gi, ''));
  const found = new Set<Sign>();
  for (let at = 0; at < words.length; at += 1) {
    for (let length = Math.min(LONGEST_PHRASE, words.length - at); length > 0; length -= 1) {
      const term = words.slice(at, at + length).join('_');
      const sign = length > 1 ? signs.get(term) : signOfWord(term);
      if (!sign) continue;
      found.add(sign);
      at += length - 1;
      break;
    }
  }
  return found;
}

function signOfWord(word: string): Sign | undefined {
  const forms = [word, word.replace(/s$/, ''), word.replace(/es$/, '')];
  for (let length = word.length; length >= SHORTEST_STEM; length -= 1) {
    forms.push(`${word.slice(0, length)}*`);
  }
  return forms.map((form) => signs.get(form)).find(Boolean);
}
