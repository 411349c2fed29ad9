import fc from 'fast-check';
import { expect, test } from 'vitest';
import { html } from '@domain/common/html';
import { formatNumber, parseCount } from '@domain/common/numbers';
import { excerpt } from '@domain/common/text';
import { dayIn, shiftDay, startOfDayIn } from '@domain/common/time';
import { en } from '@/locales/en';
import { es } from '@/locales/es';

const seeded = { seed: 2027 };

test('a count reads back as it is shown, in either language', () => {
  const property = fc.property(
    fc.nat(),
    fc.constantFrom('es', 'en'),
    (count, language) => parseCount(formatNumber(count, language)) === count,
  );
  fc.assert(property, seeded);
  expect(formatNumber(7412, 'es')).toBe('7.412');
});

test('a day starts at its first instant, through every clock change', () => {
  for (const zone of ['America/Havana', 'Europe/Madrid', 'America/Santiago']) {
    for (let day = '2027-01-01'; day < '2028-01-01'; day = shiftDay(day, 1)) {
      const start = startOfDayIn(zone, day);
      expect([dayIn(zone, start - 1), dayIn(zone, start)]).toEqual([shiftDay(day, -1), day]);
    }
  }
});

test('inserted text stays text, and an excerpt keeps to its length', () => {
  fc.assert(
    fc.property(fc.string(), (text) => !/[<>"']/.test(html`${text}`.markup)),
    seeded,
  );
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', size: 'medium' }),
      (text) => excerpt(text, 20).length <= 20,
    ),
    seeded,
  );
});

const sentences = (catalogue, path = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : sentences(value, `${path}${key}.`),
  );

test('both catalogues have the same keys, with the same blanks to fill', () => {
  const blanks = (catalogue) =>
    Object.fromEntries(
      sentences(catalogue).map(([key, text]) => [
        key,
        [...new Set(text.match(/(?<={{)\w+/g))].sort(),
      ]),
    );
  expect(blanks(en)).toEqual(blanks(es));
});

test('no two areas word the same reason', () => {
  const reasons = Object.values(es).flatMap((area) => Object.keys(area.problems ?? {}));
  expect(reasons.filter((reason, index) => reasons.indexOf(reason) !== index)).toEqual([]);
});
