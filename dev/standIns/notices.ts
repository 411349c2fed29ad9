import { Router } from 'express';
import { DAY, dayIn, HAVANA } from '@domain/common/time';
import type { StandIn } from '../stack/standIns';

const REGISTER = [
  {
    daysAgo: 4,
    title: 'Aviso de muestra: consulta pública sobre un formulario de remesas',
    abstract: 'An invented notice about remittances to Cuba.',
  },
  {
    daysAgo: 16,
    title: 'Aviso de muestra: nueva edición de una planilla de visas para cubanos',
    abstract: null,
  },
  {
    daysAgo: 6,
    title: 'Aviso de muestra: zona de seguridad para una regata',
    abstract: 'It matched only in its full text.',
  },
];

const AGENCY_NEWS = [
  {
    daysAgo: 2,
    title: 'Aviso de muestra: sesión &amp;quot;Pregunta sin pena&amp;quot; para familias cubanas',
  },
  { daysAgo: 3, title: 'Aviso de muestra: horario de atención a empleadores' },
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
        `<rss version="2.0"><channel><title>Avisos de muestra</title>${items.join('')}</channel></rss>`,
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
