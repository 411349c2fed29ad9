import type { Localized } from '@domain/common/language';
import type { MemoryChoice, MemoryQuestion } from '@domain/migration/memoryLaw';

type Wording = {
  [Question in MemoryQuestion]: {
    title: Localized;
    help: Localized;
    choices: Record<MemoryChoice<Question>, Localized>;
  };
};

const yes = { es: 'Sí', en: 'Yes' };
const no = { es: 'No', en: 'No' };
const unknown = { es: 'No lo sé', en: "I don't know" };
const proof = {
  yes: { es: 'Sí, tengo documentos', en: 'Yes, I have documents' },
  no: { es: 'No, o no lo sé', en: "No, or I don't know" },
};

export const MEMORY_QUESTIONS: Wording = {
  deadline: {
    title: {
      es: '¿Presentaste la solicitud o pediste cita a más tardar el 22 de octubre de 2025?',
      en: 'Did you apply, or ask for an appointment, by October 22, 2025?',
    },
    help: {
      es: 'En La Habana, el comprobante válido es el mensaje «SOLICITUD DE CREDENCIALES RECIBIDA» con código CSV, no la antigua respuesta automática.',
      en: 'In Havana the valid receipt is the message "SOLICITUD DE CREDENCIALES RECIBIDA" with a CSV code, not the old automatic reply.',
    },
    choices: {
      inTime: { es: 'Sí, y tengo el comprobante', en: 'Yes, and I have the receipt' },
      noReceipt: {
        es: 'Creo que sí, pero no tengo comprobante o dudo de la fecha',
        en: 'I think so, but I have no receipt or am unsure of the date',
      },
      missed: { es: 'No hice ninguna de las dos cosas', en: 'I did neither' },
    },
  },
  alreadySpanish: {
    title: {
      es: '¿Ya tienes la nacionalidad española por opción?',
      en: 'Are you already Spanish by option?',
    },
    help: {
      es: 'Cuenta si optaste por tener padre o madre originariamente español y nacido en España (art. 20.1.b), o bajo la patria potestad de quien se hizo español por la Ley 52/2007 (art. 20.1.a).',
      en: 'It counts if you opted through a parent who was originally Spanish and born in Spain (art. 20.1.b), or under the parental authority of someone who became Spanish by Law 52/2007 (art. 20.1.a).',
    },
    choices: {
      no,
      byOption: { es: 'Sí, por una de esas dos vías', en: 'Yes, by one of those two routes' },
    },
  },
  parent: {
    title: {
      es: '¿Tu padre o tu madre nació siendo español?',
      en: 'Was your father or mother Spanish at birth?',
    },
    help: {
      es: 'Eso significa «originariamente español». Si se hizo español después por una ley de memoria, responde que no: te lo preguntamos más adelante.',
      en: 'That is what "originally Spanish" means. If they became Spanish later through a memory law, answer no: we ask about that further on.',
    },
    choices: { bornSpanish: yes, no, unknown },
  },
  motherMarriage: {
    title: {
      es: '¿Tu madre era española y se casó con un extranjero antes del 29 de diciembre de 1978?',
      en: 'Was your mother Spanish, and did she marry a foreigner before December 29, 1978?',
    },
    help: {
      es: 'Hasta entonces, una española podía perder su nacionalidad al casarse.',
      en: 'Until then, a Spanish woman could lose her nationality by marrying.',
    },
    choices: {
      no: proof.no,
      before1954: { es: 'Sí, antes del 5 de agosto de 1954', en: 'Yes, before August 5, 1954' },
      from1954To1978: {
        es: 'Sí, del 5 de agosto de 1954 al 28 de diciembre de 1978',
        en: 'Yes, from August 5, 1954 to December 28, 1978',
      },
    },
  },
  marriageProof: {
    title: {
      es: '¿Puedes probar que ella tomó la nacionalidad de su esposo?',
      en: "Can you prove that she took her husband's nationality?",
    },
    help: {
      es: 'Para un matrimonio de esas fechas hace falta esa prueba.',
      en: 'A marriage in those years needs that proof.',
    },
    choices: proof,
  },
  grandparent: {
    title: {
      es: '¿Alguno de tus abuelos o abuelas nació siendo español?',
      en: 'Was any of your grandparents Spanish at birth?',
    },
    help: {
      es: 'Basta con uno. Si hay varios, piensa en el que mejor puedas documentar.',
      en: 'One is enough. If there are several, think of the one you can document best.',
    },
    choices: {
      bornSpanish: yes,
      childOfSpaniard: {
        es: 'Nació en Cuba de padre o madre español, pero no sé si nació español',
        en: "One was born in Cuba to a Spaniard, but I don't know if as Spanish",
      },
      onlyGreatGrandparent: {
        es: 'No, solo un bisabuelo o una bisabuela',
        en: 'No, only a great-grandparent',
      },
      no: { es: 'No, ninguno', en: 'No, none' },
      unknown,
    },
  },
  departure: {
    title: {
      es: '¿Cuándo salió de España ese abuelo o abuela?',
      en: 'When did that grandparent leave Spain?',
    },
    help: {
      es: 'De la fecha depende que el exilio se presuma o haya que probarlo.',
      en: 'The date decides whether exile is presumed or has to be proved.',
    },
    choices: {
      before1936: { es: 'Antes del 18 de julio de 1936', en: 'Before July 18, 1936' },
      from1936To1955: {
        es: 'Del 18 de julio de 1936 al 31 de diciembre de 1955',
        en: 'From July 18, 1936 to December 31, 1955',
      },
      from1956To1978: {
        es: 'Del 1 de enero de 1956 al 28 de diciembre de 1978',
        en: 'From January 1, 1956 to December 28, 1978',
      },
      laterOrUnknown: {
        es: 'Después, nunca vivió allí o no lo sé',
        en: "Later, never lived there, or I don't know",
      },
    },
  },
  exileProof: {
    title: {
      es: '¿Puedes probar que salió al exilio?',
      en: 'Can you prove that they left as an exile?',
    },
    help: {
      es: 'Para las salidas de 1956 en adelante, el exilio no se presume.',
      en: 'For departures from 1956 on, exile is not presumed.',
    },
    choices: proof,
  },
  parentOption: {
    title: {
      es: '¿Tu padre o tu madre se hizo español por una ley de memoria?',
      en: 'Did your father or mother become Spanish through a memory law?',
    },
    help: {
      es: 'Son la Ley 52/2007, de Memoria Histórica, y la Ley 20/2022, de Memoria Democrática.',
      en: 'They are Law 52/2007, on Historical Memory, and Law 20/2022, on Democratic Memory.',
    },
    choices: {
      granted: { es: 'Sí, ya se la reconocieron', en: 'Yes, it was granted' },
      pending: { es: 'Su solicitud sigue pendiente', en: 'Their application is still pending' },
      no,
    },
  },
  adult: {
    title: { es: '¿Eres mayor de edad?', en: 'Are you an adult?' },
    help: {
      es: 'Los hijos mayores de edad y los menores van por vías distintas.',
      en: 'Adult children and minors take different routes.',
    },
    choices: { yes, no },
  },
};
