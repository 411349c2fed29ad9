import { foldedWords } from './text';

const SHORTEST_TERM = 3;
const LONGEST_TERM = 12;
const MOST_TERMS = 12;
const FILLER = new Set(
  'and con del desde entre for las los mas para por que sin sobre sus the una uno'.split(' '),
);

/** The telling words of a text, longest first, as they are looked up in `indexTerms`. */
export function searchTerms(text: string): string[] {
  return tellingWords(text)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_TERMS);
}

/** Every prefix of every telling word: Firestore can only match whole array items. */
export function indexTerms(text: string): string[] {
  const prefixes = tellingWords(text).flatMap((word) =>
    Array.from({ length: word.length - SHORTEST_TERM + 1 }, (_, extra) =>
      word.slice(0, SHORTEST_TERM + extra),
    ),
  );
  return [...new Set(prefixes)];
}

function tellingWords(text: string): string[] {
  const words = foldedWords(text).filter(
    (word) => word.length >= SHORTEST_TERM && !FILLER.has(word),
  );
  return [...new Set(words.map((word) => word.slice(0, LONGEST_TERM)))];
}
