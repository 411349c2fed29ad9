import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { check } from '@domain/api/problem';
import { courtNoteForm, parseHearingTime } from '@domain/cases/courtNote';
import { hearingCalendar } from '@domain/cases/hearingCalendar';

describe('a hearing’s time', () => {
  it.each([
    ['8:30', '08:30'],
    ['830 AM', '08:30'],
    ['1 p. m.', '13:00'],
    ['13.00', '13:00'],
    ['12:15 pm', '12:15'],
    ['10', '10:00'],
  ])('reads %s', (typed, time) => {
    expect(parseHearingTime(typed)).toEqual({ time });
  });

  it.each([
    ['1:00', 'hearingTimeAmbiguous'],
    ['12 am', 'hearingTimeAmbiguous'],
    ['25:00', 'hearingTimeFormat'],
    ['8:75', 'hearingTimeFormat'],
    ['temprano', 'hearingTimeFormat'],
  ])('does not guess at %s', (typed, problem) => {
    expect(parseHearingTime(typed)).toEqual({ problem });
  });

  it('needs its day', () => {
    const note = { status: 'Pendiente', hearingDay: null, hearingTime: '8:30', hearingPlace: '' };
    expect(check(courtNoteForm, note).problems).toMatchObject([
      { reason: 'hearingNeedsDay', field: 'hearingDay' },
    ]);
  });
});

describe('the calendar file', () => {
  const event = {
    id: 'one',
    day: '2027-03-15',
    time: '08:30',
    place: 'Miami, sala 4',
    title: 'Audiencia',
    details: 'Confirma la fecha',
    notedAt: Date.UTC(2027, 0, 7, 12),
  };
  const linesOf = (file: string) => file.replaceAll('\r\n ', '').split('\r\n');

  it('holds the court’s own clock time and three alarms', () => {
    const lines = linesOf(hearingCalendar(event));
    expect(lines).toContain('DTSTART:20270315T083000');
    expect(lines).toContain('DTSTAMP:20270107T120000Z');
    expect(lines).toContain('LOCATION:Miami\\, sala 4');
    expect(lines.filter((line) => line.startsWith('TRIGGER'))).toEqual([
      'TRIGGER:-P7D',
      'TRIGGER:-P1D',
      'TRIGGER:-PT3H',
    ]);
  });

  it('takes the whole day when no time was noted', () => {
    expect(linesOf(hearingCalendar({ ...event, time: '' }))).toContain(
      'DTSTART;VALUE=DATE:20270315',
    );
  });

  it('keeps any text inside its own property, in lines of 75 octets', () => {
    const text = fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('\r\nEND:VEVENT')));
    const { length } = linesOf(hearingCalendar(event));
    fc.assert(
      fc.property(text, (parts) => {
        const file = hearingCalendar({ ...event, details: parts.join('') });
        expect(linesOf(file)).toHaveLength(length);
        expect(file.split('\r\n').every((line) => Buffer.byteLength(line) <= 75)).toBe(true);
      }),
      { seed: 5 },
    );
  });
});
