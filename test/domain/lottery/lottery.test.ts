import { describe, expect, it } from 'vitest';
import { HOUR } from '@domain/common/time';
import { cubanNumbers, mergeDays, type LotteryDay } from '@domain/lottery/draws';
import { drawStatus, drawTime, lastDrawHeld } from '@domain/lottery/schedule';
import { nextWindow } from '@domain/lottery/windows';

const whole = { pick3: '008', pick4: '4787' };

describe('cubanNumbers', () => {
  it.each([
    ['2026-07-16 night', '800', '4276', '8', '00', ['42', '76']],
    ['2025-07-25 night', '008', '4787', '0', '08', ['47', '87']],
    ['2025-07-24 night', '607', '0598', '6', '07', ['05', '98']],
    ['2025-07-19 midday', '783', '1508', '7', '83', ['15', '08']],
  ])('derives the draw of %s', (_, pick3, pick4, centena, fijo, corridos) => {
    expect(cubanNumbers({ pick3, pick4 })).toEqual({ centena, fijo, corridos });
  });

  it('never fills in a missing half', () => {
    expect(cubanNumbers({ pick3: '800' }).corridos).toEqual([undefined, undefined]);
    expect(cubanNumbers({ pick4: '4276' })).toEqual({ corridos: ['42', '76'] });
  });
});

describe('the schedule', () => {
  it.each([
    ['2027-03-13', '-05:00'],
    ['2027-03-14', '-04:00'],
    ['2027-11-06', '-04:00'],
    ['2027-11-07', '-05:00'],
  ])('keeps 13:30 and 21:45 in Florida on %s, beside a clock change', (day, offset) => {
    expect(drawTime(day, 'midday')).toBe(Date.parse(`${day}T13:30${offset}`));
    expect(drawTime(day, 'night')).toBe(Date.parse(`${day}T21:45${offset}`));
  });

  it.each([
    ['2027-01-07T13:29-05:00', '2027-01-06', 'night'],
    ['2027-01-07T13:30-05:00', '2027-01-07', 'midday'],
    ['2027-01-08T03:44+01:00', '2027-01-07', 'midday'],
    ['2027-01-08T03:45+01:00', '2027-01-07', 'night'],
  ])('at %s the last draw is %s %s', (instant, day, slot) => {
    expect(lastDrawHeld(Date.parse(instant))).toEqual({ day, slot });
  });

  it('tells a draw not yet held from one awaited, missing or half known', () => {
    const heldAt = drawTime('2027-01-07', 'midday');
    expect(drawStatus(undefined, heldAt, heldAt - 1)).toBe('notHeld');
    expect(drawStatus(undefined, heldAt, heldAt)).toBe('awaited');
    expect(drawStatus(undefined, heldAt, heldAt + 3 * HOUR)).toBe('missing');
    expect(drawStatus({ pick3: '000' }, heldAt, heldAt)).toBe('partial');
    expect(drawStatus(whole, heldAt, heldAt)).toBe('complete');
  });
});

describe('mergeDays', () => {
  const day = '2027-01-07';
  const known: LotteryDay = { day, isSample: false, midday: whole, night: { pick3: '123' } };

  it('adds the late half and loses nothing', () => {
    expect(mergeDays(known, { day, isSample: false, night: { pick4: '0001' } })).toEqual({
      ...known,
      night: { pick3: '123', pick4: '0001' },
    });
  });

  it('does not complete a real draw with sample numbers', () => {
    const real = { day, isSample: false, midday: { pick3: '555' } };
    expect(mergeDays({ ...known, isSample: true }, real)).toEqual(real);
  });
});

describe('nextWindow', () => {
  const now = Date.parse('2027-01-07T15:00-05:00');
  const results = (firstDay: string, day: string, midday = whole as LotteryDay['midday']) => ({
    firstDay,
    latest: { day, midday, isSample: false },
  });

  it('starts with the last 30 days', () => {
    expect(nextWindow(undefined, now)).toEqual({ from: '2026-12-09', to: '2027-01-07' });
  });

  it('keeps asking while the last draw lacks a half', () => {
    expect(nextWindow(results('2026-12-09', '2027-01-07', { pick3: '123' }), now)).toEqual({
      from: '2026-12-31',
      to: '2027-01-07',
    });
  });

  it('catches up from where a long outage began', () => {
    expect(nextWindow(results('2026-01-01', '2026-10-08'), now)).toEqual({
      from: '2026-10-01',
      to: '2026-10-30',
    });
  });

  it('then works back through a year, and stops', () => {
    expect(nextWindow(results('2026-12-09', '2027-01-07'), now)).toEqual({
      from: '2026-11-09',
      to: '2026-12-08',
    });
    expect(nextWindow(results('2026-01-07', '2027-01-07'), now)).toBeNull();
  });
});
