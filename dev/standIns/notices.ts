import { Router } from 'express';
import { DAY, dayIn, HAVANA } from '@domain/common/time';
import type { StandIn } from '../stack/standIns';

const REGISTER = [
  {
    daysAgo: 4,
    title: 'Sample notice: comment period on an invented form for remittances to Cuba',
    abstract: null,
  },
  {
    daysAgo: 16,
    title: 'Sample notice: invented change to an information collection',
    abstract: 'An invented notice about visa paperwork for Cuban applicants.',
  },
  {
    daysAgo: 6,
    title: 'Sample notice: invented safety zone for a regatta',
    abstract: 'It matched only in its full text.',
  },
];

const AGENCY_NEWS = [
  { daysAgo: 2, title: 'Sample alert: invented Q&amp;amp;A session for Cuban families' },
  { daysAgo: 3, title: 'Sample alert: invented office hours for employers' },
];

const instantOf = (daysAgo: number) => Date.now() - daysAgo * DAY;

/** The Federal Register's search and the USCIS feed, with invented notices. */
export const standIn: StandIn = async ({ url }) => {
  const router = Router();

  router.get('/documents.json', (_, response) => {
    const results = REGISTER.map(({ daysAgo, title, abstract }, index) => ({
      title,
      abstract,
      document_number: `sample-${index}`,
      html_url: `https://example.org/register/${index}`,
      publication_date: dayIn(HAVANA, instantOf(daysAgo)),
    }));
    response.json({ count: results.length, results });
  });

  router.get('/rss', (_, response) => {
    const items = AGENCY_NEWS.map(({ daysAgo, title }, index) => {
      // The real feed writes two-digit years and escapes its entities twice.
      const date = new Date(instantOf(daysAgo)).toUTCString().replace(/ \d\d(\d\d) /, ' $1 ');
      return `<item><title>${title}</title><link>https://example.org/alerts/${index}</link><pubDate>${date}</pubDate></item>`;
    });
    response
      .type('application/rss+xml')
      .send(
        `<rss version="2.0"><channel><title>Sample alerts</title>${items.join('')}</channel></rss>`,
      );
  });

  return {
    router,
    settings: {
      ORILLAS_FEDERAL_REGISTER_URL: `${url}/documents.json`,
      ORILLAS_USCIS_NEWS_URL: `${url}/rss`,
    },
  };
};
