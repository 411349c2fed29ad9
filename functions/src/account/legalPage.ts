import { LEGAL_PAGES, LEGAL_VERSION } from '@domain/account/legal';
import { html } from '@domain/common/html';
import { LANGUAGES } from '@domain/common/language';
import { endpoint, lastSegment } from '../platform/endpoint';
import { brandedPage, sendMissingPage, sendPage } from '../platform/publicPage';
import { setting } from '../platform/settings';

/** The stores ask for the policy, and for a way to request deletion, at a web address. */
export const legal = endpoint(
  { methods: ['GET', 'HEAD'], needs: 'read' },
  async (request, response) => {
    const name = LEGAL_PAGES.find((page) => page === lastSegment(request));
    if (!name) return sendMissingPage(response);
    const page = (await import('@content/legal')).legalPages[name];
    const contact = setting('ORILLAS_CONTACT_EMAIL');

    const versions = LANGUAGES.map((language) => {
      const { title, summary, sections } = page[language];
      return html`<section id="${language}" lang="${language}">
        ${language !== 'es' && html`<h1>${title}</h1>`}
        <p class="panel">${summary}</p>
        ${sections.map(({ heading, paragraphs }) => [
          html`<h2>${heading}</h2>`,
          paragraphs.map((text) => html`<p>${text}</p>`),
        ])}
        ${contact && html`<a class="button" href="mailto:${contact}">${contact}</a>`}
      </section>`;
    });
    const body = html`<p class="muted">${LEGAL_VERSION} · <a href="#en" lang="en">English</a></p>
      ${versions}`;
    sendPage(response, brandedPage({ title: page.es.title, description: page.es.summary, body }));
  },
);
