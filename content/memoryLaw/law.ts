import type { Localized } from '@domain/common/language';
import type { Source } from '@domain/migration/source';

const asOf = '2026-10';

export const MEMORY_SOURCES = {
  law: { url: 'https://www.boe.es/buscar/act.php?id=BOE-A-2022-17099', asOf },
  instruction: { url: 'https://www.boe.es/diario_boe/txt.php?id=BOE-A-2022-17470', asOf },
  civilCode: { url: 'https://www.boe.es/buscar/act.php?id=BOE-A-1889-4763', asOf },
} satisfies Record<string, Source>;

export const MEMORY_NOTES = {
  closed: {
    es: 'El plazo cerró el 22 de octubre de 2025. Solo pueden seguir quienes ya habían presentado la solicitud, o pidieron cita a tiempo y tienen el comprobante.',
    en: 'The deadline passed on October 22, 2025. Only people who had already applied, or asked for an appointment in time and hold the receipt, may go on.',
  },
  caution: {
    es: 'El 10 de septiembre de 2026 el Tribunal Supremo suspendió de forma provisional el voto exterior de unas 163.000 personas nacionalizadas por la presunción de exilio de la Instrucción, y lo mantuvo en octubre. No se conoce una sentencia final, ni que se haya anulado la Instrucción o alguna nacionalidad.',
    en: "On September 10, 2026 Spain's Supreme Court provisionally suspended the overseas vote of some 163,000 people nationalized through the Instruction's presumption of exile, and it kept that in October. No final ruling is known, nor any annulment of the Instruction or of anyone's nationality.",
  },
  strongestCaution: {
    es: 'La vía de un abuelo que salió antes del 18 de julio de 1936 depende por entero de esa Instrucción: habla con un abogado antes de tomar decisiones.',
    en: 'The route through a grandparent who left before July 18, 1936 rests wholly on that Instruction: talk to a lawyer before you make decisions.',
  },
  missingPapers: {
    es: 'La lista que vale es la de tu consulado. Si te piden un papel que falta, tienes 30 días naturales para entregarlo.',
    en: "Your consulate's list is the one that counts. If it asks for a missing paper, you have 30 calendar days to hand it in.",
  },
} satisfies Record<string, Localized>;

/** Articles of the Civil Code, which the Memory Law's deadline does not touch. */
export const OPEN_ROUTES: { article: string; who: Localized }[] = [
  {
    article: '17',
    who: {
      es: 'Tu padre o tu madre era español cuando naciste.',
      en: 'Your father or mother was Spanish when you were born.',
    },
  },
  {
    article: '20.1.a',
    who: {
      es: 'Estás o estuviste bajo la patria potestad de un español. Por lo general, hasta los 20 años.',
      en: "You are or were under a Spaniard's parental authority. Generally until age 20.",
    },
  },
  {
    article: '20.1.b',
    who: {
      es: 'Tu padre o tu madre fue originariamente español y además nació en España. Sin límite de edad.',
      en: 'Your father or mother was originally Spanish and was also born in Spain. No age limit.',
    },
  },
  {
    article: '22.2.f',
    who: {
      es: 'Eres hijo o nieto de un español de nacimiento: 1 año de residencia legal en España.',
      en: 'You are the child or grandchild of someone born Spanish: 1 year of legal residence in Spain.',
    },
  },
  {
    article: '22.1',
    who: {
      es: 'Eres cubano de origen: 2 años de residencia legal en España.',
      en: 'You are Cuban by origin: 2 years of legal residence in Spain.',
    },
  },
];
