import { expect, it } from 'vitest';
import { activistInput, publicEntry } from '@domain/activists/activist';
import { check } from '@domain/api/problem';

const entry = {
  name: '  Ángela  Ejemplo ',
  role: 'Periodista',
  region: 'Holguín',
  summary: 'Persona inventada que documenta la falta de agua.',
  sourceLinks: ['example.org/perfil', 'https://example.org/perfil'],
  basis: 'consent',
  basisNote: 'Lo autorizó por escrito.',
};
const problemWith = (change: object) => check(activistInput, { ...entry, ...change }).problems?.[0];

it('publishes a tidy entry without its basis', () => {
  const published = publicEntry(activistInput.parse(entry), 5);
  expect(published).toMatchObject({
    name: 'Ángela Ejemplo',
    sortName: 'angela ejemplo',
    sourceLinks: ['https://example.org/perfil'],
    terms: expect.arrayContaining(['ange', 'holguin', 'periodista']),
  });
  expect(JSON.stringify(published)).not.toMatch(/consent|autorizó/);
});

it.each([
  [{ sourceLinks: [] }, 'sourceNeeded'],
  [{ sourceLinks: [' '] }, 'required'],
  [{ sourceLinks: ['javascript:alert(1)'] }, 'addressNotWeb'],
  [{ basis: '' }, 'required'],
  [{ basisNote: '' }, 'required'],
  [{ phone: '55550100' }, 'invalid'],
])('refuses %o', (change, reason) => {
  expect(problemWith(change)?.reason).toBe(reason);
});

it.each([
  'al +53 5 555 0100',
  'al (305) 555-0100',
  'en angela@example.org',
  'en Calle Inventada #12',
  'en Muestra e/ Uno y Dos',
])('refuses a summary that says they can be found %s', (where) => {
  expect(problemWith({ summary: `Se le puede localizar ${where}.` })).toMatchObject({
    reason: 'contactDetails',
    field: 'summary',
  });
});

it.each([
  'en 2019-2022',
  'el 11-07-2021',
  'el 2021-07-11',
  'con 1.000.000 de firmas',
  'en la calle',
])('takes "%s" for no contact detail', (when) =>
  expect(problemWith({ summary: `Organizó una campaña ${when}.` })).toBeUndefined(),
);
