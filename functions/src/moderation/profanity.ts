import { RUDE_ENGLISH, RUDE_SPANISH, RUDE_WHEN_DOUBLED } from '@content/moderation/rudeWords';
import { cleanLine } from '@domain/common/text';
import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  remapCharactersTransformer,
  resolveConfusablesTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { disguisesIn } from './disguises';

// The matcher's words are ASCII. Standing in for ñ keeps "coño" apart from "cono".
const ENYE = '_';
// Not the library's table, which reads the "!" after a word as one more letter.
const LOOK_ALIKE = { a: '@4', e: '3', i: '1', o: '0', s: '$5', t: '7' };
const SOUND_ALIKE = { c: 'kq', s: 'z', i: 'y' };

function matcherOf(terms: string[], sounds: Record<string, string>, longestRun: number) {
  const patterns = terms.map((term) =>
    term
      .replaceAll('ñ', ENYE)
      .replace(/([a-z])\1/g, (_, letter: string) => letter.repeat(longestRun)),
  );
  return new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(patterns.map(parseRawPattern)),
    blacklistMatcherTransformers: [
      remapCharactersTransformer({ ' ': `${ENYE}|`, [ENYE]: 'ñÑ' }),
      resolveConfusablesTransformer(),
      toAsciiLowerCaseTransformer(),
      remapCharactersTransformer(LOOK_ALIKE),
      remapCharactersTransformer(sounds),
      collapseDuplicatesTransformer({ defaultThreshold: longestRun, customThresholds: new Map() }),
    ],
  });
}

const matchers = [
  matcherOf(RUDE_SPANISH, SOUND_ALIKE, 1),
  matcherOf(RUDE_ENGLISH, {}, 1),
  matcherOf(RUDE_WHEN_DOUBLED, {}, 2),
];

function firstRudeWord(text: string): string | undefined {
  const [match] = matchers.flatMap((matcher) => matcher.getAllMatches(text, true));
  if (!match) return undefined;
  const start = text.lastIndexOf(' ', match.startIndex) + 1;
  const end = `${text} `.indexOf(' ', match.endIndex);
  return text.slice(start, end).replace(/^[¡¿("«“*_]+|[.,;:!?)"»”*_]{1,20}$/g, '');
}

/** The first obscenity or slur in a text, as it was typed, or null. */
export function findProfanity(typed: string): string | null {
  const text = cleanLine(typed.normalize('NFKC'))
    // An address is full of letters and digits that nobody chose.
    .replace(/(https?:\/\/[^\s/]+)\S*/gi, '$1')
    .replace(/[^ñÑ]+/g, (letters) => letters.normalize('NFD').replace(/[\p{M}\p{Cf}]/gu, ''));
  const plain = firstRudeWord(text);
  if (plain) return plain;
  return (
    disguisesIn(text).find(({ readings }) => firstRudeWord(readings.join(', ')))?.typed ?? null
  );
}
