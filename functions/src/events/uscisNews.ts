import { dayIn } from '@domain/common/time';
import { fetchSource } from '../platform/fetchSource';
import { setting } from '../platform/settings';
import { bodyOf } from '../platform/sourceJobs';
import type { Publisher } from './notices';

const WASHINGTON = 'America/New_York';

export const uscisNews: Publisher = {
  source: 'uscis',
  url: () => setting('ORILLAS_USCIS_NEWS_URL') ?? 'https://www.uscis.gov/news/rss-feed/59144',
  async read(address) {
    const [{ readFeed }, response] = await Promise.all([
      import('../news/feed/readFeed'),
      fetchSource(address),
    ]);
    const contentType = String(response.headers['content-type']);
    return readFeed(bodyOf(response), { address, contentType }).entries.flatMap(
      ({ guid, title, summary, url, publishedAt }) =>
        url && publishedAt
          ? {
              key: guid ?? url,
              title,
              summary,
              url,
              day: dayIn(WASHINGTON, publishedAt),
              category: 'migration',
            }
          : [],
    );
  },
};
