import { storiesIn } from '@server/news/feed/newsItems';
import { readFeed } from '@server/news/feed/readFeed';

export const NOW = Date.parse('2027-01-07T18:00:00Z');

export function rss(items: string[], encoding = 'UTF-8'): string {
  return `<?xml version="1.0" encoding="${encoding}"?>
    <rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"
      xmlns:content="http://purl.org/rss/1.0/modules/content/">
    <channel><title>Diario de Muestra</title><link>https://example.org/</link>
    ${items.join('\n')}</channel></rss>`;
}

/** An RSS item from its elements' raw XML. An empty value leaves the element out. */
export function item(elements: Record<string, string> = {}, extra = ''): string {
  const all = { title: 'Titular', link: 'https://example.org/nota', ...elements };
  const written = Object.entries(all).map(([name, xml]) => xml && `<${name}>${xml}</${name}>`);
  return `<item>${written.join('')}${extra}</item>`;
}

export function itemsOf(xml: string | Buffer) {
  return storiesIn(readFeed(Buffer.from(xml)), 'Diario de Muestra', NOW).map(({ item }) => item);
}

export function readOne(elements: Record<string, string>, extra = '') {
  return itemsOf(rss([item(elements, extra)]))[0];
}
