import { HOUR, MINUTE } from '@domain/common/time';
import { SAMPLE_STORIES, type SampleStory } from './stories';

interface Published extends SampleStory {
  link: string;
  picture?: string;
  date: Date;
}

interface SampleOutlet {
  name: string;
  write(stories: Published[], name: string, base: string): Buffer;
}

const MEDIA = 'xmlns:media="http://search.yahoo.com/mrss/"';
const SPANISH_DATE = new Intl.DateTimeFormat('es', {
  dateStyle: 'medium',
  timeStyle: 'medium',
  timeZone: 'UTC',
});

const rss = (name: string, items: string[], encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?><rss version="2.0" ${MEDIA}><channel>
  <title>${name}</title><link>https://example.org/</link>${items.join('\n')}</channel></rss>`;

/** Each invented outlet has the habits of one kind of real feed. */
export const SAMPLE_OUTLETS: Record<SampleStory['outlet'], SampleOutlet> = {
  diario: {
    name: 'Diario de Muestra',
    write(stories, name) {
      const items = stories.map(
        (story) => `<item><title>${story.title}</title><link>${story.link}</link>
        <pubDate>${story.date.toUTCString()}</pubDate><description>${story.summary}</description>
        ${story.picture ? `<media:content url="${story.picture}" medium="image"/>` : ''}</item>`,
      );
      return Buffer.from(rss(name, items));
    },
  },
  // WordPress: tracking parameters, the picture in the description, and a footer.
  revista: {
    name: 'Revista Inventada',
    write(stories, name) {
      const items = stories.map(
        (story) => `<item><title>${story.title}</title>
        <link>${story.link}?utm_source=rss&utm_medium=rss</link>
        <pubDate>${story.date.toUTCString()}</pubDate><category>Portada</category>
        <description><![CDATA[${story.picture ? `<img src="${story.picture}">` : ''}
        <p>${story.summary}</p><p>La entrada <a href="${story.link}">${story.title}</a>
        se publicó primero en ${name}.</p>]]></description></item>`,
      );
      return Buffer.from(rss(name, items));
    },
  },
  // An old system: Latin-1, Spanish month names and enclosures.
  gaceta: {
    name: 'La Gaceta Ficticia',
    write(stories, name) {
      const items = stories.map(
        (story) => `<item><title>${story.title}</title><link>${story.link}</link>
        <pubDate>${SPANISH_DATE.format(story.date)} GMT</pubDate>
        <description>${story.summary}</description>
        ${story.picture ? `<enclosure url="${story.picture}" type="image/jpeg"/>` : ''}</item>`,
      );
      return Buffer.from(rss(name, items, 'ISO-8859-1'), 'latin1');
    },
  },
  // A video channel in Atom.
  canal: {
    name: 'Canal Ejemplo',
    write(stories, name, base) {
      const entries = stories.map(
        (story) => `<entry><id>${story.link}</id><title>${story.title}</title>
        <link href="${story.link}"/><published>${story.date.toISOString()}</published><media:group>
        <media:content url="${base}/clip.webm" type="video/webm"/><media:thumbnail url="${story.picture}"/>
        <media:description>${story.summary}</media:description></media:group></entry>`,
      );
      return Buffer.from(
        `<feed xmlns="http://www.w3.org/2005/Atom" ${MEDIA}><title>${name}</title>${entries.join('\n')}</feed>`,
      );
    },
  },
};

/** One outlet's feed, with its pictures under `base` and its stories dated back from `now`. */
export function sampleFeed(outlet: SampleStory['outlet'], base: string, now: number): Buffer {
  const stories = SAMPLE_STORIES.map((story, index) => ({
    ...story,
    link: `https://example.org/${story.section}/nota-${index + 1}`,
    picture: story.scene && `${base}/pictures/${index}.jpg`,
    date: new Date(now - 12 * MINUTE - (index ** 1.4 * HOUR) / 2),
  }));
  const { name, write } = SAMPLE_OUTLETS[outlet];
  return write(
    stories.filter((story) => story.outlet === outlet),
    name,
    base,
  );
}
