import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR } from '@domain/common/time';
import {
  isStale,
  latestRate,
  newestRates,
  packSeries,
  percentChange,
  rateHistory,
  trendOf,
  type InformalRates,
} from '@domain/rates/rates';

const asOf = Date.parse('2027-01-07T15:00:00Z');
const withDollar = (...values: (number | undefined)[]): InformalRates => ({
  lastDay: '2027-01-07',
  asOf,
  series: { USD: packSeries(values), EUR: '', MLC: '' },
  isSample: false,
});

describe('percentChange', () => {
  it.each([
    [905, 910, 0.55],
    [795.26, 782.35, -1.62],
    [910, 910, 0],
    [400, 400.02, 0.01],
    [400, 399.98, -0.01],
    [1000, 1010.05, 1.01],
    [1000, 999.99, 0],
  ])('from %d to %d is %d', (yesterday, today, change) => {
    expect(percentChange(yesterday, today)).toBe(change);
  });

  it('agrees with exact arithmetic in centavos', () => {
    const centavos = fc.bigInt({ min: 100n, max: 200_000n });
    fc.assert(
      fc.property(centavos, centavos, (yesterday, today) => {
        const distance = today > yesterday ? today - yesterday : yesterday - today;
        const exact = (distance * 20_000n + yesterday) / (2n * yesterday);
        const change = percentChange(Number(yesterday) / 100, Number(today) / 100);
        expect(Math.abs(change)).toBe(Number(exact) / 100);
      }),
      { seed: 8, numRuns: 2000 },
    );
  });
});

describe('latestRate', () => {
  it('compares the newest day with the one before', () => {
    expect(latestRate(withDollar(900, 905, 910), 'USD')).toEqual({
      day: '2027-01-07',
      cup: 910,
      change: 0.55,
    });
  });

  it('shows no change when yesterday is missing', () => {
    expect(latestRate(withDollar(900, undefined, 910), 'USD')?.change).toBeNull();
  });

  it('keeps the last figure, dated and with no change, when today lacks the currency', () => {
    expect(latestRate(withDollar(900, 905, undefined), 'USD')).toEqual({
      day: '2027-01-06',
      cup: 905,
      change: null,
    });
  });

  it('has nothing for a currency that was never quoted', () => {
    expect(latestRate(withDollar(900), 'MLC')).toBeNull();
  });
});

it('leaves an older figure out of the newest day’s rates', () => {
  expect(newestRates(withDollar(905, 910))).toMatchObject([{ currency: 'USD' }]);
  expect(newestRates(withDollar(905, undefined))).toEqual([]);
});

describe('a range', () => {
  it('counts calendar days and fills no gap', () => {
    const history = rateHistory(withDollar(1, 2, 3, undefined, 8, undefined, 6, 4), 'USD', 7);
    expect(history.map(({ day, cup }) => `${day.slice(-2)}:${cup}`)).toEqual([
      '01:2',
      '02:3',
      '04:8',
      '06:6',
      '07:4',
    ]);
    expect(trendOf(history)).toEqual({ low: 2, high: 8, change: 100 });
  });

  it('has no trend with a single day', () => {
    expect(trendOf(rateHistory(withDollar(910), 'USD', 30))).toBeNull();
  });
});

it('calls figures stale after three hours', () => {
  expect(isStale(withDollar(910), asOf + 3 * HOUR)).toBe(false);
  expect(isStale(withDollar(910), asOf + 3 * HOUR + 1)).toBe(true);
});
