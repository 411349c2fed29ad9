import { createReadStream } from 'node:fs';
import { basename, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import {
  FEED_MAX_BYTES,
  FEED_MAX_MEGABYTES,
  STORIES_A_READING,
  type FeedFault,
} from '@domain/news/sources';
import { isPastLifetime, STORY_LIFETIME_DAYS, type NewsItem } from '@domain/news/story';
import { storiesIn } from '@server/news/feed/newsItems';
import { readFeed, UnreadableFeed } from '@server/news/feed/readFeed';

const USAGE = `Shows the stories that Orillas reads from a saved RSS, Atom, RDF or YouTube feed.

Usage: npm run feed:check -- FILE [--json] [--address URL]

  FILE           A feed of up to ${FEED_MAX_MEGABYTES} MB.
  --json         Print only a JSON array of news items.
  --address URL  Where the feed came from, if its addresses are all relative.`;

const REFUSALS: Record<FeedFault, string> = {
  webPage: 'This is an HTML page, not a feed. Look in it for a link of type application/rss+xml.',
  empty: 'The file is empty.',
  notAFeed: 'This is not an RSS, Atom or RDF feed.',
  malformed: 'The feed is cut short or not well-formed XML. Download it again.',
  wrongEncoding:
    'The feed is not in the encoding that it declares (UTF-8 if none). Correct encoding="…" in its first line.',
  tooLarge: `The file is over the limit of ${FEED_MAX_MEGABYTES} MB.`,
};

async function checkFeed(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      json: { type: 'boolean' },
      address: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return USAGE;
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(`Name one file.\n\n${USAGE}`);

  // npm runs scripts from the project's root, and INIT_CWD is where the operator typed the command.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(path, { end: FEED_MAX_BYTES }));
  const feed = readFeed(bytes, { address: values.address });
  const now = Date.now();
  const name = feed.title || basename(file);
  const items = storiesIn(feed, name, now).map(({ item }) => item);
  if (values.json) return JSON.stringify(items.map(withIsoDate), null, 2);

  const old = items.filter((item) => isPastLifetime(item, now)).length;
  const counts = {
    Stories: items.length,
    'Entries left out as repeats or for having no address': feed.entries.length - items.length,
    'Dated now, because their date is missing, unreadable or in the future': items.filter(
      ({ publishedAt }) => publishedAt === now,
    ).length,
    [`Over ${STORY_LIFETIME_DAYS} days old, which the job skips`]: old,
    [`Beyond the newest ${STORIES_A_READING}, which the job skips`]:
      items.length - old - STORIES_A_READING,
  };
  const totals = Object.entries(counts)
    .filter(([, count], index) => index === 0 || count > 0)
    .map(([label, count]) => `${label}: ${count}`);
  return [name, ...items.map(describe), totals.join('\n')].join('\n\n');
}

function withIsoDate(item: NewsItem) {
  return { ...item, publishedAt: new Date(item.publishedAt).toISOString() };
}

function describe(item: NewsItem, index: number): string {
  return [
    `${index + 1}. ${item.title}`,
    `${withIsoDate(item).publishedAt} · ${item.topic} · ${item.genre}`,
    item.summary,
    item.url,
    item.imageUrl && `Picture: ${item.imageUrl}`,
    item.videoUrl && `Video: ${item.videoUrl}`,
  ]
    .filter(Boolean)
    .join('\n   ');
}

checkFeed().then(console.log, (error: Error) => {
  console.error(error instanceof UnreadableFeed ? REFUSALS[error.fault] : error.message);
  process.exitCode = 1;
});
