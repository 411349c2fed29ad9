import type { Topic } from '@domain/assistants/guide';

export const entry: Topic = {
  title: { es: 'Parole, visas y viajes', en: 'Parole, visas and travel' },
  assistants: ['migration'],
  subject: 'veto',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'entry-ban',
      sources: ['entryBan'],
      askedAs:
        'veto, visa, visa turismo, visa estudiante, visas pausa, visa visita, dando visas, veto vigente, visa turismo padre, padre venir de visita, visa estudiar, visa embajada, visa turismo cita, visa inmigrante, visas suspendidas vigente',
      es: {
        question: '¿Están dando visas a los cubanos?',
        answer:
          'Desde el 9 de junio de 2025 están suspendidas las visas de inmigrante y las B (visita), F, M y J para cubanos que están fuera de Estados Unidos y no tenían visa (Proclamación 10949). Este veto de entrada seguía vigente en noviembre de 2026.',
        steps: [
          'Desde el 1 de enero de 2026 alcanza también a cónyuges, hijos y padres de ciudadanos.',
          'El veto no se aplica a los residentes ni a quienes tienen doble nacionalidad y usan el pasaporte de un país no incluido.',
          'Revisa la página oficial antes de pagar un trámite o un pasaje.',
        ],
      },
      en: {
        question: 'Are Cubans being given visas?',
        answer:
          'Since June 9, 2025, immigrant visas and B (visitor), F, M and J visas are suspended for Cubans who are abroad and had no visa (Proclamation 10949). This entry ban was still in force in November 2026.',
        steps: [
          'Since January 1, 2026, it also covers citizens’ spouses, children and parents.',
          'Residents are exempt, as are dual nationals using the passport of an unlisted country.',
          'Check the official page before paying for an application or a ticket.',
        ],
      },
    },
    {
      id: 'entry-ban-family',
      sources: ['entryBan', 'freeLegalHelp'],
      askedAs:
        'reclamar padre, reclamar esposa, reclamar hijo, reclamar familia, traer padre, traer hijo, ciudadano reclamar, ciudadano traer padre, ciudadano traer esposa, ciudadano pedir padre, veto padre, veto esposa, veto hijo, veto familia, visa esposa, visa ciudadano padre, visa inmigrante familia, traer esposa visa, esposa venir visa, reclamar, ciudadano reclamar padre/esposa/hijo, veto/visa ciudadano padre/esposa/hijo, reclamar veto/visa',
      es: {
        question: 'Soy ciudadano, ¿puedo traer a mis padres, mi pareja o mis hijos?',
        answer:
          'Desde el 1 de enero de 2026, la suspensión de visas para cubanos alcanza también a los cónyuges, hijos y padres de ciudadanos estadounidenses (Proclamación 10998). Seguía vigente en noviembre de 2026.',
        steps: [
          'Mira si tu familiar tiene otra nacionalidad: el veto no se aplica a quien usa el pasaporte de un país no incluido.',
          'Consulta a un abogado antes de iniciar o abandonar una reclamación.',
        ],
      },
      en: {
        question: 'I am a citizen. Can I bring my parents, spouse or children?',
        answer:
          'Since January 1, 2026, the visa suspension for Cubans also covers the spouses, children and parents of US citizens (Proclamation 10998). It was still in force in November 2026.',
        steps: [
          'See whether your relative has another nationality: someone using an unlisted country’s passport is exempt.',
          'See a lawyer before starting or dropping a petition.',
        ],
      },
    },
    {
      id: 'entry-ban-exempt',
      sources: ['entryBan'],
      askedAs:
        'veto excepciones, veto exentos, veto residente, veto pasaporte español, veto doble nacionalidad, visa pasaporte español, entrar pasaporte español, residente viajar regresar, residente viajar entrar, veto residente viajar, residente salir entrar/regresar, doble nacionalidad visa/entrar, viajar pasaporte español, ciudadanía española veto/entrar',
      es: {
        question: '¿A quién no le afecta el veto de entrada?',
        answer:
          'El veto de entrada no se aplica a los residentes permanentes, ni a quien tiene doble nacionalidad y viaja con el pasaporte de un país no incluido. Se dirige a cubanos que estaban fuera de Estados Unidos sin visa.',
        steps: [
          'Comprueba en la página oficial que el país de tu otro pasaporte no está en la lista.',
          'Estar exento no resuelve otros riesgos de un viaje: consulta tu caso antes de salir.',
        ],
      },
      en: {
        question: 'Who is exempt from the entry ban?',
        answer:
          'The entry ban does not apply to permanent residents, or to dual nationals travelling on the passport of an unlisted country. It is aimed at Cubans who were outside the United States without a visa.',
        steps: [
          'Check on the official page that your other passport’s country is not listed.',
          'Being exempt does not settle a trip’s other risks: get advice before leaving.',
        ],
      },
    },
    {
      id: 'visa-pause',
      sources: ['entryBan'],
      askedAs: '75 visas/pausa, pausa visas 75 países, juez anuló pausa visas',
      es: {
        question: 'Anularon la pausa de visas de 75 países, ¿ya hay visas para cubanos?',
        answer:
          'La pausa de visas de 75 países fue anulada el 21 de agosto de 2026, pero el veto de entrada para cubanos es una medida aparte y seguía vigente en noviembre de 2026.',
        steps: ['Revisa la página del Departamento de Estado antes de pagar nada.'],
      },
      en: {
        question: 'The 75-country visa pause was struck down. Can Cubans get visas now?',
        answer:
          'The 75-country visa pause was struck down on August 21, 2026, but the entry ban on Cubans is a separate measure and was still in force in November 2026.',
        steps: ['Check the State Department’s page before paying for anything.'],
      },
    },
    {
      id: 'chnv-parole',
      isUnconfirmed: true,
      subject: 'parole',
      sources: ['freeLegalHelp', 'cubanAdjustment'],
      askedAs:
        'parole, parole humanitario, parole terminó, parole vigente, parole biden, patrocinador parole, solicitar parole humanitario, patrocinador, chnv',
      es: {
        question: '¿Qué pasó con el parole humanitario?',
        answer:
          'Según los reportes, el parole humanitario (CHNV) terminó por un aviso del 25 de marzo de 2025. La Corte Suprema dejó seguir la medida el 30 de mayo, y sus permisos de trabajo se revocaron desde el 12 de junio de 2025.',
        steps: [
          'Si entraste con él y llevas un año, pregunta por el Ajuste Cubano: se interpreta que un parole terminado sigue contando.',
          'Busca ayuda legal gratuita para revisar tu situación.',
        ],
      },
      en: {
        question: 'What happened to humanitarian parole?',
        answer:
          'Reports say humanitarian (CHNV) parole was ended by a notice of March 25, 2025. The Supreme Court let that proceed on May 30, and its work permits were revoked from June 12, 2025.',
        steps: [
          'If you came on it a year or more ago, ask about Cuban Adjustment: an ended parole is read as still counting.',
          'Get free legal help to review your situation.',
        ],
      },
    },
    {
      id: 'chnv-work-permit',
      isUnconfirmed: true,
      subject: 'parole',
      sources: ['i765', 'freeLegalHelp'],
      askedAs:
        'permiso de trabajo parole, permiso de trabajo parole humanitario, permiso de trabajo parole vigente, permiso de trabajo parole terminó, trabajar parole',
      es: {
        question: '¿Sirve todavía mi permiso de trabajo del parole humanitario?',
        answer:
          'Según los reportes, los permisos de trabajo del parole humanitario (CHNV) se revocaron desde el 12 de junio de 2025.',
        steps: [
          'Revisa los avisos que te haya mandado USCIS.',
          'Pregunta a un abogado si puedes pedir otro permiso, con el I-765, por una vía distinta.',
        ],
      },
      en: {
        question: 'Is my humanitarian parole work permit still valid?',
        answer:
          'Reports say work permits based on humanitarian (CHNV) parole were revoked from June 12, 2025.',
        steps: [
          'Check any notices that USCIS sent you.',
          'Ask a lawyer whether you can apply for another permit, on the I-765, on a different basis.',
        ],
      },
    },
    {
      id: 'family-parole',
      isUnconfirmed: true,
      subject: 'reunificación parole',
      sources: ['familyParole', 'freeLegalHelp'],
      askedAs:
        'reunificación, parole reunificación familiar, parole reunificación familiar terminó, parole reunificación familiar vigente, programa reunificación familiar',
      es: {
        question: '¿Sigue el parole de reunificación familiar?',
        answer:
          'Según los reportes, un aviso del 15 de diciembre de 2025 terminó el parole de reunificación familiar, salvo para quienes ya habían presentado el I-485. Un tribunal bloqueó esas cancelaciones el 24 de enero de 2026. No sabemos cómo está hoy.',
        steps: [
          'Mira la página del programa en USCIS.',
          'Si entraste con ese parole, busca ayuda legal.',
        ],
      },
      en: {
        question: 'Is family reunification parole still running?',
        answer:
          'Reports say a notice of December 15, 2025 ended family reunification parole, sparing those who had filed an I-485 by then. A court blocked the terminations on January 24, 2026. We do not know where it stands today.',
        steps: [
          'See the programme’s page at USCIS.',
          'If you came on that parole, get legal help.',
        ],
      },
    },
    {
      id: 'advance-parole',
      subject: 'advance parole',
      sources: ['i131', 'freeLegalHelp'],
      askedAs:
        'advance parole, viajar advance parole, viajar residencia pendiente, viajar caso pendiente, viajar asilo pendiente, advance parole residencia pendiente, salir país pendiente, presencia ilegal, delcarmen lara, viajar i220a, salir i220a, salir/viajar espero residencia, salir residencia pendiente',
      es: {
        question: '¿Es seguro viajar con advance parole?',
        answer:
          'Viajar con advance parole tiene un riesgo serio: desde el 13 de agosto de 2026, salir con ese permiso puede activar los castigos por presencia ilegal (caso Delcarmen-Lara).',
        steps: [
          'No salgas del país sin que un abogado revise tu historial.',
          'Lee la página del I-131, el formulario del permiso de viaje.',
        ],
      },
      en: {
        question: 'Is it safe to travel on advance parole?',
        answer:
          'Travelling on advance parole carries a serious risk: since August 13, 2026, leaving on it can trigger the unlawful-presence bars (Delcarmen-Lara).',
        steps: [
          'Do not leave the country until a lawyer has reviewed your history.',
          'Read the page for the I-131, the travel document form.',
        ],
      },
    },
  ],
};
