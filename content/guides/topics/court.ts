import type { Topic } from '@domain/assistants/guide';

export const court: Topic = {
  title: { es: 'Corte de inmigración', en: 'Immigration court' },
  assistants: ['migration'],
  subject: 'corte',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'court-case-status',
      sources: ['courtCaseStatus'],
      tools: ['cases'],
      askedAs:
        'corte, cuándo corte, fecha corte, próxima corte, consultar caso corte, estatus caso corte, consultar corte, cita corte, día corte, acis, juez caso, decisión juez, qué juez toca, teléfono fecha corte, teléfono consultar corte, cita juez, alien cita/fecha/corte/juez, cambiaron fecha corte, corte 800/1800, corte página/internet consultar',
      es: {
        question: '¿Cómo sé cuándo es mi próxima audiencia?',
        answer:
          'Tu próxima audiencia, el juez y las decisiones salen en ACIS, el sistema de la corte, con tu número A y tu nacionalidad. También puedes llamar al 1-800-898-7180.',
        steps: [
          'Abre ACIS y escribe los 9 dígitos de tu número A.',
          'Compara con tus avisos: si no coinciden, guíate por los papeles de la corte.',
          'Revísalo a menudo. Faltar a una audiencia puede traer una orden de deportación.',
        ],
      },
      en: {
        question: 'How do I find out when my next hearing is?',
        answer:
          'Your next hearing, your judge and any decisions are on ACIS, the court’s system, with your A-number and nationality. You can also call 1-800-898-7180.',
        steps: [
          'Open ACIS and enter the 9 digits of your A-number.',
          'Compare it with your notices: the court’s papers prevail.',
          'Check often. Missing a hearing can bring a removal order.',
        ],
      },
    },
    {
      id: 'virtual-hearing',
      sources: ['courtHearings'],
      tools: ['courts'],
      askedAs:
        'corte virtual, webex, enlace corte, enlace juez, corte en persona, corte por internet, corte en persona abogado, corte virtual abogado, conectarme corte, asistir/presentarme corte internet/celular/computadora, corte computadora, corte sin abogado internet/virtual',
      es: {
        question: '¿Mi audiencia es virtual o en persona?',
        answer:
          'Si no tienes abogado, vas en persona, salvo que la corte te indique otra cosa. Los enlaces de Webex son de cada juez, no de la corte.',
        steps: [
          'Lee tu aviso de audiencia y mira quién es tu juez.',
          'Si es virtual, busca el enlace de ese juez en la página oficial.',
          'Ante la duda, llama a la corte antes de ese día.',
        ],
      },
      en: {
        question: 'Is my hearing virtual or in person?',
        answer:
          'Without a lawyer you attend in person, unless the court tells you otherwise. Webex links belong to each judge, not to the court.',
        steps: [
          'Read your hearing notice and see who your judge is.',
          'If it is virtual, find that judge’s link on the official page.',
          'If in doubt, call the court before the day.',
        ],
      },
    },
    {
      id: 'moving',
      subject: 'mudanza',
      sources: ['ar11', 'courtForms'],
      askedAs:
        'mudanza, cambiar dirección, nueva dirección, mudanza uscis, cambiar dirección uscis, plazo cambiar dirección, mudanza avisar, mudanza uscis corte, ar11, mudanza estado/ciudad, dirección uscis, dirección avisar',
      es: {
        question: 'Me mudé, ¿a quién tengo que avisar?',
        answer:
          'Tienes 10 días para dar tu nueva dirección a USCIS. Si tienes un caso en la corte, tienes solo 5 días hábiles para avisarle por separado: un aviso no sustituye al otro.',
        steps: [
          'Para USCIS, usa el AR-11.',
          'Para la corte, presenta un EOIR-33 por cada persona.',
          'Manda copia del EOIR-33 al DHS.',
        ],
      },
      en: {
        question: 'I moved. Who do I have to tell?',
        answer:
          'Give USCIS your new address within 10 days. If you have a court case, tell the court separately within 5 working days: one notice does not cover the other.',
        steps: [
          'For USCIS, use the AR-11.',
          'For the court, file one EOIR-33 for each person.',
          'Send a copy of the EOIR-33 to DHS.',
        ],
      },
    },
    {
      id: 'moving-court',
      subject: 'mudanza',
      sources: ['courtForms', 'ar11'],
      askedAs:
        'mudanza corte, cambiar dirección corte, mudanza avisar corte, nueva dirección corte, ar11 corte, cambiar dirección uscis corte, eoir33',
      es: {
        question: '¿Cómo cambio mi dirección en la corte?',
        answer:
          'A la corte se le avisa con el formulario EOIR-33 en un plazo máximo de 5 días hábiles. Avisar a USCIS no cambia tu dirección en la corte.',
        steps: [
          'Presenta un EOIR-33 por cada persona de la familia.',
          'Manda una copia al DHS.',
          'Avisa aparte a USCIS, con el AR-11, en un plazo máximo de 10 días.',
        ],
      },
      en: {
        question: 'How do I change my address with the court?',
        answer:
          'You tell the court on Form EOIR-33 within 5 working days. Telling USCIS does not change your address with the court.',
        steps: [
          'File one EOIR-33 for each person in the family.',
          'Send a copy to DHS.',
          'Tell USCIS separately, on the AR-11, within 10 days.',
        ],
      },
    },
    {
      id: 'a-number',
      sources: ['courtCaseStatus'],
      tools: ['cases'],
      askedAs: 'alien, alien dígitos, 8 dígitos, alien 8 dígitos corte, número uscis tarjeta',
      es: {
        question: '¿Qué es el número A y cómo se escribe?',
        answer:
          'El número A identifica tu caso en la corte y se escribe con 9 dígitos. Si el tuyo tiene 8, ponle un 0 delante.',
        steps: [
          'Búscalo en tus papeles de inmigración: es una A seguida de números.',
          'En las tarjetas puede salir como «USCIS#», y los números antiguos pueden tener 7 dígitos; no lo hemos confirmado. Si el tuyo tiene 7, pregunta en la corte.',
          'Compártelo solo con quien lleve tu caso.',
        ],
      },
      en: {
        question: 'What is the A-number and how is it written?',
        answer:
          'The A-number identifies your court case and is entered as 9 digits. If yours has 8, put a 0 in front.',
        steps: [
          'Look on your immigration papers for an A followed by numbers.',
          'Cards may label it “USCIS#”, and old numbers may have 7 digits; we have not confirmed either. If yours has 7, ask the court.',
          'Share it only with whoever handles your case.',
        ],
      },
    },
    {
      id: 'find-court',
      sources: ['courtHearings'],
      tools: ['courts'],
      askedAs:
        'dónde queda corte, dirección corte, horario corte, teléfono corte, directorio cortes, hora abre corte, corte cerca',
      es: {
        question: '¿Dónde queda mi corte y qué horario tiene?',
        answer:
          'El directorio de cortes de Orillas te da la dirección y la página oficial, por estado. Confirma allí el horario y el teléfono: tenemos el horario de pocas cortes y muchos teléfonos vienen de una lista antigua.',
        steps: [
          'Mira en tu aviso de audiencia qué corte te toca.',
          'Búscala en el directorio y abre su página oficial antes de ir.',
        ],
      },
      en: {
        question: 'Where is my court located and what are its hours?',
        answer:
          'The Orillas court directory gives addresses and official pages, by state. Confirm the hours and phone there: we have hours for few courts, and many phone numbers come from an old list.',
        steps: [
          'See which court your hearing notice names.',
          'Find it in the directory and open its official page before you go.',
        ],
      },
    },
    {
      id: 'court-case-missing',
      sources: ['courtCaseStatus', 'courtHearings'],
      tools: ['courts'],
      askedAs:
        'no aparece corte, no aparece acis, no aparece caso corte, fianza acis, no aparece corte fianza, acis fecha distinta, corte fecha distinta aviso',
      es: {
        question: 'Mi audiencia no aparece en ACIS, ¿qué hago?',
        answer:
          'Guíate por los papeles de la corte: valen más que ACIS. El sistema tampoco muestra las audiencias de fianza.',
        steps: [
          'Revisa la nacionalidad y el número A; si tiene 8 dígitos, ponle un 0 delante.',
          'Llama al 1-800-898-7180 o a tu corte.',
          'Si tienes un aviso con fecha, ve a esa audiencia.',
        ],
      },
      en: {
        question: 'My hearing does not show on ACIS. What do I do?',
        answer:
          'Go by the court’s papers: they prevail over ACIS. The system also leaves out bond hearings.',
        steps: [
          'Check the nationality and the A-number; if it has 8 digits, put a 0 in front.',
          'Call 1-800-898-7180 or your court.',
          'If you have a notice with a date, go to that hearing.',
        ],
      },
    },
    {
      id: 'san-francisco-court',
      sources: ['courtHearings', 'courtCaseStatus'],
      tools: ['courts'],
      askedAs:
        'corte san francisco, corte concord, sansome, san francisco, tenía corte san francisco',
      es: {
        question: '¿Cerró la corte de San Francisco?',
        answer:
          'La corte de San Francisco cerró el 4 de septiembre de 2026. La de Concord lleva ahora su sede de Sansome Street.',
        steps: [
          'Confirma el lugar de tu audiencia en tu último aviso, en ACIS o en el 1-800-898-7180.',
        ],
      },
      en: {
        question: 'Did the San Francisco court close?',
        answer:
          'The San Francisco court closed on September 4, 2026. The Concord court now runs its Sansome Street site.',
        steps: [
          'Confirm where your hearing is on your latest notice, on ACIS or at 1-800-898-7180.',
        ],
      },
    },
  ],
};
