import type { Wording } from '@domain/assistants/reply';
import type { Localized } from '@domain/common/language';

/** All that an assistant says besides its guides. */
export const WORDING: Localized<Wording> = {
  es: {
    names: {
      migration: 'Migración',
      dignity: 'Ley Dignidad',
      cooking: 'Cocina cubana',
      customs: 'Aduana',
      citizenship: 'Ciudadanía',
    },
    greeting:
      '¡Hola! Respondo con las guías de Orillas. Escribe tu duda o elige una de estas preguntas.',
    thanks: 'Para eso estamos. Si te queda otra duda, escríbela.',
    elsewhere: (name) =>
      `Esa pregunta es para el asistente de ${name}, que tiene una guía sobre eso.`,
    unsure:
      'No sé si tengo una guía para eso, y no quiero adivinar. Estas preguntas son las más cercanas.',
    unknown:
      'No lo sé: no tengo una guía sobre eso, y no voy a inventarte una respuesta. Prueba con otras palabras o con una de estas preguntas.',
    unconfirmed:
      'No pudimos confirmar estos datos en un texto oficial. Compruébalos antes de actuar.',
    asOf: (day) => `Información al ${day}. Las fuentes pueden ser de meses antes.`,
    disclaimer: 'Esto es orientación general, no es asesoría legal.',
  },
  en: {
    names: {
      migration: 'Migration',
      dignity: 'Dignity Act',
      cooking: 'Cuban cooking',
      customs: 'Customs',
      citizenship: 'Citizenship',
    },
    greeting: 'Hello! I answer from the Orillas guides. Type your question or pick one of these.',
    thanks: 'You are welcome. If you have another question, type it.',
    elsewhere: (name) => `That is a question for the ${name} assistant, which has a guide on it.`,
    unsure:
      'I don’t know whether I have a guide for that, and I won’t guess. These are the nearest questions.',
    unknown:
      'I don’t know: I have no guide on that, and I won’t make up an answer. Try other words or one of these questions.',
    unconfirmed: 'We could not confirm these facts in an official text. Check them before you act.',
    asOf: (day) => `Information as of ${day}. Its sources may be months older.`,
    disclaimer: 'This is general guidance, not legal advice (no es asesoría legal).',
  },
};
