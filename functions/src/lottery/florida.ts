import * as z from 'zod';
import { day } from '@domain/common/schemas';
import { MINUTE, type Day } from '@domain/common/time';
import { mergeDays, type LotteryDay } from '@domain/lottery/draws';
import { drawTime } from '@domain/lottery/schedule';
import type { DayWindow } from '@domain/lottery/windows';
import { fetchSource } from '../platform/fetchSource';
import { setting } from '../platform/settings';
import { bodyOf, isSampleSource, parseReply } from '../platform/sourceJobs';

export const floridaUrl = () =>
  setting('ORILLAS_LOTTERY_URL') ??
  'https://apim-website-prod-eastus.azure-api.net/drawgamesapp/searchgames';

const GAMES = [
  { id: 104, field: 'pick3', places: ['wn1', 'wn2', 'wn3'] },
  { id: 108, field: 'pick4', places: ['wn1', 'wn2', 'wn3', 'wn4'] },
] as const;
type Game = (typeof GAMES)[number];

const replySchema = ({ places }: Game) =>
  z.array(
    z.object({
      DrawType: z.enum(['MIDDAY', 'EVENING']),
      // "04/29/2026 12:00:00 AM": a calendar day, whatever time follows it.
      DrawDate: z
        .string()
        .transform((written) => written.replace(/^(\d\d)\/(\d\d)\/(\d{4}).*/, '$3-$1-$2'))
        .pipe(day),
      DrawNumbers: z.array(
        z.object({
          NumberType: z.enum([...places, 'fb']),
          NumberPick: z.int().min(0).max(9).nullable(),
        }),
      ),
    }),
  );

/** 2026-04-29 as "29-APR-2026". */
const searchDate = (wanted: Day) =>
  new Date(wanted).toUTCString().slice(5, 16).replaceAll(' ', '-').toUpperCase();

async function searchGame(game: Game, { from, to }: DayWindow, now: number): Promise<LotteryDay[]> {
  const response = await fetchSource(floridaUrl(), {
    params: { id: game.id, startDate: searchDate(from), endDate: searchDate(to) },
    headers: { 'x-partner': 'web' },
    timeout: 2 * MINUTE,
  });
  // Where a number is absent the source writes nothing at all, which is not JSON.
  const json = bodyOf(response)
    .toString()
    .replace(/("NumberPick":\s*)(?=[,}])/g, '$1null');
  return parseReply(replySchema(game), json).flatMap(({ DrawType, DrawDate, DrawNumbers }) => {
    const slot = DrawType === 'MIDDAY' ? 'midday' : 'night';
    const digitAt = (place: string) =>
      DrawNumbers.find(({ NumberType }) => NumberType === place)?.NumberPick?.toString();
    const digits = game.places.map(digitAt).join('');
    const isWanted = DrawDate >= from && DrawDate <= to && drawTime(DrawDate, slot) <= now;
    if (!isWanted || digits.length < game.places.length) return [];
    const fireball = digitAt('fb');
    return {
      day: DrawDate,
      isSample: isSampleSource(floridaUrl()),
      [slot]: { [game.field]: digits, ...(fireball && { fireball }) },
    };
  });
}

/** The Pick 3 and Pick 4 results published for these days, oldest first. */
export async function searchDraws(window: DayWindow, now: number): Promise<LotteryDay[]> {
  const halves = await Promise.all(GAMES.map((game) => searchGame(game, window, now)));
  const days = new Map<Day, LotteryDay>();
  for (const half of halves.flat()) days.set(half.day, mergeDays(days.get(half.day), half));
  return [...days.values()].sort((a, b) => a.day.localeCompare(b.day));
}
