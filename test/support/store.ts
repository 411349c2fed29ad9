import { randomUUID } from 'node:crypto';
import { open } from './journey';

/** Gives the phone a store account that no other journey uses. */
export async function openWithStore(page, path, person, payer = randomUUID()) {
  await page.addInitScript((name) => {
    if (window === top) localStorage.setItem('stand-in-store:payer', name);
  }, payer);
  await open(page, path, person);
  return payer;
}
