import type { Topic } from '@domain/assistants/guide';

export const dignity: Topic = {
  title: { es: 'El proyecto de Ley Dignidad', en: 'The Dignity Act bill' },
  assistants: ['dignity'],
  subject: 'dignidad',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'dignity-status',
      sources: ['dignityBill'],
      askedAs:
        'dignidad aprobada, dignidad vigente, dignidad ley, dignidad firmó, dignidad trump, dignidad votación, cuándo dignidad, cuándo empieza dignidad, estatus dignidad, cómo va dignidad, dignidad congreso, dignidad senado, dignidad noticias, dignidad terminó, dignidad nuevo congreso, dignidad 2027, volver a presentar dignidad, dignidad murió, dignidad comité/subcomité/cámara, dignidad proyecto ley, dignidad ley vigente, dignidad posibilidades/probabilidades/avanza/caducó, dignidad real',
      es: {
        question: '¿Ya aprobaron la Ley Dignidad?',
        answer:
          'La Ley Dignidad (H.R. 4393) es un proyecto, no una ley: no está aprobada, y lo último que vimos es que seguía en un subcomité. Los proyectos sin aprobar habrían caducado al terminar ese Congreso, el 3 de enero de 2027; no lo hemos confirmado ni sabemos que se haya vuelto a presentar.',
        steps: [
          'Mira su estado en congress.gov.',
          'No pagues a nadie: cobrar por inscribirte es un fraude.',
        ],
      },
      en: {
        question: 'Has the Dignity Act passed?',
        answer:
          'The Dignity Act (H.R. 4393) is a bill, not a law: it has not passed, and was last seen in subcommittee. Unpassed bills would have lapsed when that Congress ended on January 3, 2027; we have not confirmed that and know of no refiling.',
        steps: [
          'Check its status on congress.gov.',
          'Pay nobody: charging to enrol you is a fraud.',
        ],
      },
    },
    {
      id: 'dignity-requirements',
      sources: ['dignityBill', 'dignitySponsor'],
      askedAs:
        'requisitos dignidad, dignidad beneficia, fecha corte dignidad, fecha límite dignidad, desde cuándo país dignidad, fecha entrada dignidad, dignidad indocumentados, llegué 2019 dignidad, llegué 2020 dignidad, fecha dignidad, años vivir dignidad, plazo dignidad, dignidad 2015/2016/2017/2018/2019/2020, cutoff dignidad, presencia dignidad',
      es: {
        question: '¿Quién calificaría para la Ley Dignidad?',
        answer:
          'Hoy nadie califica, porque es un proyecto y no una ley. Propone cubrir a quienes están en Estados Unidos desde el 31 de diciembre de 2020 o antes, pasen una revisión de antecedentes y paguen los impuestos atrasados y $7,000 en 7 años.',
        steps: [
          'Si llegaste en 2021 o después, quedarías fuera.',
          'No dejes ningún trámite por esperarla.',
        ],
      },
      en: {
        question: 'Who would qualify for the Dignity Act?',
        answer:
          'Nobody qualifies today, because it is a bill, not a law. It would cover people present in the United States since December 31, 2020 who pass a background check and pay back taxes and $7,000 over 7 years.',
        steps: [
          'If you arrived in 2021 or later, you would be left out.',
          'Drop no application to wait for it.',
        ],
      },
    },
    {
      id: 'dignity-fraud',
      sources: ['dignityBill', 'freeLegalHelp'],
      askedAs:
        'inscribirme dignidad, solicitar dignidad, formulario dignidad, fraude dignidad, cobran inscribirme dignidad, notario dignidad, notario cobra dignidad, abogado cobra dignidad, lista dignidad, reservar cupo dignidad, dinero inscribirme dignidad, cobran lista dignidad, pagar adelantado dignidad, dignidad agencia/cupo, dignidad cupo/solicitud/formulario pagar/dinero, dignidad llenar solicitud, cobrando documentos dignidad, documentos dignidad, dignidad adelantar/depósito/zelle, pagué inscribirme dignidad, notario adelantar/pide dignidad',
      es: {
        question: 'Me cobran por inscribirme en la Ley Dignidad, ¿es real?',
        answer:
          'Quien te cobre por inscribirte en la Ley Dignidad comete un fraude. Es un proyecto, no una ley: no hay solicitud, formulario ni lista de espera.',
        steps: [
          'No pagues ni entregues tus documentos.',
          'Si ya pagaste, guarda los recibos y los mensajes.',
          'Busca ayuda legal gratuita en la lista oficial.',
        ],
      },
      en: {
        question: 'Someone is charging to enrol me in the Dignity Act. Is it real?',
        answer:
          'Anyone who charges to enrol you in the Dignity Act is committing fraud. It is a bill, not a law: there is no application, form or waiting list.',
        steps: [
          'Do not pay or hand over your documents.',
          'If you have paid, keep the receipts and messages.',
          'Get free legal help from the official list.',
        ],
      },
    },
    {
      id: 'dignity-overview',
      sources: ['dignityBill', 'dignitySponsor'],
      askedAs:
        'dignidad, dignidad propone, dignidad consiste, dignidad trata, resumen dignidad, salazar, escobar, autor dignidad, número dignidad, dignidad proyecto, congresistas dignidad',
      es: {
        question: '¿Qué es la Ley Dignidad?',
        answer:
          'La Ley Dignidad es un proyecto, no una ley: el H.R. 4393, que presentaron las congresistas Salazar y Escobar el 15 de julio de 2025. Propone un permiso renovable para trabajar y viajar, sin camino a la ciudadanía, para quienes están en el país desde el 31 de diciembre de 2020. Incluye un Dream Act, E-Verify y cambios al asilo.',
        steps: [
          'Lee el texto y su estado en congress.gov.',
          'No pagues a nadie: cobrar por inscribirte es un fraude.',
        ],
      },
      en: {
        question: 'What is the Dignity Act?',
        answer:
          'The Dignity Act is a bill, not a law: H.R. 4393, filed by Representatives Salazar and Escobar on July 15, 2025. It proposes renewable permission to work and travel, with no path to citizenship, for people present since December 31, 2020. It includes a Dream Act, E-Verify and asylum changes.',
        steps: [
          'Read its text and status on congress.gov.',
          'Pay nobody: charging to enrol you is a fraud.',
        ],
      },
    },
    {
      id: 'dignity-recent-arrivals',
      sources: ['dignityBill', 'freeLegalHelp'],
      askedAs:
        'dignidad 2022, llegué 2022 dignidad, llegué 2022 requisitos dignidad, dignidad i220a, dignidad parole, dignidad beneficia i220a, llegué 2022 i220a dignidad, llegué 2022 parole dignidad, llegué frontera 2022 dignidad, recién llegado dignidad, llegué después 2020 dignidad, llegué 2022 beneficia dignidad',
      es: {
        question: 'Llegué en 2021 o después, ¿me serviría la Ley Dignidad?',
        answer:
          'Quien llegó de 2021 en adelante quedaría fuera, tenga I-220A, parole u otro documento: se pediría estar en Estados Unidos desde el 31 de diciembre de 2020. Además, es un proyecto, no una ley.',
        steps: [
          'Sigue con tu asilo, tu ajuste o tu caso en la corte.',
          'Revisa tus opciones con ayuda legal gratuita.',
        ],
      },
      en: {
        question: 'I arrived in 2021 or later. Would the Dignity Act help me?',
        answer:
          'Anyone who arrived from 2021 on would be left out, whether with an I-220A, parole or another document: it would require presence since December 31, 2020. It is also a bill, not a law.',
        steps: [
          'Keep up your asylum, adjustment or court case.',
          'Review your options with free legal help.',
        ],
      },
    },
    {
      id: 'dignity-cost',
      sources: ['dignityBill', 'dignitySponsor'],
      askedAs:
        'costo dignidad, dinero dignidad, multa dignidad, 7000 dignidad, dignidad costo años',
      es: {
        question: '¿Cuánto habría que pagar con la Ley Dignidad?',
        answer:
          'El proyecto propone pagar $7,000 a lo largo de 7 años, más los impuestos atrasados. Hoy no se paga nada, porque no es una ley.',
        steps: ['No adelantes dinero: quien cobra por inscribirte comete un fraude.'],
      },
      en: {
        question: 'How much would the Dignity Act cost?',
        answer:
          'The bill proposes $7,000 over 7 years, plus back taxes. There is nothing to pay today, because it is not a law.',
        steps: ['Pay nothing in advance: anyone charging to enrol you is committing fraud.'],
      },
    },
    {
      id: 'dignity-citizenship',
      sources: ['dignityBill', 'dignitySponsor'],
      askedAs:
        'dignidad ciudadanía, dignidad residencia, dignidad amnistía, dignidad camino ciudadanía, dignidad residencia ciudadanía',
      es: {
        question: '¿La Ley Dignidad daría la ciudadanía?',
        answer:
          'El programa Dignidad no daría un camino a la ciudadanía: sería un permiso renovable para trabajar y viajar. Es un proyecto, no una ley.',
        steps: ['El proyecto trae aparte un Dream Act: lee sus condiciones en el texto oficial.'],
      },
      en: {
        question: 'Would the Dignity Act lead to citizenship?',
        answer:
          'The Dignity programme would give no path to citizenship: it would be renewable permission to work and travel. It is a bill, not a law.',
        steps: ['The bill also holds a separate Dream Act: read its terms in the official text.'],
      },
    },
    {
      id: 'dignity-work-travel',
      sources: ['dignityBill', 'dignitySponsor'],
      askedAs:
        'dignidad trabajar, dignidad permiso de trabajo, dignidad viajar, dignidad renovar, dignidad salir país, dignidad beneficios, dignidad regresar/visitar, dignidad viajar/trabajar permiso',
      es: {
        question: '¿Podría trabajar y viajar con la Ley Dignidad?',
        answer:
          'El proyecto propone permiso para trabajar y viajar, y sería renovable. Como no es una ley, hoy no autoriza a trabajar ni a salir del país.',
        steps: ['No viajes ni cambies tus planes contando con él.'],
      },
      en: {
        question: 'Could I work and travel under the Dignity Act?',
        answer:
          'The bill proposes permission to work and travel, and it would be renewable. As it is not a law, it allows neither today.',
        steps: ['Do not travel or change your plans on the strength of it.'],
      },
    },
    {
      id: 'dignity-background',
      sources: ['dignityBill', 'freeLegalHelp'],
      askedAs:
        'dignidad antecedentes, dignidad impuestos, dignidad pagar impuestos, dignidad requisitos antecedentes',
      es: {
        question: '¿La Ley Dignidad revisaría antecedentes e impuestos?',
        answer:
          'El proyecto pediría pasar una revisión de antecedentes y pagar los impuestos atrasados, además de $7,000 en 7 años. No es una ley.',
        steps: [
          'Si tienes antecedentes, habla con un abogado antes de cualquier trámite migratorio.',
        ],
      },
      en: {
        question: 'Would the Dignity Act check criminal records and taxes?',
        answer:
          'The bill would require a background check and payment of back taxes, besides $7,000 over 7 years. It is not a law.',
        steps: ['If you have a record, speak to a lawyer before any immigration filing.'],
      },
    },
    {
      id: 'dignity-other-parts',
      sources: ['dignityBill', 'dignitySponsor'],
      askedAs:
        'dignidad dreamers, dignidad daca, dignidad everify, dignidad asilo, dignidad llegaron niños, dignidad incluye',
      es: {
        question: '¿Qué trae la Ley Dignidad sobre dreamers, E-Verify y asilo?',
        answer:
          'El proyecto incluye un Dream Act, E-Verify y cambios al asilo. No es una ley, así que no cambia las reglas actuales sobre esos temas. No tenemos el detalle de esas partes.',
        steps: [
          'Lee cada parte en el texto oficial.',
          'Si tienes un asilo pendiente, sigue con él.',
        ],
      },
      en: {
        question: 'What does the Dignity Act hold on Dreamers, E-Verify and asylum?',
        answer:
          'The bill includes a Dream Act, E-Verify and asylum changes. It is not a law, so it does not change the present rules on those subjects. We do not have the detail of those parts.',
        steps: [
          'Read each part in the official text.',
          'If you have an asylum case pending, keep it up.',
        ],
      },
    },
    {
      id: 'dignity-meanwhile',
      sources: ['freeLegalHelp', 'dignityBill'],
      askedAs:
        'esperar dignidad, mientras dignidad, prepararme dignidad, dignidad protege deportación, dignidad afecta ley ajuste',
      es: {
        question: '¿Me conviene esperar por la Ley Dignidad?',
        answer:
          'No cuentes con ella: es un proyecto, no una ley. No te protege de una deportación ni cambia el Ajuste Cubano o tus plazos.',
        steps: [
          'Ve a todas tus audiencias.',
          'Recuerda el plazo de un año para pedir asilo.',
          'Revisa tus opciones de hoy con ayuda legal gratuita.',
        ],
      },
      en: {
        question: 'Should I wait for the Dignity Act?',
        answer:
          'Do not count on it: it is a bill, not a law. It does not protect you from removal or change Cuban Adjustment or your deadlines.',
        steps: [
          'Attend all your hearings.',
          'Remember the one-year deadline for asylum.',
          'Review today’s options with free legal help.',
        ],
      },
    },
  ],
};
