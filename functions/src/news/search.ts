import { SEARCH_RESULTS, storyTerms } from '@domain/news/search';
import type { StoredStory, Story } from '@domain/news/story';
import { db } from '../platform/firebase';
import { sizeOf } from '../platform/paging';
import { stories, storyIndex } from './collections';

const MOST_SCANNED = 300;
const MOST_TERMS_COUNTED = 4;

const newestWith = (term: string) =>
  storyIndex.where('terms', 'array-contains', term).orderBy('position', 'desc');

/** The newest stories that have every word of the search. */
export async function findStories(search: string): Promise<Story[]> {
  const terms = storyTerms(search);
  const rarest = terms.length > 1 ? await rarestOf(terms) : terms[0];
  if (!rarest) return [];
  const candidates = await newestWith(rarest)
    .limit(terms.length > 1 ? MOST_SCANNED : SEARCH_RESULTS)
    .get();
  const matches = candidates.docs
    .filter((entry) => {
      const indexed = new Set(entry.data().terms);
      return terms.every((term) => indexed.has(term));
    })
    .slice(0, SEARCH_RESULTS);
  if (matches.length === 0) return [];
  const found = await db.getAll(...matches.map(({ id }) => stories.doc(id)));
  return found
    .filter(({ exists }) => exists)
    .map((story) => ({ ...(story.data() as StoredStory), id: story.id }));
}

/** Firestore matches one term a query, and the rarest reaches furthest back. */
async function rarestOf(terms: string[]): Promise<string | undefined> {
  const counts = await Promise.all(
    terms.slice(0, MOST_TERMS_COUNTED).map((term) => sizeOf(newestWith(term).limit(MOST_SCANNED))),
  );
  return terms[counts.indexOf(Math.min(...counts))];
}
