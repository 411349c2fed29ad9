import type { PageOf, WithId } from '../common/stored';

/** The kinds of notice. Each can be muted on the phone. */
export const NOTICE_AREAS = ['campaigns', 'blog', 'services', 'pro', 'moderation'] as const;
export type NoticeArea = (typeof NOTICE_AREAS)[number];

/** The app words it with the catalogue key `<area>.notices.<event>` and its params. */
export interface Notice {
  area: NoticeArea;
  event: string;
  /** Shown under the wording: a campaign's title, say. */
  subject: string;
  params?: Record<string, string | number>;
  /** The deep link that a tap opens. */
  path: string;
  at: number;
}

export interface InboxItem extends WithId<Notice> {
  /** When it was first stored. Writing it again does not make it new again. */
  receivedAt: number;
  isNew: boolean;
}

export type InboxCursor = Pick<InboxItem, 'at' | 'id'>;

export type InboxPage = PageOf<InboxItem, InboxCursor>;

export const INBOX_PAGE_SIZE = 20;
export const NOTICE_KEPT_DAYS = 180;
/** The bell counts up to here, and shows "9+" beyond. */
export const BELL_MAX = 9;
export const TOPICS_READ_MAX = 480;

/** The subscriptions that an inbox reads, so that its cost has a ceiling: the latest ones. */
export function topicsToRead(since: Record<string, number>): [topic: string, since: number][] {
  return Object.entries(since)
    .sort(([, a], [, b]) => b - a)
    .slice(0, TOPICS_READ_MAX);
}

/** One page, newest first, from lists that each hold their newest `size + 1` items. */
export function mergePage(lists: InboxItem[][], size: number): InboxPage {
  const all = lists.flat().sort((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1));
  const items = all.slice(0, size);
  const last = items.at(-1);
  return { items, next: last && all.length > size ? { at: last.at, id: last.id } : null };
}
