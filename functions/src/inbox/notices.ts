import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { Notice } from '@domain/inbox/notice';
import type { Writer } from '../platform/firebase';
import { audienceOf, inboxes, notices } from './store';

// Each exported function adds exactly one write to its caller's commit.

const noticeAt = (topic: string, key: string) =>
  notices.doc(createHash('sha256').update(`${topic}\n${key}`).digest('hex').slice(0, 32));

/** Tells one person. The same key again gives no second notice. */
export function notify(writer: Writer, uid: string, key: string, notice: Notice): void {
  announce(writer, audienceOf(uid), key, notice);
}

/** Tells all who had subscribed by `notice.at`. Each inbox finds it when it is read. */
export function announce(writer: Writer, topic: string, key: string, notice: Notice): void {
  const stored = { audience: topic, notice, at: notice.at, awaitsPush: true };
  writer.set(noticeAt(topic, key), stored, { mergeFields: Object.keys(stored) });
}

/** Takes an announcement out of every inbox. */
export function retract(writer: Writer, topic: string, key: string): void {
  writer.delete(noticeAt(topic, key));
}

export function subscribe(writer: Writer, uid: string, topic: string, now: number): void {
  writer.set(
    inboxes.doc(uid),
    { since: { [topic]: now }, topics: FieldValue.arrayUnion(topic) },
    { merge: true },
  );
}

export function unsubscribe(writer: Writer, uid: string, topic: string): void {
  writer.set(
    inboxes.doc(uid),
    { since: { [topic]: FieldValue.delete() }, topics: FieldValue.arrayRemove(topic) },
    { merge: true },
  );
}
