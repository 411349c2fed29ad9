import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '@domain/common/time';
import { daysDue, publishedRates, withReading, type Ledger } from '@domain/rates/ledger';

const noon = Date.parse('2027-01-07T12:00:00-05:00');
const readAll = (now: number, from: Ledger = {}) =>
  daysDue(from, now).reduce((ledger, day) => withReading(ledger, day, { USD: 900 }, now), from);

describe('daysDue', () => {
  it('starts with today and goes back 90 days', () => {
    const due = daysDue({}, noon);
    expect([due.length, due[0], due.at(-1)]).toEqual([90, '2027-01-07', '2026-10-10']);
  });

  it('asks for today again after a quarter of an hour, and for nothing sooner', () => {
    expect(daysDue(readAll(noon), noon + 14 * MINUTE)).toEqual([]);
    expect(daysDue(readAll(noon), noon + 15 * MINUTE)).toEqual(['2027-01-07']);
  });

  it.each([
    ['a winter night', '2027-01-08T05:00:00Z', '2027-01-07', '2027-01-08'],
    ['the spring change, which skips midnight', '2027-03-14T05:00:00Z', '2027-03-13', '2027-03-14'],
    ['the end of the 23-hour day', '2027-03-15T04:00:00Z', '2027-03-14', '2027-03-15'],
    [
      'the autumn change, which repeats midnight',
      '2027-11-07T04:00:00Z',
      '2027-11-06',
      '2027-11-07',
    ],
    ['the end of the 25-hour day', '2027-11-08T05:00:00Z', '2027-11-07', '2027-11-08'],
  ])('settles yesterday when the day turns in Havana: %s', (_, turn, yesterday, today) => {
    const midnight = Date.parse(turn);
    const ledger = readAll(midnight - MINUTE);
    expect(daysDue(ledger, midnight - 1)).toEqual([]);
    expect(daysDue(ledger, midnight)).toEqual([today, yesterday]);
  });

  it('asks about an empty day again a day later', () => {
    const ledger = readAll(noon, withReading({}, '2027-01-02', {}, noon));
    expect(daysDue(ledger, noon + DAY - 1)).not.toContain('2027-01-02');
    expect(daysDue(ledger, noon + DAY)).toContain('2027-01-02');
  });
});

describe('the ledger', () => {
  it('never holds more than 90 days', () => {
    expect(Object.keys(readAll(noon + 5 * DAY, readAll(noon)))).toHaveLength(90);
  });

  it('keeps a figure that a later reply leaves out', () => {
    const morning = withReading({}, '2027-01-07', { USD: 900, MLC: 780 }, noon);
    const later = withReading(morning, '2027-01-07', { USD: 905 }, noon + MINUTE);
    expect(later['2027-01-07']?.quote).toEqual({ USD: 905, MLC: 780 });
  });

  it('publishes nothing until it has a figure', () => {
    expect(publishedRates(withReading({}, '2027-01-07', {}, noon), false)).toBeNull();
  });

  it('does not pass an old day off as fresh', () => {
    const ledger = withReading(
      withReading({}, '2027-01-07', {}, noon),
      '2027-01-05',
      { USD: 900 },
      noon,
    );
    expect(publishedRates(ledger, false)).toMatchObject({
      lastDay: '2027-01-05',
      asOf: Date.parse('2027-01-05T23:59:59.999-05:00'),
    });
  });
});
