import { searchTerms } from '../common/search';
import { fold } from '../common/text';
import type { NewsItem } from './story';

export const SEARCH_MAX = 120;
export const SEARCH_RESULTS = 30;

export function searchableText(story: Pick<NewsItem, 'title' | 'summary' | 'sourceName'>): string {
  return `${story.title} ${story.summary} ${story.sourceName}`;
}

/** Terms match the starts of words, so without its plural "apagones" finds "apagón" too. */
export function storyTerms(search: string): string[] {
  return searchTerms(fold(search).replace(/\b([a-z]{4,}?)e?s\b/g, '$1'));
}
