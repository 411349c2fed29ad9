import type { Topic } from '@domain/assistants/guide';

export const help: Topic = {
  title: { es: 'Urgencias y ayuda legal', en: 'Emergencies and legal help' },
  assistants: ['migration', 'dignity', 'citizenship'],
  subject: 'abogado',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'detained',
      isUrgent: true,
      sources: ['freeLegalHelp', 'courtCaseStatus'],
      tools: ['courts'],
      askedAs:
        'detenido, ice llevó, ice cogió, ice agarró, ice recogió, ice en la puerta, ice vino casa, redada, pedir fianza, sacar fianza, costo fianza, ice took, ice picked, ice holding, localizar detenido, ice tiene esposo/padre/hijo',
      es: {
        question: 'Inmigración detuvo a un familiar, ¿qué hago?',
        answer:
          'Ante una detención, busca ayuda legal gratuita hoy mismo. La corte de inmigración publica una lista de quienes atienden sin cobrar. Un notario no puede representar a nadie en la corte.',
        steps: [
          'Llama a varias organizaciones de la lista.',
          'Ten a mano el número A y la nacionalidad de la persona.',
          'Consulta su audiencia en ACIS o en el 1-800-898-7180. Las audiencias de fianza no salen en ACIS: pregunta en la corte.',
        ],
      },
      en: {
        question: 'Immigration detained a relative. What do I do?',
        answer:
          'When someone is detained, get free legal help today. The immigration court publishes a list of providers who do not charge. A notario cannot represent anyone in court.',
        steps: [
          'Call several organisations on the list.',
          'Have the person’s A-number and nationality at hand.',
          'Check their hearing on ACIS or at 1-800-898-7180. ACIS does not show bond hearings: ask the court.',
        ],
      },
    },
    {
      id: 'missed-hearing',
      isUrgent: true,
      sources: ['freeLegalHelp', 'courtCaseStatus'],
      tools: ['courts'],
      askedAs:
        'falté corte, perdí corte, olvidé corte, llegué tarde corte, falté cita corte, perdí cita corte, falté fecha corte, falté juez, deportación en ausencia, tenía corte',
      es: {
        question: 'Falté a mi audiencia en la corte, ¿qué hago?',
        answer:
          'Busca ayuda legal gratuita hoy mismo: faltar a una audiencia puede traer una orden de deportación.',
        steps: [
          'Llama a las organizaciones de la lista oficial y di la fecha de la audiencia.',
          'Mira si el juez decidió algo, en ACIS o en el 1-800-898-7180.',
          'Guarda los avisos de la corte y todo lo que explique tu ausencia. Si la audiencia aún no ha pasado, llama ya a la corte.',
        ],
      },
      en: {
        question: 'I missed my court hearing. What do I do?',
        answer: 'Get free legal help today: missing a hearing can bring a removal order.',
        steps: [
          'Call the organisations on the official list and give the date of the hearing.',
          'See whether the judge decided anything, on ACIS or at 1-800-898-7180.',
          'Keep the court’s notices and anything that explains your absence. If the hearing is still ahead, call the court now.',
        ],
      },
    },
    {
      id: 'removal-order',
      isUrgent: true,
      sources: ['freeLegalHelp', 'courtCaseStatus'],
      tools: ['records'],
      askedAs:
        'orden de deportación, deportación, carta deportación, miedo deportación, juez deportación',
      es: {
        question: 'Tengo una orden de deportación, ¿a quién acudo?',
        answer:
          'Si hay una orden o un riesgo de deportación, busca ayuda legal gratuita hoy mismo. Solo quien vea tu expediente puede decirte qué opciones y plazos tienes.',
        steps: [
          'Llama a las organizaciones de la lista oficial.',
          'Comprueba la decisión en ACIS o en el 1-800-898-7180. Si los papeles de la corte dicen otra cosa, guíate por ellos.',
          'Pide copia de tu expediente a la corte.',
        ],
      },
      en: {
        question: 'I have a removal order. Who can help?',
        answer:
          'If there is an order or a risk of removal, get free legal help today. Only someone who sees your file can tell you your options and deadlines.',
        steps: [
          'Call the organisations on the official list.',
          'Check the decision on ACIS or at 1-800-898-7180. The court’s papers prevail.',
          'Ask the court for a copy of your file.',
        ],
      },
    },
    {
      id: 'expedited-removal',
      isUrgent: true,
      isUnconfirmed: true,
      sources: ['freeLegalHelp'],
      askedAs:
        'deportación expedita, deportación rápida, deportación sin ver juez, deportación parole, deportación rápida parole',
      es: {
        question: '¿Me pueden aplicar la deportación expedita si entré con parole?',
        answer:
          'Busca ayuda legal gratuita cuanto antes si tu parole terminó. Según los reportes, desde agosto de 2026 la deportación expedita puede usarse de nuevo contra algunas personas que tuvieron parole.',
        steps: [
          'Pregunta a un abogado si te alcanza: no se aplica a todos.',
          'Ten copia de tu parole y de los recibos de tus solicitudes.',
        ],
      },
      en: {
        question: 'Can expedited removal be used against me if I came on parole?',
        answer:
          'Get free legal help as soon as you can if your parole has ended. Reports say that since August 2026 expedited removal can again be used against some former parolees.',
        steps: [
          'Ask a lawyer whether it reaches you: it does not apply to everyone.',
          'Keep copies of your parole and of the receipts for your applications.',
        ],
      },
    },
    {
      id: 'legal-help',
      sources: ['freeLegalHelp'],
      tools: ['services'],
      askedAs:
        'abogado, abogado gratis, dinero abogado, pagar abogado, abogado barato, buscar abogado, abogado gratis corte, abogado gratis asilo, abogado corte, sin abogado, abogado caro',
      es: {
        question: '¿Dónde consigo un abogado gratis?',
        answer:
          'La corte de inmigración (EOIR) publica una lista de abogados y organizaciones que dan ayuda legal gratuita.',
        steps: [
          'Abre la lista y llama a más de una organización.',
          'Ten a mano tu número A, tus avisos y la fecha de tu próxima audiencia.',
          'No pongas tu caso en manos de un notario: no puede representarte en la corte.',
        ],
      },
      en: {
        question: 'Where can I find a free lawyer?',
        answer:
          'The immigration court (EOIR) publishes a list of lawyers and organisations that give free legal help.',
        steps: [
          'Open the list and call more than one organisation.',
          'Have your A-number, your notices and your next hearing date at hand.',
          'Do not hand your case to a notario: they cannot represent you in court.',
        ],
      },
    },
    {
      id: 'notarios',
      sources: ['freeLegalHelp'],
      askedAs:
        'notario, notario corte, notario abogado, notario caso, notario asilo, quién representar corte',
      es: {
        question: '¿Un notario puede representarme en la corte?',
        answer: 'Un notario no puede representar a nadie en la corte de inmigración.',
        steps: [
          'Antes de pagar, pregunta si quien te atiende puede representarte ante el juez.',
          'Busca ayuda gratuita en la lista oficial de la corte.',
        ],
      },
      en: {
        question: 'Can a notario represent me in court?',
        answer: 'A notario cannot represent anyone in immigration court.',
        steps: [
          'Before paying, ask whether the person can represent you before the judge.',
          'Look for free help on the court’s official list.',
        ],
      },
    },
  ],
};
