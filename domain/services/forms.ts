import * as z from 'zod';
import { refuseInput } from '../api/problem';
import { phone } from '../business/phone';
import { count, day, line, paragraphs } from '../common/schemas';
import { fullName, recordsForm, type RecordsForm } from './records';

export const SERVICE_TYPES = ['insurance', 'taxes', 'documents', 'migrationAdvice'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const DETAILS_MAX = 1500;

export const SERVICE_CHOICES = {
  incomeKind: ['employee', 'selfEmployed', 'both', 'unsure'],
  household: ['single', 'singleWithDependents', 'married', 'marriedWithDependents'],
  task: ['translation', 'form', 'certificate', 'powerOfAttorney', 'other'],
  topic: ['adjustment', 'i220a', 'asylum', 'workPermit', 'family', 'citizenship', 'court', 'other'],
} as const;

export type ChoiceFieldName = keyof typeof SERVICE_CHOICES;

export function isChoiceField(name: string): name is ChoiceFieldName {
  return name in SERVICE_CHOICES;
}

const zipCode = line(1, 20).transform(
  (typed, context) =>
    /^(\d{5})([ -]?\d{4})?$/.exec(typed)?.[1] ?? refuseInput(context, 'zipFormat'),
);

/** Whole dollars as people type them: "$24,000.00", "24.000 USD", "24 mil". */
const dollars = z
  .union([z.number(), z.string().overwrite(withoutCurrency)])
  .pipe(count(0, 10_000_000));

function withoutCurrency(typed: string): string {
  return typed.replace(/us\$|\$|usd|d[oó]l+are?s/gi, '').replace(/[.,]\d\d\s*$/, '');
}

const taxYear = line(1, 20).transform((typed, context) =>
  /^20\d\d$/.test(typed) && Number(typed) <= new Date().getUTCFullYear()
    ? typed
    : refuseInput(context, 'taxYearInvalid'),
);

/** Enough for staff to start. Anything more, they ask for if the job turns out to need it. */
export const serviceForms = {
  insurance: z.object({
    zipCode,
    householdSize: count(1, 20),
    yearlyIncome: dollars,
    fullName,
    phone,
  }),
  taxes: z.object({
    taxYear,
    incomeKind: z.enum(SERVICE_CHOICES.incomeKind),
    household: z.enum(SERVICE_CHOICES.household),
    fullName,
    phone,
  }),
  documents: z.object({
    task: z.enum(SERVICE_CHOICES.task),
    details: paragraphs(10, DETAILS_MAX),
    deadline: day.nullable(),
    fullName,
    phone,
  }),
  migrationAdvice: z.object({
    topic: z.enum(SERVICE_CHOICES.topic),
    details: paragraphs(10, DETAILS_MAX),
    deadline: day.nullable(),
    fullName,
    phone,
  }),
} satisfies Record<ServiceType, z.ZodObject>;

export type ServiceField = {
  [Type in ServiceType]: keyof (typeof serviceForms)[Type]['shape'];
}[ServiceType];

/** In the order in which they are asked. */
export function fieldsOf(type: ServiceType): ServiceField[] {
  return Object.keys(serviceForms[type].shape) as ServiceField[];
}

const contentOf = <Type extends string, Form extends z.ZodType>(type: Type, formData: Form) =>
  z.object({ type: z.literal(type), formData });

export const requestContent = z.discriminatedUnion('type', [
  contentOf('insurance', serviceForms.insurance),
  contentOf('taxes', serviceForms.taxes),
  contentOf('documents', serviceForms.documents),
  contentOf('migrationAdvice', serviceForms.migrationAdvice),
  contentOf('records', recordsForm),
]);
export type RequestContent = z.output<typeof requestContent>;
export type RequestType = RequestContent['type'];
export type RequestField = ServiceField | keyof RecordsForm;

/** What was filled in, in the form's order, which the database does not keep. */
export function answersOf({ type, formData }: RequestContent): [RequestField, string][] {
  const given: Partial<Record<RequestField, string | number | null>> = formData;
  const { shape } = type === 'records' ? recordsForm : serviceForms[type];
  return (Object.keys(shape) as RequestField[])
    .map((name): [RequestField, string] => [name, String(given[name] ?? '')])
    .filter(([, answer]) => answer !== '');
}
