import { parseCount } from '../common/numbers';

export const AMOUNT_MAX = 1_000_000_000;

export type Side = 'foreign' | 'cup';
type AmountProblem = 'notAmount' | 'amountTooBig';

/**
 * Money as it is typed on either shore: "1.500", "1,500.50", "1500,5", "$20" or "5 mil".
 * A lone mark before exactly three digits groups thousands, since money has two decimals.
 */
export function parseAmount(typed: string): number | null {
  const text = typed.replace(/^\s*[$€]|([$€]|cup|usd|eur|mlc)\s*$/gi, '').trim();
  const whole = parseCount(text);
  if (whole !== null) return whole;
  const [, integer = '0', mark, fraction] = /^(.*\d)?([.,])(\d*)$/.exec(text) ?? [];
  if (!mark || integer.includes(mark) || parseCount(integer) === null) return null;
  return Number(`${integer.replace(/\D/g, '')}.${fraction}`);
}

/** What the amount typed on one side is worth on the other. An empty field is no problem. */
export function convert(
  typed: string,
  side: Side,
  cupPerUnit: number,
): { worth?: number; problem?: AmountProblem } {
  if (typed.trim() === '') return {};
  const amount = parseAmount(typed);
  if (amount === null) return { problem: 'notAmount' };
  if (amount > AMOUNT_MAX) return { problem: 'amountTooBig' };
  return { worth: side === 'foreign' ? amount * cupPerUnit : amount / cupPerUnit };
}
