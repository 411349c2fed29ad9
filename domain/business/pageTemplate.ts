import { html, Html } from '../common/html';
import type { Localized } from '../common/language';
import { excerpt } from '../common/text';
import { weekTable } from './hours';
import type { PageContent } from './page';
import { pageStyle, THEME_COLOURS } from './pageStyle';
import { describePhone, whatsAppAddress } from './phone';

const WORDS = {
  es: {
    call: 'Llamar',
    about: 'Quiénes somos',
    hours: 'Horario',
    closed: 'Cerrado',
    madeWith: 'Página hecha con Orillas',
  },
  en: {
    call: 'Call',
    about: 'About us',
    hours: 'Opening hours',
    closed: 'Closed',
    madeWith: 'Page made with Orillas',
  },
} satisfies Localized<unknown>;

const HANDSET =
  'M6.6 10.8a15 15 0 0 0 6.6 6.6l2.2-2.2a1 1 0 0 1 1-.3 11 11 0 0 0 3.6.6 1 1 0 0 1 1 1V20a1 1 0 0 1-1 1A17 17 0 0 1 3 4a1 1 0 0 1 1-1h3.5a1 1 0 0 1 1 1 11 11 0 0 0 .6 3.6 1 1 0 0 1-.3 1z';
const BUBBLE = 'M12 2a10 10 0 0 0-8.7 15L2 22l5.2-1.3A10 10 0 1 0 12 2z';

const icon = (path: string) =>
  html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}" /></svg>`;

export function monogram(name: string): string {
  const initials = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  // "Flores de Marta" gives FM.
  const capitals = initials.filter((initial) => initial === initial.toUpperCase());
  return (capitals.length > 0 ? capitals : initials).slice(0, 2).join('').toUpperCase();
}

function contact(phone: string, { hasWhatsApp, language }: PageContent): Html {
  return html`<nav>
    <a href="tel:${phone}">${icon(HANDSET)}${WORDS[language].call}</a>
    ${hasWhatsApp && html`<a href="${whatsAppAddress(phone)}">${icon(BUBBLE)}WhatsApp</a>`}
    <p>${describePhone(phone).text}</p>
  </nav>`;
}

function openingHours({ hours, language }: PageContent): Html {
  const rows = weekTable(hours, language).map(
    ({ days, times }) =>
      html`<div>
        <dt>${days}</dt>
        <dd>${times.join('\n') || WORDS[language].closed}</dd>
      </div>`,
  );
  return html`<section>
    <h2>${WORDS[language].hours}</h2>
    <dl>${rows}</dl>
  </section>`;
}

/** The whole document, for the public address and for the builder's preview alike. */
export function businessPageHtml(page: PageContent, url: string, logoUrl: string | null): Html {
  const words = WORDS[page.language];
  const summary = excerpt(page.description, 150);
  const logo = logoUrl
    ? html`<img class="logo" src="${logoUrl}" alt="" />`
    : html`<div class="logo" aria-hidden="true">${monogram(page.name)}</div>`;
  return html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.name}</title>
        <meta name="description" content="${summary}" />
        <meta name="theme-color" content="${THEME_COLOURS[page.theme].deep}" />
        <link rel="icon" href="${logoUrl ?? 'data:,'}" />
        <link rel="canonical" href="${url}" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${page.name}" />
        <meta property="og:description" content="${summary}" />
        <meta property="og:url" content="${url}" />
        ${logoUrl && html`<meta property="og:image" content="${logoUrl}" />`}
        <meta name="twitter:card" content="summary" />
        <style>
          ${new Html(pageStyle(page.theme))}
        </style>
      </head>
      <body>
        <header>
          ${logo}
          <h1>${page.name}</h1>
          <svg viewBox="0 0 400 40" preserveAspectRatio="none" aria-hidden="true">
            <path opacity=".25" d="M0 10q100 24 200 4t200 2v24H0z" />
            <path d="M0 28q100-22 200-3t200-3v18H0z" />
          </svg>
        </header>
        <main>
          ${page.phone && contact(page.phone, page)}
          <article>
            <section>
              <h2>${words.about}</h2>
              <p>${page.description}</p>
            </section>
            ${page.hours.length > 0 && openingHours(page)}
          </article>
        </main>
        <footer>${words.madeWith}</footer>
      </body>
    </html>`;
}
