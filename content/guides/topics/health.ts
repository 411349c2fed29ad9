import type { Topic } from '@domain/assistants/guide';

export const health: Topic = {
  title: { es: 'Seguro médico', en: 'Health insurance' },
  assistants: ['migration'],
  subject: 'obamacare',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'health-dates',
      sources: ['healthDates'],
      tools: ['services'],
      askedAs:
        'obamacare, plazo obamacare, inscribirme obamacare, fecha obamacare, cuándo empieza obamacare, obamacare terminó/cierra/cuándo',
      es: {
        question: '¿Hasta cuándo puedo inscribirme en el Obamacare?',
        answer:
          'La inscripción en HealthCare.gov va del 1 de noviembre de 2026 al 15 de enero de 2027. Si te inscribes en enero, a más tardar el día 15, la cobertura empieza el 1 de febrero.',
        steps: [
          'Confirma la fecha en la página oficial: un tribunal anuló el cierre previsto para el 15 de diciembre, y eso está en apelación.',
          'No lo dejes para el último día.',
        ],
      },
      en: {
        question: 'What is the deadline to enrol in Obamacare?',
        answer:
          'Enrolment on HealthCare.gov runs from November 1, 2026 to January 15, 2027. If you sign up in January, by the 15th, cover starts on February 1.',
        steps: [
          'Confirm the date on the official page: a court voided the planned December 15 close, and that is on appeal.',
          'Do not leave it to the last day.',
        ],
      },
    },
    {
      id: 'health-subsidies',
      sources: ['healthDates'],
      tools: ['services'],
      askedAs:
        'subsidio, subsidio obamacare, requisitos obamacare, obamacare i220a, obamacare parole, obamacare asilo, obamacare residente, costo obamacare, subió obamacare, entrante haitiano, obamacare derecho/perder/quitar/2027',
      es: {
        question: '¿Quién recibe el subsidio del Obamacare en 2027?',
        answer:
          'Desde 2027 solo reciben subsidio los ciudadanos, los residentes, los «entrantes cubanos o haitianos» y los migrantes de los Pactos de Libre Asociación. Los créditos ampliados terminaron el 31 de diciembre de 2025.',
        steps: [
          'No des por hecho que cuentas como «entrante»: pide que revisen tus documentos.',
          'En HealthCare.gov la inscripción cierra el 15 de enero de 2027. Confirma la fecha: depende de un fallo que está en apelación.',
        ],
      },
      en: {
        question: 'Who gets an Obamacare subsidy in 2027?',
        answer:
          'From 2027, subsidies go only to citizens, residents, “Cuban/Haitian entrants” and Compact migrants. The enhanced credits ended on December 31, 2025.',
        steps: [
          'Do not assume that you count as an “entrant”: have your documents reviewed.',
          'Enrolment on HealthCare.gov closes on January 15, 2027. Confirm the date: it rests on a ruling that is on appeal.',
        ],
      },
    },
  ],
};
