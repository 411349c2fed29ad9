import { tzOffset } from '@date-fns/tz';
import { en, es } from 'chrono-node';
import { fold } from '@domain/common/text';
import { HAVANA, MINUTE } from '@domain/common/time';

const DATE_MAX = 80;
// It goes first because "mar" is Tuesday in Spanish, and every parser takes it for March.
const WEEKDAY = /^\p{L}+\.?,\s*|^\p{L}+\.?\s+(?=\d{1,2}\s+(?:de\s+)?\p{L}{3})/u;
const ZONE = String.raw`(?:Z|UTC?|GMT|[ECMP][SD]T|(?:GMT)?[+-]\d\d:?\d\d)`;
const STANDARD = new RegExp(
  String.raw`^(?:\d{4}-\d\d-\d\d[T ]|\d{1,2} (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec) \d{2,4} )[\d:.]+ ?${ZONE}$`,
  'i',
);

/**
 * A feed's date as an instant, or null if it names no whole day. A time with no zone is Havana's,
 * and 05/01 is 5 January unless the feed is in English.
 */
export function parseFeedDate(written: string | undefined, language = 'es'): number | null {
  const text = (written ?? '').slice(0, DATE_MAX).replace(/\s+/g, ' ').replace(WEEKDAY, '');
  const instant = STANDARD.test(text) ? Date.parse(text) : parseInWords(text, language);
  // Content systems write the epoch for a date that was never set.
  return instant > 0 ? instant : null;
}

function parseInWords(text: string, language: string): number {
  const tidy = fold(text)
    .replace(/\b([ap])\. ?m\./g, '$1m')
    .replace(/(?<=[a-z])\./g, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/^([a-z]+) (\d\d?),/, '$2 $1')
    .toUpperCase();
  const parsers = /^en/i.test(language) ? [en, es] : [es, en];
  const [fullest] = parsers
    .flatMap((parser) => parser.strict.parse(tidy, { timezone: 0 }))
    .filter(({ start }) => start.isCertain('day') && start.isCertain('year'))
    .sort((a, b) => b.text.length - a.text.length);
  if (!fullest) return NaN;
  const date = fullest.date();
  const offset = fullest.start.isCertain('timezoneOffset') ? 0 : tzOffset(HAVANA, date);
  return date.getTime() - offset * MINUTE;
}
