import type {
  Query,
  QueryDocumentSnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import { db } from './firebase';

const PAGE = 500;

/** Walks a query of any size without holding it in memory. */
export async function* pagesOf<T>(query: Query<T>, size = PAGE) {
  let page = await query.limit(size).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < size) return;
    page = await query.startAfter(page.docs.at(-1)).limit(size).get();
  }
}

export async function rewriteAll<T>(
  query: Query<T>,
  write: (batch: WriteBatch, document: QueryDocumentSnapshot<T>) => void,
): Promise<void> {
  for await (const page of pagesOf(query)) {
    const batch = db.batch();
    page.forEach((document) => write(batch, document));
    await batch.commit();
  }
}

export function deleteAll<T>(query: Query<T>): Promise<void> {
  return rewriteAll(query, (batch, { ref }) => batch.delete(ref));
}

export async function sizeOf<T>(query: Query<T>, transaction?: Transaction): Promise<number> {
  const counted = await (transaction ? transaction.get(query.count()) : query.count().get());
  return counted.data().count;
}
