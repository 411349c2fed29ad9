import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '@domain/common/language';
import { formatNumber } from '@domain/common/numbers';
import { convert, parseAmount } from '@domain/rates/calculator';

describe('parseAmount', () => {
  it.each([
    ['1.500', 1500],
    ['1,500', 1500],
    ['1,500.50', 1500.5],
    ['1.500,50', 1500.5],
    ['1500,5', 1500.5],
    ['1 500,5', 1500.5],
    ['1.500.000', 1_500_000],
    ['1.5', 1.5],
    ['0.500', 0.5],
    [',5', 0.5],
    ['20.', 20],
    [' $20 ', 20],
    ['20 usd', 20],
    ['20€', 20],
    ['5 mil', 5000],
    ['0', 0],
  ])('reads "%s" as %d', (typed, amount) => {
    expect(parseAmount(typed)).toBe(amount);
  });

  it.each([
    'veinte',
    '-5',
    '1e5',
    '1.2.3',
    '1,50.5',
    '1..5',
    '1.500.5',
    '5 mil,5',
    '$',
    '2$0',
    'Infinity',
  ])('refuses "%s"', (typed) => {
    expect(parseAmount(typed)).toBeNull();
  });

  it('reads back whatever the app prints, in either language', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 2e9 }),
        fc.constantFrom(...LANGUAGES),
        (cents, language) => {
          expect(parseAmount(formatNumber(cents / 100, language))).toBe(cents / 100);
        },
      ),
      { seed: 8, numRuns: 1000 },
    );
  });
});

describe('convert', () => {
  it('works both ways', () => {
    expect(convert('100', 'foreign', 910)).toEqual({ worth: 91_000 });
    expect(convert('91.000', 'cup', 910)).toEqual({ worth: 100 });
  });

  it('names what is wrong, and lets an empty field be', () => {
    expect(convert('mucho', 'cup', 910)).toEqual({ problem: 'notAmount' });
    expect(convert('1.000.000.001', 'cup', 910)).toEqual({ problem: 'amountTooBig' });
    expect(convert(' ', 'cup', 910)).toEqual({});
  });
});
