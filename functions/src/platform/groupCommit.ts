import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { db } from './firebase';

const LARGEST_GROUP = 400;
const MOST_TRIES = 40;
const CONFLICTS: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
  GrpcStatus.NOT_FOUND,
];

/**
 * Reads, decides every call in order and adds the writes to `batch`, one of them through
 * `writeGuarded`. It runs again after a conflict, so it must have no other effect.
 */
type Decide<Call, Outcome> = (key: string, calls: Call[], batch: WriteBatch) => Promise<Outcome[]>;

interface Waiting<Call, Outcome> {
  call: Call;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

/** Writes these fields, and fails the batch if the document changed since it was read. */
export function writeGuarded(
  batch: WriteBatch,
  read: DocumentSnapshot,
  fields: DocumentData,
): void {
  if (read.exists) batch.update(read.ref, fields, { lastUpdateTime: read.updateTime });
  else batch.create(read.ref, fields);
}

/** Lets many people move one count: calls for the same key share one optimistic commit. */
export function groupCommit<Call, Outcome>(decide: Decide<Call, Outcome>) {
  const queues = new Map<string, Waiting<Call, Outcome>[]>();

  async function drain(key: string, queue: Waiting<Call, Outcome>[]) {
    let tries = 0;
    while (queue.length > 0) {
      const group = queue.slice(0, LARGEST_GROUP);
      try {
        const batch = db.batch();
        const outcomes = await decide(
          key,
          group.map(({ call }) => call),
          batch,
        );
        await batch.commit();
        group.forEach(({ resolve }, index) => resolve(outcomes[index] as Outcome));
      } catch (error) {
        tries += 1;
        if (tries < MOST_TRIES && CONFLICTS.includes((error as { code?: unknown }).code)) {
          await sleep(randomInt(10, 40 + 20 * tries));
          continue;
        }
        group.forEach(({ reject }) => reject(error));
      }
      tries = 0;
      queue.splice(0, group.length);
      // The pause lets other instances commit. It is shorter while this one has a backlog.
      const pause = group.length === LARGEST_GROUP ? randomInt(50, 150) : randomInt(150, 450);
      if (queue.length > 0 && group.length > 1) await sleep(pause);
    }
    queues.delete(key);
  }

  return (key: string, call: Call) =>
    new Promise<Outcome>((resolve, reject) => {
      const running = queues.get(key);
      const queue = running ?? [];
      queue.push({ call, resolve, reject });
      if (running) return;
      queues.set(key, queue);
      void drain(key, queue);
    });
}
