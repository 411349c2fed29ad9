import type { Language, Localized } from '../common/language';
import { searchTerms } from '../common/search';
import { matchesSearch } from '../common/text';
import type { Guide } from './guide';

/** The guides that hold every telling word of a search, those that ask it first. */
export function searchGuides(guides: readonly Guide[], typed: string, language: Language): Guide[] {
  const search = searchTerms(typed).join(' ') || typed;
  const asking = guides.filter((guide) => matchesSearch(guide[language].question, search));
  const holding = guides.filter(({ askedAs, [language]: { question, answer, steps } }) =>
    matchesSearch(`${askedAs} ${question} ${answer} ${steps}`, search),
  );
  return [...new Set([...asking, ...holding])];
}

export function byTopic(guides: readonly Guide[]): [topic: Localized, guides: Guide[]][] {
  const topics = new Set(guides.map(({ topic }) => topic));
  return [...topics].map((topic) => [topic, guides.filter((guide) => guide.topic === topic)]);
}
