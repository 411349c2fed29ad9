import type { Topic } from '@domain/assistants/guide';

export const asylum: Topic = {
  title: { es: 'Asilo', en: 'Asylum' },
  assistants: ['migration'],
  subject: 'asilo',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'asylum-deadline',
      sources: ['i589', 'freeLegalHelp'],
      askedAs:
        'asilo, solicitar asilo, plazo asilo, formulario asilo, meses solicitar asilo, fecha límite asilo, cuándo/año solicitar asilo, plazo solicitar asilo',
      es: {
        question: '¿Cuánto tiempo tengo para pedir asilo?',
        answer:
          'El asilo se pide con el formulario I-589 en un plazo máximo de un año desde tu última llegada a Estados Unidos. Las excepciones son pocas.',
        steps: [
          'Cuenta el año desde el día de tu última entrada.',
          'Presentar el I-589 cuesta $100. Después hay una tarifa anual de $105: si sigue sin pagar tras un aviso de 30 días, USCIS rechaza el caso.',
          'Si el año está por cumplirse o ya pasó, busca ayuda legal ahora.',
        ],
      },
      en: {
        question: 'How long do I have to apply for asylum?',
        answer:
          'You apply for asylum on Form I-589 within one year of your last arrival in the United States. The exceptions are narrow.',
        steps: [
          'Count the year from the day of your last entry.',
          'Filing the I-589 costs $100. A yearly fee of $105 follows: if it is unpaid after a 30-day notice, USCIS rejects the case.',
          'If the year is nearly up or has passed, get legal help now.',
        ],
      },
    },
    {
      id: 'asylum-fee',
      sources: ['i589'],
      askedAs:
        'costo asilo, costo solicitar asilo, dinero asilo, asilo gratis, exención asilo, costo exención asilo, costo anual asilo, costo año asilo',
      es: {
        question: '¿Cuánto cuesta pedir asilo?',
        answer:
          'Pedir asilo cuesta $100 al presentar el I-589, y después una tarifa anual que es de $105 desde el 16 de octubre de 2026. No hay exención de pago.',
        steps: [
          'Atiende el aviso de la tarifa anual: si no pagas en el plazo de 30 días, USCIS rechaza el caso.',
          'El primer permiso de trabajo se paga aparte: $570.',
        ],
      },
      en: {
        question: 'How much does it cost to apply for asylum?',
        answer:
          'Asylum costs $100 when you file the I-589, then a yearly fee that is $105 from October 16, 2026. There is no fee waiver.',
        steps: [
          'Watch for the yearly fee notice: if it is unpaid after its 30 days, USCIS rejects the case.',
          'The first work permit is paid separately: $570.',
        ],
      },
    },
    {
      id: 'asylum-work-permit',
      subject: 'permiso de trabajo asilo',
      sources: ['i765'],
      askedAs:
        'permiso de trabajo, costo permiso de trabajo, permiso de trabajo asilo, costo permiso de trabajo asilo, primer permiso de trabajo, trabajar asilo, dinero permiso de trabajo asilo, solicitar permiso de trabajo asilo, exención permiso de trabajo',
      es: {
        question: '¿Cuánto cuesta el permiso de trabajo por asilo?',
        answer:
          'El primer permiso de trabajo de quien pidió asilo cuesta $570, sin exención de pago. Se pide con el formulario I-765.',
        steps: [
          'Mira en la página del I-765 desde cuándo puedes pedirlo.',
          'Para renovaciones u otras categorías, consulta allí la tarifa: no la tenemos.',
        ],
      },
      en: {
        question: 'How much is a work permit for an asylum seeker?',
        answer:
          'An asylum applicant’s first work permit costs $570, with no fee waiver. You apply on Form I-765.',
        steps: [
          'See on the I-765 page how soon you may apply.',
          'For renewals or other categories, check the fee there: we do not have it.',
        ],
      },
    },
    {
      id: 'asylum-unpaid-fee',
      sources: ['i589', 'ar11'],
      askedAs:
        'no pago asilo, no pago anual, no pago tarifa anual asilo, aviso tarifa anual, aviso pagar asilo, tarifa anual, olvidé pagar asilo, falté tarifa anual asilo, no pago 105, 105',
      es: {
        question: '¿Qué pasa si no pago la tarifa anual del asilo?',
        answer:
          'USCIS rechaza el caso de asilo si la tarifa anual sigue sin pagar tras un aviso de 30 días. Es de $105 desde el 16 de octubre de 2026 y no tiene exención.',
        steps: [
          'Paga en cuanto recibas el aviso y guarda el comprobante.',
          'Mantén tu dirección al día para que el aviso te llegue.',
          'Si el plazo ya pasó, busca ayuda legal hoy.',
        ],
      },
      en: {
        question: 'What if I don’t pay the annual asylum fee?',
        answer:
          'USCIS rejects the asylum case if the yearly fee is still unpaid after a 30-day notice. It is $105 from October 16, 2026, with no waiver.',
        steps: [
          'Pay as soon as the notice comes and keep the proof.',
          'Keep your address current so that the notice reaches you.',
          'If the time has run out, get legal help today.',
        ],
      },
    },
    {
      id: 'asylum-late',
      sources: ['freeLegalHelp', 'i589'],
      askedAs:
        'se me pasó año asilo, más de un año asilo, tarde asilo, excepciones plazo asilo, venció plazo asilo, 2/3 años solicitar asilo',
      es: {
        question: 'Se me pasó el año, ¿todavía puedo pedir asilo?',
        answer:
          'Pasado un año desde tu última llegada, solo puedes pedir asilo si entras en una de las pocas excepciones. Eso tiene que valorarlo un abogado.',
        steps: [
          'Busca ayuda legal gratuita sin esperar más.',
          'Lleva la prueba de tu fecha de entrada y de lo que te impidió presentar el I-589.',
        ],
      },
      en: {
        question: 'I missed the one-year deadline. Can I still seek asylum?',
        answer:
          'More than one year after your last arrival, you can apply for asylum only under a narrow exception. A lawyer has to judge that.',
        steps: [
          'Get free legal help without waiting any longer.',
          'Bring proof of your entry date and of what kept you from filing the I-589.',
        ],
      },
    },
  ],
};
