import type { Agency, AgencyGuide } from '@domain/services/records';

const asOf = '2027-01-07';
const inBoth = (name: string) => ({ es: name, en: name });

/** The rule that closed DHS to requests on paper. */
export const DHS_FOIA = { url: 'https://www.dhs.gov/foia', asOf };

export const AGENCY_GUIDES: Record<Agency, AgencyGuide> = {
  uscis: {
    shortName: inBoth('USCIS'),
    addressee: 'U.S. Citizenship and Immigration Services (USCIS)',
    need: { es: 'Mi expediente migratorio', en: 'My immigration file' },
    holds: {
      es: 'Tu expediente (A-File) y tus peticiones. Puede tener también la I-220A y los papeles del parole (sin confirmar).',
      en: 'Your A-File and petitions. It may also hold the I-220A and parole papers (unconfirmed).',
    },
    isOnlineOnly: true,
    portal: 'https://first.uscis.gov',
    tips: [
      {
        text: {
          es: 'USCIS responde antes si nombras documentos concretos o si pruebas que tienes fecha de audiencia.',
          en: 'USCIS answers sooner if you name specific documents or show proof of a hearing date.',
        },
      },
    ],
    commonRecords: [
      { es: 'Mi expediente completo (A-File)', en: 'My complete A-File' },
      { es: 'Mi formulario I-220A', en: 'My Form I-220A' },
      { es: 'Mis documentos de parole', en: 'My parole documents' },
      {
        es: 'Las peticiones hechas por mí o a mi favor',
        en: 'Petitions filed by me or on my behalf',
      },
    ],
    asOf,
  },
  cbp: {
    shortName: inBoth('CBP'),
    addressee: 'U.S. Customs and Border Protection (CBP)',
    need: { es: 'Mis entradas y salidas', en: 'My entries and exits' },
    holds: {
      es: 'Entradas, salidas, detenciones en la frontera y la I-94. Puede tener el parole dado en un puerto de entrada (sin confirmar).',
      en: 'Entries, exits, border arrests and the I-94. It may hold parole granted at a port of entry (unconfirmed).',
    },
    isOnlineOnly: true,
    portal: 'https://securerelease.us',
    tips: [
      {
        text: {
          es: 'Si solo necesitas tu I-94 más reciente, no hace falta esta solicitud: búscala en la página de la I-94.',
          en: 'If you only need your latest I-94, you do not need this request: look it up on the I-94 site.',
        },
        url: 'https://i94.cbp.dhs.gov',
      },
    ],
    commonRecords: [
      {
        es: 'Mis entradas y salidas de Estados Unidos',
        en: 'Records of my entries to and exits from the United States',
      },
      {
        es: 'Cualquier detención mía en la frontera',
        en: 'Records of any arrest of me at the border',
      },
      { es: 'Mis formularios I-94', en: 'My Forms I-94' },
      {
        es: 'Cualquier parole que me dieran al entrar',
        en: 'Records of any parole granted to me at a port of entry',
      },
    ],
    asOf,
  },
  ice: {
    shortName: inBoth('ICE'),
    addressee: 'U.S. Immigration and Customs Enforcement (ICE)',
    need: { es: 'Mi detención o mi fianza', en: 'My detention or bond' },
    holds: {
      es: 'Fianzas y atención médica en detención. Puede tener tu custodia, tus citas de control y la I-220A o I-220B (sin confirmar).',
      en: 'Bonds and medical care in detention. It may hold custody, check-ins and the I-220A or I-220B (unconfirmed).',
    },
    isOnlineOnly: true,
    portal: 'https://securerelease.us',
    tips: [],
    commonRecords: [
      { es: 'Los registros de mi fianza', en: 'My bond records' },
      { es: 'Mi atención médica en detención', en: 'Records of my medical care in detention' },
      { es: 'Mi custodia y mis citas de control', en: 'My custody and check-in records' },
      { es: 'Mi formulario I-220A o I-220B', en: 'My Form I-220A or I-220B' },
    ],
    asOf,
  },
  obim: {
    shortName: inBoth('OBIM'),
    addressee: 'Office of Biometric Identity Management (OBIM)',
    need: { es: 'El historial de mis huellas', en: 'My fingerprint history' },
    holds: {
      es: 'Puede tener las veces que te tomaron las huellas (sin confirmar).',
      en: 'It may hold each time your fingerprints were taken (unconfirmed).',
    },
    isOnlineOnly: true,
    portal: DHS_FOIA.url,
    tips: [],
    commonRecords: [
      { es: 'Las veces que me tomaron las huellas', en: 'My fingerprint encounter history' },
    ],
    asOf,
  },
  eoir: {
    shortName: inBoth('EOIR'),
    addressee: 'Executive Office for Immigration Review (EOIR)',
    need: { es: 'Mi expediente de la corte', en: 'My court file' },
    holds: {
      es: 'El expediente de tu caso en la corte de inmigración.',
      en: 'The file of your case in immigration court.',
    },
    isOnlineOnly: false,
    portal: 'https://foia.eoir.justice.gov',
    postalAddress: [
      'Office of the General Counsel',
      'Attn: FOIA Service Center, EOIR',
      '5107 Leesburg Pike, Suite 2150',
      'Falls Church, VA 22041',
    ],
    tips: [
      {
        text: {
          es: 'Si el caso es tuyo, no necesitas FOIA: pide el expediente a tu corte en persona, por correo postal o por correo electrónico.',
          en: 'If the case is yours, you need no FOIA request: ask your court for the file in person, by mail or by email.',
        },
      },
      {
        text: {
          es: 'EOIR pide también tus otros nombres, el lugar de tus audiencias y tu número A. No le mandes formularios del DHS: la identidad se certifica con el DOJ-361.',
          en: 'EOIR also wants your other names, your hearing location and your A-number. Send it no DHS form: Form DOJ-361 certifies identity.',
        },
      },
    ],
    commonRecords: [
      { es: 'Mi expediente completo de la corte', en: 'My complete immigration court file' },
    ],
    asOf,
  },
  state: {
    shortName: { es: 'Departamento de Estado', en: 'State Department' },
    addressee: 'U.S. Department of State',
    need: { es: 'Mi visa o mi pasaporte de EE. UU.', en: 'My US visa or passport' },
    holds: {
      es: 'Expedientes de visas y pasaportes.',
      en: 'Visa and passport files.',
    },
    isOnlineOnly: false,
    portal: 'https://foia.state.gov',
    tips: [
      {
        text: {
          es: 'Es posible que no te entreguen la mayor parte de un expediente de visa (sin confirmar).',
          en: 'Most of a visa file may be withheld (unconfirmed).',
        },
      },
    ],
    commonRecords: [
      { es: 'Mi expediente de visa', en: 'My visa records' },
      { es: 'Mi expediente de pasaporte', en: 'My passport records' },
    ],
    asOf,
  },
};
