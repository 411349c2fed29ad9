import type { Topic } from '@domain/assistants/guide';

export const residence: Topic = {
  title: { es: 'Residencia y Ajuste Cubano', en: 'Residence and Cuban Adjustment' },
  assistants: ['migration'],
  subject: 'residencia',
  asOf: '2027-01-07',
  guides: [
    {
      id: 'adjustment-requirements',
      isUnconfirmed: true,
      sources: ['cubanAdjustment', 'i485'],
      tools: ['services'],
      askedAs:
        'residencia, requisitos residencia, solicitar residencia, cuándo solicitar residencia, año y un día, año residencia, ley residencia, cuánto tiempo esperar solicitar residencia, entré parole residencia, visa turismo residencia, cbp one residencia, entré visa residencia, parole residencia, parole año residencia',
      es: {
        question: '¿Quién puede pedir la residencia por la Ley de Ajuste Cubano?',
        answer:
          'La Ley de Ajuste Cubano pide ser nativo o ciudadano de Cuba, haber sido admitido o haber recibido parole, llevar un año en Estados Unidos y ser admisible. La decisión es discrecional: cumplir no garantiza la residencia.',
        steps: [
          'Mira con qué documento entraste. Hasta donde sabemos, una I-220A no cuenta como parole, pero hay pleitos abiertos y se esperaba un fallo cuyo resultado no conocemos.',
          'Si cumples los requisitos, se pide con el formulario I-485 junto con el I-693. Revisa antes tu caso con un abogado.',
        ],
      },
      en: {
        question: 'Who can get a green card under the Cuban Adjustment Act?',
        answer:
          'The Cuban Adjustment Act requires that you are a Cuban native or citizen, were admitted or paroled, have been in the United States for one year and are admissible. It is discretionary: qualifying does not guarantee residence.',
        steps: [
          'Check which document you entered with. As far as we know an I-220A is not parole, but lawsuits continue and a ruling was expected whose outcome we do not know.',
          'If you meet the requirements, you apply on Form I-485 together with the I-693. Have a lawyer review your case first.',
        ],
      },
    },
    {
      id: 'i220a-residence',
      isUnconfirmed: true,
      subject: 'i220a residencia',
      sources: ['cubanAdjustment', 'freeLegalHelp'],
      askedAs:
        'i220a, i220a residencia, i220a parole, i220a solicitar residencia, i220a año residencia, i220a ley residencia, i220a año y un día, entré frontera i220a, cabrera fernández, i220a requisitos residencia, i220a frontera residencia, entré i220a solicitar residencia',
      es: {
        question: 'Tengo I-220A, ¿puedo pedir la residencia?',
        answer:
          'Hasta donde sabemos, la I-220A no basta para el Ajuste Cubano: la Junta de Apelaciones (BIA) decidió en 2023 que no es un parole (Cabrera-Fernandez, 28 I&N Dec. 747). Hay pleitos abiertos, y se esperaba otra decisión de la BIA a finales de 2026 cuyo resultado no conocemos.',
        steps: [
          'Pregunta a un abogado por lo último antes de pagar un I-485.',
          'No faltes a tus audiencias.',
          'Si vas a pedir asilo, el plazo es de un año desde tu última llegada.',
        ],
      },
      en: {
        question: 'I have an I-220A. Can I apply for a green card?',
        answer:
          'As far as we know, an I-220A is not enough for Cuban Adjustment: the Board of Immigration Appeals (BIA) held in 2023 that it is not parole (Cabrera-Fernandez, 28 I&N Dec. 747). Lawsuits continue, and another BIA ruling was expected in late 2026; we do not know its outcome.',
        steps: [
          'Ask a lawyer for the latest before paying for an I-485.',
          'Do not miss your hearings.',
          'If you mean to seek asylum, the deadline is one year from your last arrival.',
        ],
      },
    },
    {
      id: 'i485-fee',
      sources: ['i485'],
      askedAs:
        'costo residencia, costo solicitar residencia, dinero residencia, costo formulario residencia, costo ley residencia',
      es: {
        question: '¿Cuánto cuesta pedir la residencia?',
        answer: 'El formulario I-485, con el que se pide la residencia, cuesta $1,440 en papel.',
        steps: [
          'Confirma la tarifa en la página de USCIS antes de pagar.',
          'Usa la edición 09/18/26 y presenta el I-693 junto con la solicitud.',
        ],
      },
      en: {
        question: 'How much does a green card application cost?',
        answer: 'Form I-485, the application for residence, costs $1,440 on paper.',
        steps: [
          'Confirm the fee on the USCIS page before paying.',
          'Use the 09/18/26 edition and file the I-693 with it.',
        ],
      },
    },
    {
      id: 'adjustment-backlog',
      isUnconfirmed: true,
      sources: ['cubanAdjustment'],
      tools: ['cases'],
      askedAs:
        'demora residencia, residencia pendiente, negando residencia, esperando residencia, cuánto tiempo demora residencia, casos pendientes residencia, casos residencia atrasados',
      es: {
        question: '¿Cuánto está demorando la residencia?',
        answer:
          'No tenemos un plazo fiable. Según los reportes, en agosto de 2026 había unas 355,000 solicitudes de Ajuste Cubano pendientes, y ese mes hubo más denegaciones que aprobaciones.',
        steps: [
          'Sigue tu caso con el número de recibo.',
          'Si te mudas, tienes 10 días para avisar a USCIS.',
          'Si recibes una denegación, busca ayuda legal enseguida.',
        ],
      },
      en: {
        question: 'How long are green cards taking?',
        answer:
          'We have no reliable processing time. Reports say about 355,000 Cuban Adjustment cases were pending in August 2026, with more denials than approvals that month.',
        steps: [
          'Follow your case with its receipt number.',
          'If you move, tell USCIS within 10 days.',
          'If you are denied, get legal help at once.',
        ],
      },
    },
    {
      id: 'i485-filing',
      sources: ['i485'],
      askedAs:
        'examen médico, examen médico residencia, edición residencia, formulario residencia, documentos residencia, versión formulario residencia, enviar examen médico junto residencia',
      es: {
        question: '¿Qué formulario uso para la residencia y cuándo va el examen médico?',
        answer:
          'La residencia se pide con el formulario I-485, edición 09/18/26. El examen médico (I-693) se presenta junto con él.',
        steps: [
          'Descarga el formulario de la página de USCIS y comprueba la edición.',
          'Revisa allí la lista de documentos.',
          'Envía el I-485 con el I-693 y la tarifa: $1,440 en papel.',
        ],
      },
      en: {
        question: 'Which green card form do I use, and when is the medical exam due?',
        answer:
          'You apply for residence on Form I-485, edition 09/18/26. The medical exam (I-693) is filed together with it.',
        steps: [
          'Download the form from the USCIS page and check its edition.',
          'Go through the list of documents there.',
          'Send the I-485 with the I-693 and the fee: $1,440 on paper.',
        ],
      },
    },
    {
      id: 'adjustment-ended-parole',
      isUnconfirmed: true,
      sources: ['cubanAdjustment', 'freeLegalHelp'],
      askedAs:
        'parole terminó residencia, parole terminó solicitar residencia, parole terminó ley residencia, parole terminó año',
      es: {
        question: 'Mi parole terminó, ¿todavía sirve para la residencia?',
        answer:
          'Se interpreta que un parole vencido o cancelado sigue contando para la Ley de Ajuste Cubano. Aun así necesitas un año en el país y ser admisible, y la decisión es discrecional.',
        steps: [
          'Guarda tu I-94 y el documento del parole.',
          'Consulta pronto a un abogado: según los reportes, la deportación expedita puede usarse contra algunas personas que tuvieron parole.',
        ],
      },
      en: {
        question: 'My parole ended. Does it still count for a green card?',
        answer:
          'An expired or terminated parole is read as still counting for the Cuban Adjustment Act. You still need one year in the country and must be admissible, and the decision is discretionary.',
        steps: [
          'Keep your I-94 and your parole document.',
          'See a lawyer soon: expedited removal is reported to be usable against some former parolees.',
        ],
      },
    },
    {
      id: 'adjustment-in-force',
      isUnconfirmed: true,
      sources: ['cubanAdjustment'],
      askedAs:
        'ajuste vigente, ley ajuste vigente, quitaron ley ajuste, trump quitó ajuste, ley ajuste existe',
      es: {
        question: '¿Sigue vigente la Ley de Ajuste Cubano?',
        answer:
          'Según lo último que tenemos, la Ley de Ajuste Cubano sigue vigente. Sirve a cubanos admitidos o con parole que llevan un año en el país y son admisibles, y es discrecional.',
        steps: ['Confírmalo en la página de USCIS antes de presentar el I-485.'],
      },
      en: {
        question: 'Is the Cuban Adjustment Act still in force?',
        answer:
          'By our latest information, the Cuban Adjustment Act is still in force. It serves Cubans who were admitted or paroled, have been in the country for one year and are admissible, and it is discretionary.',
        steps: ['Confirm it on the USCIS page before filing the I-485.'],
      },
    },
    {
      id: 'i220a-lawsuits',
      isUnconfirmed: true,
      subject: 'i220a residencia',
      sources: ['freeLegalHelp', 'cubanAdjustment'],
      askedAs:
        'i220a demanda, i220a decisión, i220a noticias, i220a circuito, i220a apelaciones, i220a bia, onceno circuito, labrada, bello rubio, i220a corte decisión/apelaciones/federal/atlanta, i220a ganaron',
      es: {
        question: '¿En qué están las demandas sobre la I-220A?',
        answer:
          'No conocemos una decisión que convierta la I-220A en parole. Según los reportes, el Undécimo Circuito devolvió el caso Labrada-Hechavarria el 23 de febrero de 2026 y Bello-Rubio sigue pendiente. Se esperaba un fallo de la Junta de Apelaciones (BIA) a finales de 2026; no sabemos el resultado.',
        steps: [
          'Pregunta a un abogado si ya salió ese fallo.',
          'Mientras tanto, sigue con tu caso y ve a tus audiencias.',
        ],
      },
      en: {
        question: 'Where do the I-220A lawsuits stand?',
        answer:
          'We know of no ruling that makes an I-220A a parole. Reports say the Eleventh Circuit sent Labrada-Hechavarria back on February 23, 2026, and Bello-Rubio is pending. A Board of Immigration Appeals (BIA) ruling was expected in late 2026; we do not know the outcome.',
        steps: [
          'Ask a lawyer whether that ruling is out.',
          'Meanwhile, keep up your case and attend your hearings.',
        ],
      },
    },
  ],
};
