import type { Topic } from '@domain/assistants/guide';

export const uscis: Topic = {
  title: { es: 'Tu caso en USCIS', en: 'Your USCIS case' },
  assistants: ['migration', 'citizenship'],
  subject: 'caso uscis',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'uscis-case-status',
      sources: ['uscisCaseStatus'],
      tools: ['cases'],
      askedAs:
        'caso uscis, consultar caso, estatus caso, cómo va caso, cómo va residencia, cómo va permiso de trabajo, cómo va ciudadanía, cómo va solicitud, consultar estatus, consultar caso residencia, estatus solicitud, consultar caso número recibo, teléfono uscis, llamar uscis, saber aprobaron caso, recibo consultar, aprobaron residencia',
      es: {
        question: '¿Cómo consulto mi caso en USCIS?',
        answer:
          'Tu caso de USCIS se consulta con el número de recibo: 3 letras y 10 dígitos. Guárdalo en «Mis casos» para ver su último estado.',
        steps: [
          'Copia el número del aviso de recibo que te mandó USCIS.',
          'Añádelo en «Mis casos»; puedes actualizarlo cada 6 horas.',
          'Si necesitas hablar con USCIS, llama al 1-800-375-5283.',
        ],
      },
      en: {
        question: 'How do I check my USCIS case?',
        answer:
          'You check a USCIS case with its receipt number: 3 letters and 10 digits. Save it in “My cases” to see its latest status.',
        steps: [
          'Copy the number from the receipt notice that USCIS sent you.',
          'Add it in “My cases”; you can refresh it every 6 hours.',
          'To speak to USCIS, call 1-800-375-5283.',
        ],
      },
    },
    {
      id: 'receipt-number',
      sources: ['uscisCaseStatus'],
      tools: ['cases'],
      askedAs: 'número de recibo, recibo letras, recibo dígitos, ioe, msc, recibo empieza',
      es: {
        question: '¿Cuál es mi número de recibo?',
        answer:
          'El número de recibo de USCIS tiene 3 letras y 10 dígitos. Suele empezar por IOE, MSC, EAC, WAC, LIN, SRC, NBC o YSC, y puede haber otros comienzos. Algunos llevan 3 letras, un asterisco y 9 dígitos.',
        steps: [
          'Búscalo en el aviso de recibo de tu solicitud.',
          'No lo confundas con el número A, que es el de la corte.',
        ],
      },
      en: {
        question: 'Which is my receipt number?',
        answer:
          'A USCIS receipt number has 3 letters and 10 digits. It usually starts with IOE, MSC, EAC, WAC, LIN, SRC, NBC or YSC, and there may be others. Some have 3 letters, an asterisk and 9 digits.',
        steps: [
          'Find it on the receipt notice for your application.',
          'Do not confuse it with the A-number, which the court uses.',
        ],
      },
    },
    {
      id: 'receipt-not-found',
      sources: ['uscisCaseStatus'],
      tools: ['cases'],
      askedAs:
        'no aparece recibo, no aparece número recibo, no aparece caso, no aparece caso uscis, error número recibo',
      es: {
        question: 'USCIS no reconoce mi número de recibo, ¿qué hago?',
        answer:
          'Que el sistema no reconozca tu recibo no significa que el caso no exista: algunos casos protegidos por ley no salen en línea. Llama a USCIS al 1-800-375-5283.',
        steps: [
          'Comprueba las 3 letras y los 10 dígitos con tu aviso.',
          'Ten el aviso delante cuando llames.',
        ],
      },
      en: {
        question: 'USCIS does not recognise my receipt number. What do I do?',
        answer:
          'An unrecognised receipt does not mean that there is no case: some cases protected by law are not shown online. Call USCIS at 1-800-375-5283.',
        steps: [
          'Check the 3 letters and 10 digits against your notice.',
          'Have the notice in front of you when you call.',
        ],
      },
    },
    {
      id: 'uscis-hold',
      isUnconfirmed: true,
      sources: ['uscisHold'],
      tools: ['cases'],
      askedAs:
        'pausa, pausa uscis, pausa casos, pausa residencia, pausa ciudadanía, pausa asilo, pausa trámites, pausa solicitudes, dorcas, congelamiento, pausa juez/terminó/vigente casos, volvió uscis casos/trámites',
      es: {
        question: '¿Siguen en pausa los casos de cubanos en USCIS?',
        answer:
          'Según los reportes, USCIS congeló los casos de cubanos desde el 2 de diciembre de 2025, y un tribunal anuló esa pausa el 5 de junio de 2026 (caso Dorcas). La decisión está en apelación, así que puede cambiar.',
        steps: [
          'Lee el aviso de USCIS para ver lo último.',
          'Sigue tu caso con el número de recibo.',
        ],
      },
      en: {
        question: 'Are Cubans’ cases still on hold at USCIS?',
        answer:
          'Reports say USCIS froze Cubans’ cases from December 2, 2025, and a court vacated that hold on June 5, 2026 (Dorcas). The ruling is on appeal, so this may change.',
        steps: [
          'Read the USCIS alert for the latest.',
          'Follow your case with its receipt number.',
        ],
      },
    },
    {
      id: 'uscis-re-review',
      isUnconfirmed: true,
      sources: ['uscisHold', 'freeLegalHelp'],
      askedAs:
        'revisar aprobado, revisar residencia aprobada, volver a revisar, revisar de nuevo, revisar casos aprobados, volver a revisar residencia',
      es: {
        question: '¿USCIS puede volver a revisar un caso ya aprobado?',
        answer:
          'Según los reportes, desde el 14 de agosto de 2026 USCIS puede de nuevo revisar casos que ya había aprobado.',
        steps: [
          'Guarda tu aprobación y copia de todo lo que presentaste.',
          'Mantén tu dirección al día y, si llega un aviso, busca ayuda legal antes de responder.',
        ],
      },
      en: {
        question: 'Can USCIS review an approved case again?',
        answer:
          'Reports say that since August 14, 2026, USCIS may again re-review cases that it had already approved.',
        steps: [
          'Keep your approval and a copy of all that you filed.',
          'Keep your address current and, if a notice comes, get legal help before answering.',
        ],
      },
    },
  ],
};
