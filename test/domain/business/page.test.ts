import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WEEKDAYS } from '@domain/business/hours';
import { PAGE_DESCRIPTION_MAX, PAGE_NAME_MAX, pageForm } from '@domain/business/page';
import { businessPageHtml } from '@domain/business/pageTemplate';

const ADDRESS = 'https://example.org/negocio/cafe-dona-nica';
const cafe = pageForm.parse({
  name: 'Café de Ñica',
  slug: 'cafe-dona-nica',
  description: 'Café colado y pan con lechón.',
  logoId: null,
  phone: '5 123 4567',
  hasWhatsApp: true,
  hours: [{ days: [0, 1, 2, 3, 4], opens: 480, closes: 1020 }],
  theme: 'sea',
  language: 'es',
});
const render = (...given: Parameters<typeof businessPageHtml>) => businessPageHtml(...given).markup;
const tagsOf = (markup: string) => markup.match(/<\/?[a-z!]\w*|"/gi);

test('has call and WhatsApp buttons, hours and link-preview tags, and no script', () => {
  const markup = render(cafe, ADDRESS, 'https://example.org/logo');
  for (const piece of [
    'href="tel:+5351234567"',
    'href="https://wa.me/5351234567"',
    'Lunes a viernes',
    'Cerrado',
    'property="og:title" content="Café de Ñica"',
    'property="og:image" content="https://example.org/logo"',
    `property="og:url" content="${ADDRESS}"`,
  ]) {
    expect(markup).toContain(piece);
  }
  expect(markup).not.toMatch(/<script|\son\w+=|\sstyle=/i);
});

test('leaves out what the owner left out, and draws initials for a logo', () => {
  const bare = render({ ...cafe, hasWhatsApp: false, hours: [] }, ADDRESS, null);
  expect(bare).not.toMatch(/wa\.me|Horario|og:image|<img/);
  expect(bare).toContain('>CÑ<');
  expect(render({ ...cafe, phone: null }, ADDRESS, null)).not.toMatch(/tel:|wa\.me/);
});

test('speaks the language that the owner chose', () => {
  const markup = render({ ...cafe, language: 'en' }, ADDRESS, null);
  expect(markup).toMatch(/lang="en"[^]*Call[^]*Monday to Friday/);
});

test('the owner’s text never becomes markup', () => {
  const hostile = fc.string({ unit: fc.constantFrom('<script>', '</title>', '"', "'", '<', 'a ') });
  const expected = tagsOf(render(cafe, ADDRESS, null));
  fc.assert(
    fc.property(hostile, hostile, (name, description) => {
      expect(tagsOf(render({ ...cafe, name, description }, ADDRESS, null))).toEqual(expected);
    }),
    { seed: 4 },
  );
});

test('the heaviest page that can be saved is under 15 kB', () => {
  const heaviest = pageForm.parse({
    ...cafe,
    name: '"'.repeat(PAGE_NAME_MAX),
    description: '"'.repeat(PAGE_DESCRIPTION_MAX),
    hours: [0, 1, 2, 3, 4, 5].map((index) => ({
      days: WEEKDAYS.filter((day) => day !== index),
      opens: 600 + index * 30,
      closes: 630 + index * 30,
    })),
  });
  expect(Buffer.byteLength(render(heaviest, ADDRESS, ADDRESS))).toBeLessThan(15_000);
});
