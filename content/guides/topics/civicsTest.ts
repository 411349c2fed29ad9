import type { Topic } from '@domain/assistants/guide';

export const civicsTest: Topic = {
  title: { es: 'El examen', en: 'The test' },
  assistants: ['citizenship'],
  subject: 'examen ciudadanía',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'test-version',
      sources: ['civics2025', 'civics2008'],
      tools: ['simulator'],
      askedAs:
        'examen ciudadanía, preguntas examen, preguntas ciudadanía, versión examen, examen toca, 100 128, aprobar examen, preguntas aprobar examen, correctas examen, examen viejo nuevo, solicité examen toca, 2008 2025 examen, preguntas right/correctas/contestar/responder ciudadanía, contestar/responder/correctas aprobar ciudadanía, solicité 2025/2026 preguntas/examen/100/128, solicité ciudadanía 2025/2026 preguntas/examen/100/128/estudiar, examen 2008, examen viejo, 100 preguntas, aprenderse preguntas ciudadanía',
      es: {
        question: '¿Qué examen me toca y cuántas preguntas son?',
        answer:
          'Depende de cuándo presentaste el N-400. Antes del 20 de octubre de 2025: el examen de 2008, con 10 preguntas de un banco de 100, y apruebas con 6. Desde ese día: el de 2025, con 20 preguntas de un banco de 128, y apruebas con 12.',
        steps: ['Mira la fecha en el recibo de tu N-400.', 'Practica esa versión en el simulador.'],
      },
      en: {
        question: 'Which test do I take and how many questions are there?',
        answer:
          'It depends on when you filed the N-400. Before October 20, 2025: the 2008 test, with 10 questions from a bank of 100, and 6 to pass. From that day: the 2025 test, with 20 questions from a bank of 128, and 12 to pass.',
        steps: ['Check the date on your N-400 receipt.', 'Practise that version in the simulator.'],
      },
    },
    {
      id: 'test-english-waiver',
      sources: ['n400'],
      tools: ['simulator'],
      askedAs:
        'examen español, inglés ciudadanía, examen inglés, exención inglés, hablo inglés ciudadanía, intérprete examen, idioma examen, 50 20, 55 15, años residente inglés, años residente examen español, años residencia examen español, edad inglés, años residencia inglés examen, español entrevista ciudadanía',
      es: {
        question: '¿Puedo hacer el examen sin saber inglés?',
        answer:
          'No te exigen inglés si tienes 50 años de edad y 20 de residente, o 55 de edad y 15 de residente. Esa exención es del inglés, no del examen de cívica.',
        steps: [
          'Mira en la página del N-400 cómo examinarte en español y si hay otras excepciones.',
          'Con 65 años y 20 de residente, además, estudias solo 20 preguntas.',
        ],
      },
      en: {
        question: 'Can I take the test without knowing English?',
        answer:
          'English is waived if you are 50 with 20 years as a resident, or 55 with 15 years as a resident. That waives English, not the civics test.',
        steps: [
          'See on the N-400 page how to test in your language and whether other exceptions exist.',
          'At 65 with 20 years as a resident, you also study only 20 questions.',
        ],
      },
    },
    {
      id: 'test-failed',
      sources: ['n400'],
      tools: ['simulator'],
      askedAs:
        'suspendo examen, repetir examen, oportunidades examen, veces examen, segunda examen, suspendo examen inglés',
      es: {
        question: '¿Qué pasa si suspendo el examen?',
        answer:
          'Si suspendes el examen de ciudadanía, puedes repetirlo una vez, entre 60 y 90 días después.',
        steps: [
          'Anota lo que fallaste al salir de la entrevista.',
          'Practica en el simulador hasta aprobar con holgura.',
        ],
      },
      en: {
        question: 'What if I fail the test?',
        answer: 'If you fail the citizenship test you get one retest, 60 to 90 days later.',
        steps: [
          'Write down what you missed as you leave the interview.',
          'Practise in the simulator until you pass comfortably.',
        ],
      },
    },
    {
      id: 'test-practice',
      sources: ['civics2025', 'civics2008'],
      tools: ['simulator'],
      askedAs:
        'estudiar examen, estudiar preguntas, estudiar preguntas examen, simulador, prepararme examen, lista preguntas examen, preguntas español, 128 preguntas español, estudiar preguntas español, estudiar ciudadanía',
      es: {
        question: '¿Dónde estudio las preguntas del examen?',
        answer:
          'Practica en el simulador de Orillas, que funciona sin conexión, o pregúntame cualquiera de las preguntas. Las 100 de 2008 tienen versión de USCIS en español; de las 128 de 2025 solo conocemos el texto oficial en inglés.',
        steps: [
          'Elige la versión según la fecha de tu N-400.',
          'Responde en voz alta y repasa las que falles.',
        ],
      },
      en: {
        question: 'Where can I study the test questions?',
        answer:
          'Practise in the Orillas simulator, which works offline, or ask me any of the questions. The 100 from 2008 have a USCIS Spanish version; for the 128 from 2025 we know only of an official English text.',
        steps: [
          'Choose the version by the date of your N-400.',
          'Answer aloud and go over the ones you miss.',
        ],
      },
    },
    {
      id: 'test-2025',
      sources: ['civics2025'],
      tools: ['simulator'],
      askedAs:
        'examen nuevo, examen 2025, 128 preguntas, cambió examen, preguntas examen nuevo, aprobar examen nuevo, fallar preguntas examen, errores examen',
      es: {
        question: '¿Cómo es el examen nuevo de 2025?',
        answer:
          'En el examen de 2025 te hacen hasta 20 preguntas de un banco de 128. Apruebas con 12 correctas y suspendes al fallar 9. Es para quien presentó el N-400 desde el 20 de octubre de 2025.',
        steps: [
          'Si presentaste antes, te toca el de 2008: 10 preguntas de 100, apruebas con 6 y suspendes al fallar 5.',
        ],
      },
      en: {
        question: 'What is the new 2025 test like?',
        answer:
          'The 2025 test asks up to 20 questions from a bank of 128. You pass with 12 right and fail at 9 wrong. It is for those who filed the N-400 on or after October 20, 2025.',
        steps: [
          'If you filed earlier, you take the 2008 test: 10 questions of 100, passing with 6 and failing at 5 wrong.',
        ],
      },
    },
    {
      id: 'test-65-20',
      sources: ['civics2025', 'civics2008'],
      tools: ['simulator'],
      askedAs:
        '65 20, 65 años examen, 65 años residente examen, 65 años residente preguntas, mayores examen, examen fácil edad, preguntas asterisco, menos preguntas examen, 65 años ciudadanía, 65 años residente examen/preguntas fácil/estudiar',
      es: {
        question: '¿Hay un examen más corto para mayores de 65 años?',
        answer:
          'Con 65 años de edad y 20 de residente estudias solo las 20 preguntas marcadas con asterisco. Te hacen 10 y apruebas con 6.',
        steps: [
          'Practica solo esas 20 en la versión que te toque.',
          'Con esa edad y esos años de residente tampoco te exigen inglés.',
        ],
      },
      en: {
        question: 'Is there a shorter test for people over 65?',
        answer:
          'At 65 with 20 years as a resident, you study only the 20 starred questions. You are asked 10 and pass with 6.',
        steps: [
          'Practise only those 20, in the version that applies to you.',
          'At that age and length of residence, English is waived too.',
        ],
      },
    },
    {
      id: 'test-format',
      isUnconfirmed: true,
      sources: ['civics2025', 'civics2008'],
      tools: ['simulator'],
      askedAs:
        'examen oral, examen escrito, examen selección múltiple, paréntesis, respuesta exacta examen',
      es: {
        question: '¿El examen de cívica es oral o escrito?',
        answer:
          'Hasta donde sabemos, el examen de cívica es oral. En las respuestas oficiales, las palabras entre paréntesis son opcionales.',
        steps: ['Fíjate en cuántas cosas pide nombrar cada pregunta.', 'Practica en voz alta.'],
      },
      en: {
        question: 'Is the civics test oral or written?',
        answer:
          'As far as we know, the civics test is oral. In the official answers, words in parentheses are optional.',
        steps: ['Notice how many items each question asks you to name.', 'Practise aloud.'],
      },
    },
    {
      id: 'test-office-holders',
      sources: ['civicsUpdates'],
      askedAs:
        'respuestas cambian examen, respuestas elecciones examen, presidente actual examen, gobernador examen, senador florida examen, quién es presidente examen, vicepresidente examen',
      es: {
        question: '¿Qué respuestas cambian con las elecciones?',
        answer:
          'Las respuestas sobre quién ocupa un cargo (presidente, senadores, representante, gobernador) cambian con las elecciones o según dónde vivas. No te damos nombres, porque pueden haber cambiado.',
        steps: ['Mira la página de actualizaciones de USCIS poco antes de tu entrevista.'],
      },
      en: {
        question: 'Which answers change with elections?',
        answer:
          'Answers about who holds an office (president, senators, representative, governor) change with elections or with where you live. We give no names, because they may have changed.',
        steps: ['Check the USCIS test updates page shortly before your interview.'],
      },
    },
  ],
};
