import { createHash } from 'node:crypto';
import { Router } from 'express';
import { dayIn, daysBetween, daysEndingOn, type Day } from '@domain/common/time';
import { SLOTS, type Slot } from '@domain/lottery/draws';
import { drawTime } from '@domain/lottery/schedule';
import type { StandIn } from '../stack/standIns';

const DIGITS_BY_GAME: Record<string, number> = { 104: 3, 108: 4 };

const inventedDigit = (...seed: (string | number)[]) =>
  createHash('sha256').update(seed.join()).digest().readUInt32BE() % 10;

function inventedDraw(digits: number, day: Day, slot: Slot) {
  const [year, month, date] = day.split('-');
  return {
    GameName: `PICK ${digits}`,
    DrawType: slot === 'midday' ? 'MIDDAY' : 'EVENING',
    DrawDate: `${month}/${date}/${year} 12:00:00 AM`,
    DrawNumbers: [
      ...Array.from({ length: digits }, (_, place) => ({
        NumberPick: inventedDigit(day, slot, digits, place),
        NumberType: `wn${place + 1}`,
      })),
      { NumberPick: inventedDigit(day, slot), NumberType: 'fb' },
    ],
  };
}

/** The Florida Lottery's search, with invented numbers. */
export const standIn: StandIn = async ({ url }) => ({
  router: Router().get('/searchgames', (request, response) => {
    const digits = DIGITS_BY_GAME[String(request.query.id)];
    const [from, to] = [request.query.startDate, request.query.endDate].map((written) =>
      Date.parse(`${written} UTC`),
    );
    if (request.get('x-partner') !== 'web') return response.sendStatus(401);
    if (!digits || !from || !to) return response.sendStatus(400);
    const last = dayIn('UTC', to);
    const draws = daysEndingOn(last, daysBetween(dayIn('UTC', from), last) + 1).flatMap((day) =>
      SLOTS.filter((slot) => drawTime(day, slot) <= Date.now()).map((slot) =>
        inventedDraw(digits, day, slot),
      ),
    );
    return response.json(draws);
  }),
  settings: { ORILLAS_LOTTERY_URL: `${url}/searchgames` },
});
