import normalizeEmail from 'validator/lib/normalizeEmail.js';

/** One spelling for all the addresses that reach the same mailbox. */
export function mailboxOf(email: string): string {
  return normalizeEmail(email.replace(/\+[^@]*/, '')) || email;
}
