import type { Link } from '@domain/assistants/guide';
import type { Recipe } from '@domain/recipes/recipe';
import { CIVICS_SOURCES } from '../civics';

type Entry = readonly [address: string, es: string, en: string];

const uscisForm = (form: string): Entry => [
  `https://www.uscis.gov/${form.toLowerCase()}`,
  `Formulario ${form}`,
  `Form ${form}`,
];

const SOURCES: Record<string, Entry> = {
  freeLegalHelp: [
    'https://www.justice.gov/eoir/List-of-Pro-Bono-Legal-Service-Providers-icor',
    'Lista de ayuda legal gratuita',
    'List of free legal help',
  ],
  courtCaseStatus: [
    'https://acis.eoir.justice.gov/es/',
    'ACIS: tu caso en la corte',
    'ACIS: your court case',
  ],
  courtHearings: [
    'https://www.justice.gov/eoir/find-immigration-court-and-access-internet-based-hearings',
    'Cortes y audiencias por internet',
    'Courts and online hearings',
  ],
  courtForms: [
    'https://respondentaccess.eoir.justice.gov/es/forms/',
    'Formulario EOIR-33',
    'Form EOIR-33',
  ],
  uscisCaseStatus: ['https://egov.uscis.gov/', 'Estado de tu caso en USCIS', 'USCIS case status'],
  ar11: uscisForm('AR-11'),
  i131: uscisForm('I-131'),
  i485: uscisForm('I-485'),
  i589: uscisForm('I-589'),
  i765: uscisForm('I-765'),
  n400: uscisForm('N-400'),
  cubanAdjustment: [
    'https://www.uscis.gov/green-card/green-card-eligibility/green-card-for-a-cuban-native-or-citizen',
    'Residencia para cubanos',
    'Green card for Cubans',
  ],
  familyParole: [
    'https://www.uscis.gov/humanitarian/humanitarian-parole/the-cuban-family-reunification-parole-program',
    'Parole de reunificación familiar',
    'Family reunification parole',
  ],
  entryBan: [
    'https://travel.state.gov/content/travel/en/News/visas-news/suspension-of-visa-issuance-to-foreign-nationals-to-protect-the-security-of-the-united-states.html',
    'Suspensión de visas',
    'Suspension of visas',
  ],
  uscisHold: [
    'https://www.uscis.gov/newsroom/alerts/court-order-on-hold-policies',
    'Aviso de USCIS sobre la pausa',
    'USCIS alert on the hold',
  ],
  healthDates: [
    'https://www.healthcare.gov/quick-guide/dates-and-deadlines/',
    'Fechas del seguro médico',
    'Health insurance dates',
  ],
  dhsRecords: ['https://www.dhs.gov/foia', 'FOIA del DHS', 'DHS FOIA'],
  uscisRecords: ['https://first.uscis.gov/', 'FOIA de USCIS', 'USCIS FOIA'],
  secureRelease: ['https://securerelease.us/', 'FOIA de CBP e ICE', 'CBP and ICE FOIA'],
  i94: ['https://i94.cbp.dhs.gov/', 'Tu I-94', 'Your I-94'],
  courtRecords: ['https://foia.eoir.justice.gov/', 'FOIA de la corte (EOIR)', 'Court (EOIR) FOIA'],
  stateRecords: [
    'https://foia.state.gov/',
    'FOIA del Departamento de Estado',
    'State Department FOIA',
  ],
  memoryLaw: [
    'https://www.boe.es/buscar/act.php?id=BOE-A-2022-17099',
    'Ley de Memoria Democrática',
    'Democratic Memory law',
  ],
  memoryInstruction: [
    'https://www.boe.es/diario_boe/txt.php?id=BOE-A-2022-17470',
    'Instrucción sobre la Ley de Memoria',
    'Instruction on the Memory law',
  ],
  civilCode: [
    'https://www.boe.es/buscar/act.php?id=BOE-A-1889-4763',
    'Código Civil de España',
    'Spain’s Civil Code',
  ],
  dignityBill: [
    'https://www.congress.gov/bill/119th-congress/house-bill/4393',
    'Proyecto H.R. 4393',
    'Bill H.R. 4393',
  ],
  dignitySponsor: [
    'https://salazar.house.gov/dignity-act',
    'Página de la congresista Salazar',
    'Representative Salazar’s page',
  ],
  customs: ['https://www.aduana.gob.cu/', 'Aduana de Cuba', 'Cuban Customs'],
  dviajeros: ['https://dviajeros.mitrans.gob.cu/', 'Formulario D’Viajeros', 'D’Viajeros form'],
  civics2008: [
    CIVICS_SOURCES['2008'].url,
    'Las 100 preguntas de 2008',
    'The 100 questions of 2008',
  ],
  civics2025: [
    CIVICS_SOURCES['2025'].url,
    'Las 128 preguntas de 2025',
    'The 128 questions of 2025',
  ],
  civicsUpdates: [CIVICS_SOURCES.officeHolders.url, 'Actualizaciones del examen', 'Test updates'],
};

const TOOLS: Record<string, Entry> = {
  cases: ['/migration/cases', 'Mis casos', 'My cases'],
  courts: ['/migration/courts', 'Directorio de cortes', 'Court directory'],
  records: ['/migration/records', 'Pedir tu expediente', 'Request your records'],
  simulator: ['/migration/citizenship', 'Simulador de ciudadanía', 'Citizenship simulator'],
  memoryLaw: ['/migration/memory-law', 'Comprobar la Ley de Memoria', 'Memory law check'],
  services: ['/services', 'Servicios profesionales', 'Professional services'],
  recipes: ['/recipes', 'Recetas', 'Recipes'],
};

function linkIn(entries: Record<string, Entry>, id: string): Link {
  const entry = entries[id];
  if (!entry) throw new Error(`content/guides/links.ts has no link named "${id}"`);
  const [address, es, en] = entry;
  return { id, address, label: { es, en } };
}

export const sourceLink = (id: string) => linkIn(SOURCES, id);
export const toolLink = (id: string) => linkIn(TOOLS, id);

export const SOURCE_LINKS = Object.keys(SOURCES).map(sourceLink);

export function recipeLink({ id, title }: Recipe): Link {
  return {
    id,
    address: `/recipes/${id}`,
    label: { es: `Receta: ${title.es}`, en: `Recipe: ${title.en}` },
  };
}
