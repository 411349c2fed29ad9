import { tzOffset } from '@date-fns/tz';
import * as z from 'zod';
import {
  DAY,
  HAVANA,
  HOUR,
  MINUTE,
  SECOND,
  shiftDay,
  startOfDayIn,
  type Day,
} from '@domain/common/time';
import type { Quote } from '@domain/rates/rates';
import { fetchSource } from '../platform/fetchSource';
import { setting } from '../platform/settings';
import { bodyOf, parseReply } from '../platform/sourceJobs';

export const elToqueUrl = () =>
  setting('ORILLAS_ELTOQUE_URL') ?? 'https://tasas.eltoque.com/v1/trmi';

// No ceiling: the peso has halved in a year. The reply's `date` is only the server's clock.
const pesos = z.number().positive().nullish();
const replySchema = z.object({ tasas: z.object({ USD: pesos, ECU: pesos, MLC: pesos }) });

function havanaClock(instant: number): string {
  const shifted = new Date(instant + tzOffset(HAVANA, new Date(instant)) * MINUTE);
  return shifted.toISOString().slice(0, 19).replace('T', ' ');
}

/** elTOQUE refuses 24 hours or more, so the 25-hour day in autumn loses its last hour. */
function wholeDay(day: Day) {
  const start = startOfDayIn(HAVANA, day);
  const end = Math.min(startOfDayIn(HAVANA, shiftDay(day, 1)), start + DAY);
  return { date_from: havanaClock(start), date_to: havanaClock(end - SECOND) };
}

/** One Havana day's informal rates, or how long the source asks us to wait. */
export async function askElToque(
  day: Day,
  token: string,
): Promise<{ quote: Quote } | { wait: number }> {
  const response = await fetchSource(elToqueUrl(), {
    params: wholeDay(day),
    headers: { Authorization: `Bearer ${token}` },
    maxBytes: 64 * 1024,
  });
  if (response.status === 429) {
    const asked = Number(response.headers['retry-after']) * SECOND;
    return { wait: asked > 0 ? Math.min(asked, HOUR) : 0 };
  }
  const { USD, ECU, MLC } = parseReply(replySchema, bodyOf(response)).tasas;
  return { quote: { ...(USD && { USD }), ...(ECU && { EUR: ECU }), ...(MLC && { MLC }) } };
}
