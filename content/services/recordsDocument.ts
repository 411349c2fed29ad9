import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { formatCaseNumber } from '@domain/cases/caseNumber';
import { countryName } from '@domain/common/countries';
import { Html, html } from '@domain/common/html';
import type { Language, Localized } from '@domain/common/language';
import type { Day } from '@domain/common/time';
import { perjuryDeclaration, type AgencyGuide, type RecordsForm } from '@domain/services/records';
import { AGENCY_GUIDES } from './agencies';
import { filingSteps, NOTHING_FILED } from './filing';

const WORDING = {
  es: {
    title: 'Tu solicitud de expediente',
    keep: 'Esta página es para ti. La solicitud empieza en la siguiente, en inglés.',
    where: 'Dónde se presenta',
    byMail: 'O por correo postal:',
    how: 'Cómo presentarla',
    tips: 'Conviene saber',
    asOf: 'Orientación general, no es asesoría legal. Datos del',
  },
  en: {
    title: 'Your records request',
    keep: 'This page is for you. The request starts on the next one.',
    where: 'Where to file it',
    byMail: 'Or by mail:',
    how: 'How to file it',
    tips: 'Good to know',
    asOf: 'General guidance, not legal advice. Facts as of',
  },
} satisfies Localized<object>;

/** In points. iOS takes it as an option; Android and browsers read it from the styles. */
export const PAGE_MARGIN = 54;

const STYLES = new Html(`<style>
  @page { size: letter; margin: ${PAGE_MARGIN}pt; }
  body { margin: 0; color: #111827; font: 11pt/1.45 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0 0 4pt; color: #06285c; font: bold 20pt/1.2 Georgia, serif; }
  h2 { margin: 16pt 0 6pt; color: #06285c; font-size: 12pt; break-after: avoid; }
  p, ol, ul { margin: 0 0 6pt; }
  ol, ul { padding-left: 18pt; }
  li { margin-bottom: 4pt; }
  a { color: #06285c; font-weight: bold; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, .signing { break-inside: avoid; }
  th, td { padding: 4pt 0; border-bottom: 0.5pt solid #c9ced8; text-align: left; vertical-align: top; }
  th { width: 32%; font-weight: normal; }
  th, .quiet { color: #5b6474; }
  .notice { margin: 16pt 0; padding: 10pt 14pt; border: 1.5pt solid #a84b00; border-radius: 8pt; }
  .notice strong { display: block; color: #a84b00; font-size: 13pt; }
  .footnote { margin-top: 20pt; font-size: 9pt; }
  .request { page-break-before: always; }
  .blanks { display: flex; gap: 24pt; margin-top: 40pt; }
  .blanks span { flex: 1; padding-top: 3pt; border-top: 0.75pt solid; }
</style>`);

const inWords = (day: Day, language: Language) =>
  language === 'es'
    ? format(parseISO(day), 'PPP', { locale: es })
    : format(parseISO(day), 'MMMM d, y');

const link = (url: string) => html`<a href="${url}">${url}</a>`;
const lines = (texts: string[]) => texts.map((text) => html`<br />${text}`);

function instructions(guide: AgencyGuide, language: Language) {
  const words = WORDING[language];
  const steps = filingSteps(guide).map((step) => html`<li>${step[language]}</li>`);
  const tips = guide.tips.map(
    ({ text, url }) => html`<li>${text[language]} ${url && link(url)}</li>`,
  );
  return html`<section>
    <h1>${words.title}</h1>
    <p class="quiet">${words.keep}</p>
    <p class="notice">
      <strong>${NOTHING_FILED.title[language]}</strong> ${NOTHING_FILED.body[language]}
    </p>
    <h2>${words.where}</h2>
    <p>${guide.addressee}<br />${link(guide.portal)}</p>
    ${guide.postalAddress && html`<p>${words.byMail}${lines(guide.postalAddress)}</p>`}
    <h2>${words.how}</h2>
    <ol>
      ${steps}
    </ol>
    ${
      tips.length > 0 &&
      html`<h2>${words.tips}</h2>
        <ul>
          ${tips}
        </ul>`
    }
    <p class="quiet footnote">${words.asOf} ${inWords(guide.asOf, language)}.</p>
  </section>`;
}

function request(form: RecordsForm, guide: AgencyGuide) {
  const details = Object.entries({
    'Full name': form.fullName,
    'Other names used': form.otherNames,
    'Date of birth': inWords(form.birthDay, 'en'),
    'Place of birth': form.birthPlace,
    'Country of birth': countryName(form.birthCountry, 'en'),
    'Country of citizenship': countryName(form.citizenship, 'en'),
    'A-number': form.aNumber && formatCaseNumber({ kind: 'court', number: form.aNumber }),
    'Hearing location': form.agency === 'eoir' && form.hearingLocation,
    'Current address': `${form.address}, ${countryName(form.addressCountry, 'en')}`,
  }).map(
    ([label, value]) =>
      value &&
      html`<tr>
        <th>${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  const records = form.recordsWanted.split('\n').map((text) => text && html`<li>${text}</li>`);
  return html`<section class="request" lang="en">
    <h1>Freedom of Information Act request</h1>
    ${
      guide.isOnlineOnly &&
      html`<p class="quiet">
        Worksheet: nothing has been filed. File it online at ${link(guide.portal)}
      </p>`
    }
    <p>To: ${guide.addressee}${lines(guide.postalAddress ?? [])}</p>
    <h2>Records requested</h2>
    <p>
      Under the Freedom of Information Act, and the Privacy Act where it applies to me, I request a
      copy of these records about myself:
    </p>
    <ul>
      ${records}
    </ul>
    <h2>Requester</h2>
    <table>
      ${details}
    </table>
    <div class="signing">
      <h2>Declaration under 28 U.S.C. 1746</h2>
      <p>
        I am ${form.fullName}, the person named in this request.
        ${perjuryDeclaration(form.addressCountry)}
      </p>
      <p class="blanks"><span>Executed on (date)</span><span>Signature</span></p>
    </div>
  </section>`;
}

/** The pages to print: instructions in the reader's language, then the request in English. */
export function recordsDocument(form: RecordsForm, language: Language): string {
  const guide = AGENCY_GUIDES[form.agency];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>FOIA ${guide.shortName[language]}</title>
        ${STYLES}
      </head>
      <body>
        ${instructions(guide, language)} ${request(form, guide)}
      </body>
    </html>`.markup;
}
