import { Firestore } from 'firebase-admin/firestore';
import { sum } from '@domain/common/numbers';

export async function timed(work) {
  const startedAt = performance.now();
  const result = await work();
  return { result, ms: performance.now() - startedAt };
}

export function percentile(values, percent) {
  const sorted = [...values].sort((a, b) => a - b);
  return Number(sorted[Math.ceil((sorted.length * percent) / 100) - 1]?.toFixed(1));
}

export const kilobytes = (bytes) => Math.round(bytes / 100) / 10;

/** What Firestore bills for one part of a reply: a document, or a count by the thousand. */
export function readsIn({ found, missing, document, result }) {
  if (!result?.aggregateFields) return found || missing || document ? 1 : 0;
  return Math.ceil(Object.values(result.aggregateFields)[0].integerValue / 1000);
}

// A larger limit is a step in a walk through the whole collection.
const LARGEST_PAGE = 300;

/** The collection that a request to Firestore reads with no page's limit, if any. */
export function unlimitedIn(request) {
  const query = (request.structuredAggregationQuery ?? request).structuredQuery;
  const limit = query?.limit?.value ?? query?.limit ?? Infinity;
  return limit > LARGEST_PAGE ? query?.from[0].collectionId : undefined;
}

/** A query that finds nothing is billed one read. */
export const billedReads = (queries) => sum(queries.map(({ reads }) => Math.max(1, reads)));

/** Times `work` and counts the documents that this process reads meanwhile. One at a time. */
export async function metered(work) {
  const queries = [];
  const { requestStream } = Firestore.prototype;
  Firestore.prototype.requestStream = async function (method, isDuplex, request, tag) {
    const query = { reads: 0, unlimited: unlimitedIn(request) };
    queries.push(query);
    const stream = await requestStream.call(this, method, isDuplex, request, tag);
    return stream.on('data', (part) => (query.reads += readsIn(part)));
  };
  try {
    return { ...(await timed(work)), queries, reads: billedReads(queries) };
  } finally {
    Firestore.prototype.requestStream = requestStream;
  }
}
