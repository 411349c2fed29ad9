import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { DAY } from '@domain/common/time';
import { collection } from '../platform/firebase';
import { keyedHash } from '../platform/settings';
import { pageSlugs } from './collections';

const HELD_FOR = 365 * DAY;

/** Hashes only, since a slug is often its owner's name. One with no holder is barred for good. */
const retiredSlugs = collection<{ holder: string | null; expireAt?: Timestamp }>('retiredSlugs');
const retired = (slug: string) => retiredSlugs.doc(keyedHash('slug', slug));
const holderOf = (slug: string, uid: string) => keyedHash('slugHolder', slug, uid);

export async function isSlugFree(
  reader: Pick<Firestore, 'getAll'>,
  slug: string,
  uid: string,
): Promise<boolean> {
  const [inUse, held] = await reader.getAll(pageSlugs.doc(slug), retired(slug));
  if (inUse?.exists) return inUse.get('ownerId') === uid;
  return !held?.exists || held.get('holder') === holderOf(slug, uid);
}

/** Printed signs still lead to a deleted page's address, so a stranger must not get it at once. */
export function retireSlug(
  transaction: Transaction,
  slug: string,
  formerOwnerId: string | null,
): void {
  transaction.delete(pageSlugs.doc(slug));
  transaction.set(
    retired(slug),
    formerOwnerId
      ? {
          holder: holderOf(slug, formerOwnerId),
          expireAt: Timestamp.fromMillis(Date.now() + HELD_FOR),
        }
      : { holder: null },
  );
}
