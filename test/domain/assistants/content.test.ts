import { expect, it } from 'vitest';
import { LIBRARY } from '@content/guides';
import { WRITTEN_GUIDES } from '@content/guides/written';
import { correctedGuide, guideCorrection } from '@domain/assistants/corrections';
import { documentId } from '@domain/common/schemas';

const { guides, starters, lastResorts } = LIBRARY;
const idsOf = (some) => some.map(({ id }) => id);
const asForm = ({ es, en, asOf }) => ({
  es: { ...es, steps: es.steps.join('\n') },
  en: { ...en, steps: en.steps.join('\n') },
  asOf,
  isUnconfirmed: false,
});

it('gives every guide its own id, fit to be reported', () => {
  expect(new Set(idsOf(guides)).size).toBe(guides.length);
  expect(idsOf(guides).filter((id) => !documentId.safeParse(id).success)).toEqual([]);
});

it('writes every guide within the limits of the staff’s form, with the same steps in both languages', () => {
  for (const guide of WRITTEN_GUIDES) {
    expect(guideCorrection.parse(asForm(guide))).toMatchObject({ es: guide.es, en: guide.en });
    expect(guide.es.steps.length, guide.id).toBeGreaterThan(0);
    expect(guide.en.steps, guide.id).toHaveLength(guide.es.steps.length);
  }
});

it('states the same figures in both languages, beside an official link', () => {
  const figures = (text) => [...new Set(JSON.stringify(text).match(/\d+/g))].sort();
  for (const { id, es, en, links, assistants } of WRITTEN_GUIDES) {
    if (assistants.includes('cooking')) continue;
    expect(figures(en), id).toEqual(figures(es));
    expect(new URL(links[0].address).host, id).toMatch(
      /(\.gov|\.gob\.cu|boe\.es|securerelease\.us)$/,
    );
  }
});

it('says in every Dignity guide that it is not a law', () => {
  for (const { id, es, en } of guides.filter(({ id }) => id.startsWith('dignity'))) {
    expect(es.answer, id).toMatch(/no (es )?una ley/i);
    expect(en.answer, id).toContain('not a law');
  }
});

it('offers only guides of the assistant’s own', () => {
  for (const [assistant, ids] of Object.entries(starters)) {
    const own = guides.filter(({ assistants }) => assistants.includes(assistant));
    expect(idsOf(own)).toEqual(expect.arrayContaining([...ids, lastResorts[assistant]]));
  }
});

it('lets a release with a later date take over from a correction', () => {
  const [guide] = WRITTEN_GUIDES;
  const es = { ...guide.es, answer: 'Corregida.' };
  const corrections = { links: {}, guides: { [guide.id]: { ...guide, es } } };
  expect(correctedGuide(guide, corrections).es).toEqual(es);
  expect(correctedGuide({ ...guide, asOf: '2999-01-01' }, corrections).es).toEqual(guide.es);
});
