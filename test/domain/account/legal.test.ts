import { describe, expect, it } from 'vitest';
import { legalPages } from '@content/legal';
import { LEGAL_PAGES, legalPage, type LegalPage } from '@domain/account/legal';
import { CODE_MINUTES } from '@domain/account/signIn';
import { NOTICE_KEPT_DAYS } from '@domain/inbox/notice';

const figures = (page: LegalPage) =>
  page.sections.map(({ paragraphs }) => paragraphs.map((text) => text.match(/\d+/g)));

describe.each(LEGAL_PAGES)('the %s page', (name) => {
  const { es, en } = legalPages[name];

  it('fits the schema in both languages', () => {
    expect(legalPage.parse(es)).toEqual(es);
    expect(legalPage.parse(en)).toEqual(en);
  });

  it('has the same paragraphs and figures in both', () => {
    expect(figures(en)).toEqual(figures(es));
  });
});

it('the privacy policy states the periods that the code enforces', () => {
  const policy = JSON.stringify(legalPages.privacy.en);
  expect(policy).toContain(`it lasts ${CODE_MINUTES} minutes`);
  expect(policy).toContain(`on the server for ${NOTICE_KEPT_DAYS} days`);
});
