import type { Language } from '@domain/common/language';
import type { Notice } from '@domain/inbox/notice';
import { collection } from '../platform/firebase';

/** inboxes/{uid}. It tells what a person signed, so no client reads it. */
export interface Inbox {
  /** When each topic was subscribed to. */
  since?: Record<string, number>;
  /** The keys of `since`, in a form that a query can search. */
  topics?: string[];
  seenThrough?: number;
  devices?: string[];
  hasDevices?: boolean;
  language?: Language;
}

/** notices/{hash of audience and key}. */
export interface StoredNotice {
  /** A topic, or one person's own audience. */
  audience: string;
  notice: Notice;
  at: number;
  awaitsPush: boolean;
  /** How far device notifications have got. Writing the notice again leaves it. */
  push?: { after: string | null; done: boolean; leaseUntil: number };
}

export const inboxes = collection<Inbox>('inboxes');
export const notices = collection<StoredNotice>('notices');

const PERSONAL = 'member:';

export const audienceOf = (uid: string) => PERSONAL + uid;

/** The one person that an audience names, or null for a topic. */
export const recipientOf = (audience: string) =>
  audience.startsWith(PERSONAL) ? audience.slice(PERSONAL.length) : null;
