import type { Topic } from '@domain/assistants/guide';

export const naturalization: Topic = {
  title: { es: 'Pedir la ciudadanía', en: 'Applying for citizenship' },
  assistants: ['citizenship'],
  subject: 'ciudadanía',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'n400-requirements',
      sources: ['n400'],
      tools: ['simulator'],
      askedAs:
        'ciudadanía, requisitos ciudadanía, solicitar ciudadanía, formulario ciudadanía, pasos ciudadanía, edad mínima ciudadanía, edad solicitar ciudadanía, 18 años ciudadanía',
      es: {
        question: '¿Cuáles son los requisitos para la ciudadanía?',
        answer:
          'Para la ciudadanía necesitas tener 18 años, 5 años de residente (3 si tu cónyuge es ciudadano), 30 meses de presencia en el país (18 por matrimonio), 3 meses en tu estado y buena conducta moral.',
        steps: [
          'Repasa tus viajes: una ausencia de más de 6 meses pone en riesgo la solicitud.',
          'Presenta el formulario N-400.',
          'Prepárate para el inglés y el examen de cívica.',
        ],
      },
      en: {
        question: 'What are the requirements for citizenship?',
        answer:
          'For citizenship you must be 18, a resident for 5 years (3 if married to a citizen), present in the country for 30 months (18 by marriage), 3 months in your state, and of good moral character.',
        steps: [
          'Go over your trips: an absence of over 6 months puts the application at risk.',
          'File Form N-400.',
          'Prepare for the English and civics tests.',
        ],
      },
    },
    {
      id: 'n400-fee',
      asOf: '2026-10-22',
      sources: ['n400'],
      askedAs:
        'costo ciudadanía, costo solicitar ciudadanía, dinero ciudadanía, costo ciudadanía internet, costo ciudadanía papel, costo formulario ciudadanía, costo examen, barato/descuento internet/correo/papel ciudadanía',
      es: {
        question: '¿Cuánto cuesta la ciudadanía?',
        answer:
          'El formulario N-400 cuesta $710 por internet y $760 en papel. La tarifa reducida es de $380.',
        steps: [
          'Confirma la tarifa antes de pagar: hay una subida propuesta que no estaba en vigor el 22 de octubre de 2026.',
        ],
      },
      en: {
        question: 'How much does citizenship cost?',
        answer: 'Form N-400 costs $710 online and $760 on paper. The reduced fee is $380.',
        steps: [
          'Confirm the fee before paying: a proposed rise was not in force on October 22, 2026.',
        ],
      },
    },
    {
      id: 'n400-when',
      sources: ['n400'],
      askedAs:
        'cuándo solicitar ciudadanía, cuándo ciudadanía, años residencia ciudadanía, cuánto tiempo residencia ciudadanía, años residencia solicitar ciudadanía, esperar ciudadanía, 90 días ciudadanía, solicitar antes ciudadanía, solicitar antes 5 años ciudadanía, fecha tarjeta ciudadanía, cuentan 5 años ciudadanía, años meses residente solicitar ciudadanía, fecha residencia ciudadanía, rollback ciudadanía, años ciudadanía',
      es: {
        question: '¿Cuándo puedo pedir la ciudadanía?',
        answer:
          'Puedes pedir la ciudadanía a los 5 años de residente, o a los 3 si tu cónyuge es ciudadano. Al parecer, el N-400 se puede presentar 90 días antes, contando desde la fecha de tu tarjeta; esto último no lo hemos confirmado.',
        steps: [
          'Mira en tu tarjeta desde cuándo eres residente.',
          'Confirma tu fecha en la página del N-400 antes de presentar.',
        ],
      },
      en: {
        question: 'When can I apply for citizenship?',
        answer:
          'You can apply after 5 years as a resident, or 3 if married to a citizen. The N-400 may apparently be filed 90 days early, counting from the date on your card; we have not confirmed that last point.',
        steps: [
          'See on your card since when you are a resident.',
          'Confirm your date on the N-400 page before filing.',
        ],
      },
    },
    {
      id: 'n400-marriage',
      sources: ['n400'],
      askedAs:
        'esposa ciudadanía, esposa ciudadanía años, esposa ciudadanía cuándo solicitar, esposa ciudadanía años residencia, esposa esperar ciudadanía, 3 años ciudadanía, esposa ciudadanía solicitar/plazo, esposa ciudadanía 3 años residencia',
      es: {
        question: '¿Cuánto espero si mi cónyuge es ciudadano?',
        answer:
          'Si tu cónyuge es ciudadano, se piden 3 años de residente en vez de 5, y 18 meses de presencia en el país en vez de 30.',
        steps: [
          'También debes tener al menos 18 años, llevar 3 meses en tu estado y tener buena conducta moral.',
          'Lee en la página del N-400 las condiciones sobre el matrimonio.',
        ],
      },
      en: {
        question: 'How long do I wait if I am married to a citizen?',
        answer:
          'If you are married to a citizen, you need 3 years as a resident instead of 5, and 18 months of presence instead of 30.',
        steps: [
          'You must also be 18, have 3 months in your state and be of good moral character.',
          'Read the conditions on the marriage on the N-400 page.',
        ],
      },
    },
    {
      id: 'n400-absences',
      sources: ['n400', 'freeLegalHelp'],
      askedAs:
        'viajes ciudadanía, meses fuera ciudadanía, fuera país ciudadanía, cuánto tiempo fuera ciudadanía, ausencia ciudadanía, presencia física, meses afecta ciudadanía, estuve meses ciudadanía, quedé meses ciudadanía, meses presencia ciudadanía, meses físicamente, fuera ciudadanía, 6/7/8/9/10 meses ciudadanía, año fuera ciudadanía, viajar meses ciudadanía, viajar residente ciudadanía',
      es: {
        question: '¿Los viajes fuera del país afectan mi ciudadanía?',
        answer:
          'Una ausencia de más de 6 meses pone en riesgo la solicitud de ciudadanía. Además, debes sumar 30 meses de presencia física en Estados Unidos, o 18 si la pides por matrimonio con un ciudadano.',
        steps: [
          'Anota la salida y el regreso de cada viaje.',
          'Si alguno pasó de 6 meses, consulta a un abogado antes de presentar.',
        ],
      },
      en: {
        question: 'Do trips abroad affect my citizenship?',
        answer:
          'An absence of over 6 months puts a citizenship application at risk. You also need 30 months of physical presence in the United States, or 18 if you apply as a citizen’s spouse.',
        steps: [
          'Write down when you left and returned on each trip.',
          'If any lasted over 6 months, see a lawyer before filing.',
        ],
      },
    },
    {
      id: 'n400-state',
      sources: ['n400', 'ar11'],
      askedAs:
        'mudanza estado ciudadanía, mudanza solicitar ciudadanía, vivir estado ciudadanía, meses estado ciudadanía, mudanza mes ciudadanía',
      es: {
        question: 'Me mudé de estado, ¿puedo pedir ya la ciudadanía?',
        answer: 'Para pedir la ciudadanía necesitas llevar 3 meses viviendo en el estado.',
        steps: [
          'Guarda una prueba de la fecha de tu mudanza.',
          'Tienes 10 días para dar tu nueva dirección a USCIS.',
        ],
      },
      en: {
        question: 'I moved to another state. Can I apply for citizenship yet?',
        answer: 'To apply for citizenship you must have lived in the state for 3 months.',
        steps: ['Keep proof of the date you moved.', 'Give USCIS your new address within 10 days.'],
      },
    },
    {
      id: 'n400-character',
      sources: ['n400', 'freeLegalHelp'],
      askedAs:
        'antecedentes ciudadanía, conducta moral, carácter moral, multa ciudadanía, antecedentes solicitar ciudadanía, deuda ciudadanía',
      es: {
        question: '¿Los antecedentes afectan la ciudadanía?',
        answer:
          'La ciudadanía exige buena conducta moral. No podemos decirte cómo pesa un antecedente, una multa o una deuda concreta: eso lo tiene que ver un abogado.',
        steps: [
          'Reúne los papeles de cada incidente.',
          'Consulta antes de presentar el N-400, no después.',
        ],
      },
      en: {
        question: 'Does a criminal record affect citizenship?',
        answer:
          'Citizenship requires good moral character. We cannot tell you how a particular offence, ticket or debt weighs: a lawyer has to look at that.',
        steps: [
          'Gather the papers for each incident.',
          'Get advice before filing the N-400, not after.',
        ],
      },
    },
    {
      id: 'n400-fee-rise',
      asOf: '2026-10-22',
      sources: ['n400'],
      askedAs:
        'subir ciudadanía, subir costo ciudadanía, nuevo costo ciudadanía, 1280, 1330, subir dinero ciudadanía, costo ciudadanía 1300/1280/1330',
      es: {
        question: '¿Va a subir el precio de la ciudadanía?',
        answer:
          'El 23 de junio de 2026 se propuso subir el N-400 a $1,280 por internet y $1,330 en papel. Era solo una propuesta: el 22 de octubre de 2026 seguía costando $710 y $760.',
        steps: ['Mira la tarifa vigente en la página del N-400 el día que presentes.'],
      },
      en: {
        question: 'Is the citizenship fee going up?',
        answer:
          'On June 23, 2026, a rise to $1,280 online and $1,330 on paper was proposed for the N-400. It was only a proposal: on October 22, 2026, the fees were still $710 and $760.',
        steps: ['Check the current fee on the N-400 page on the day you file.'],
      },
    },
    {
      id: 'n400-reduced-fee',
      asOf: '2026-10-22',
      sources: ['n400'],
      askedAs:
        'descuento ciudadanía, costo descuento ciudadanía, ciudadanía gratis, bajos ingresos ciudadanía, pagar menos ciudadanía, exención costo ciudadanía, no pago ciudadanía',
      es: {
        question: '¿Hay una tarifa reducida para la ciudadanía?',
        answer:
          'El N-400 tiene una tarifa reducida de $380, frente a $710 por internet o $760 en papel.',
        steps: ['Mira en la página del N-400 quién puede pedirla: no tenemos esas condiciones.'],
      },
      en: {
        question: 'Is there a reduced fee for citizenship?',
        answer: 'The N-400 has a reduced fee of $380, against $710 online or $760 on paper.',
        steps: ['See on the N-400 page who may ask for it: we do not have those conditions.'],
      },
    },
  ],
};
