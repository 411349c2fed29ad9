import { parseFeed, type AtomFeed, type MediaNs, type RdfFeed, type RssFeed } from 'feedsmith';

export interface Attachment {
  url?: string;
  type?: string;
  medium?: string;
  width?: number;
}

/** An entry of any format, with its values as the outlet wrote them. */
export interface RawEntry {
  guid?: string;
  title?: string;
  link?: string;
  base?: string;
  description?: string;
  content?: string;
  dates: (string | undefined)[];
  categories: (string | undefined)[];
  attachments: Attachment[];
}

export interface RawFeed {
  title?: string;
  link?: string;
  base?: string;
  language?: string;
  entries: RawEntry[];
}

/** RSS, RDF or Atom in one shape. Null for JSON Feed, which no outlet publishes. */
export function parseAnyFormat(xml: string, maxItems?: number): RawFeed | null {
  const { format, feed } = parseFeed(xml, { maxItems });
  if (format === 'json') return null;
  return format === 'atom' ? fromAtom(feed) : fromRss(feed);
}

type RssOrRdfItem = RssFeed.Item<string> & RdfFeed.Item<string>;
type RssOrRdf = Pick<RssFeed.Feed<string>, 'title' | 'link' | 'language' | 'dc' | 'xml'> & {
  items?: RssOrRdfItem[];
};

function fromRss(feed: RssOrRdf): RawFeed {
  return {
    title: feed.title,
    link: feed.link,
    base: feed.xml?.base,
    language: feed.language ?? feed.dc?.languages?.[0],
    entries: (feed.items ?? []).map((item) => ({
      guid: item.guid?.value ?? item.rdf?.about,
      title: item.title ?? item.dc?.titles?.[0],
      link: item.feedburner?.origLink ?? item.link ?? pageLink(item.atom?.links),
      base: item.xml?.base,
      description: item.description ?? mediaDescription(item.media),
      content: item.content?.encoded,
      dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
      categories: [
        ...(item.categories ?? []).map(({ name }) => name),
        ...(item.dc?.subjects ?? []),
      ],
      attachments: withMedia(item.media, item.enclosures ?? []),
    })),
  };
}

function fromAtom(feed: AtomFeed.Feed<string>): RawFeed {
  return {
    title: feed.title?.value,
    link: pageLink(feed.links),
    base: feed.xml?.base,
    language: feed.xml?.lang,
    entries: (feed.entries ?? []).map((entry) => ({
      guid: entry.id,
      title: entry.title?.value,
      link: entry.feedburner?.origLink ?? pageLink(entry.links),
      base: entry.xml?.base,
      description: entry.summary?.value ?? mediaDescription(entry.media),
      content: entry.content?.value,
      dates: [entry.published, entry.updated],
      categories: (entry.categories ?? []).map(({ label, term }) => label ?? term),
      attachments: withMedia(
        entry.media,
        (entry.links ?? [])
          .filter(({ rel }) => rel === 'enclosure')
          .map(({ href, type }) => ({ url: href, type })),
      ),
    })),
  };
}

function pageLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  return links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
}

const groupsOf = (media?: MediaNs.ItemOrFeed) => (media ? [media, ...(media.groups ?? [])] : []);

function mediaDescription(media?: MediaNs.ItemOrFeed): string | undefined {
  return groupsOf(media).find((group) => group.description)?.description?.value;
}

/** Best first: the widest media file, then enclosures, then thumbnails. */
function withMedia(media: MediaNs.ItemOrFeed | undefined, enclosures: Attachment[]): Attachment[] {
  const groups = groupsOf(media);
  const files = groups
    .flatMap((group) => group.contents ?? [])
    .sort((a, b) => (b.width ?? 0) - (a.width ?? 0));
  const thumbnails = [...groups, ...files].flatMap((holder) => holder.thumbnails ?? []);
  return [...files, ...enclosures, ...thumbnails.map(({ url }) => ({ url, medium: 'image' }))];
}
