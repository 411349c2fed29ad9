import * as z from 'zod';
import { refuseInput } from '../api/problem';
import { cleanLine } from '../common/text';
import { DAY, HOUR, MINUTE, SECOND } from '../common/time';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_LIFETIME = CODE_MINUTES * MINUTE;
export const CODE_TRIES = 5;
export const RESEND_WAIT = 45 * SECOND;

/** The daily limit is what bounds guessing: 75 tries a day, each one in a million. */
export const CODES_FOR_ONE_MAILBOX = [
  { max: 5, per: HOUR },
  { max: 15, per: DAY },
];

export const email = z
  .string()
  .max(254)
  .transform((typed, context) => {
    // Phone keyboards add a space after a suggestion or a full stop.
    const address = cleanLine(typed)
      .toLowerCase()
      .replace(/^mailto:/, '')
      .replace(/ ?([@.]) ?/g, '$1');
    if (!address) return refuseInput(context, 'required');
    return z.regexes.email.test(address) ? address : refuseInput(context, 'emailInvalid');
  });

export const emailForm = z.object({ email });

export function digitsOf(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '');
}

export const signInCode = z
  .string()
  .max(200)
  .transform((typed, context) => {
    const digits = digitsOf(typed);
    return digits.length === CODE_LENGTH ? digits : refuseInput(context, 'codeFormat');
  });

/** Mail to these passes through servers in Cuba. */
export function isCubanAddress(typed: string): boolean {
  return email.safeParse(typed).data?.endsWith('.cu') ?? false;
}

export interface PendingCode {
  triesLeft: number;
  validUntil: number;
}

export type CodeVerdict = 'accepted' | 'codeWrong' | 'codeSpent' | 'codeExpired';

export function codeVerdict(pending: PendingCode, matches: boolean, now: number): CodeVerdict {
  if (now >= pending.validUntil) return 'codeExpired';
  if (pending.triesLeft <= 0) return 'codeSpent';
  if (matches) return 'accepted';
  return pending.triesLeft === 1 ? 'codeSpent' : 'codeWrong';
}
