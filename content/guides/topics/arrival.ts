import type { Topic } from '@domain/assistants/guide';

export const arrival: Topic = {
  title: { es: 'Dinero, envíos y llegada', en: 'Cash, parcels and arrival' },
  assistants: ['customs'],
  subject: 'aduana llevar',
  asOf: '2027-01-07',
  isUnconfirmed: true,
  guides: [
    {
      id: 'customs-dviajeros',
      subject: 'dviajeros',
      sources: ['dviajeros'],
      askedAs:
        'dviajeros, cuándo dviajeros, qr aduana, formulario aduana, formulario viajar aduana, formulario vuelo, llenar antes viajar, llenar antes vuelo, declaración jurada aduana, formulario entrar aduana, plazo formulario vuelo/viaje',
      es: {
        question: '¿Qué es D’Viajeros y cuándo se llena?',
        answer:
          'D’Viajeros es el formulario obligatorio para entrar a Cuba. Se llena por internet dentro de los 7 días anteriores al vuelo y te da un código QR.',
        steps: ['Llénalo en el sitio oficial.', 'Guarda el código QR en el teléfono o imprímelo.'],
      },
      en: {
        question: 'What is D’Viajeros and when do I fill it in?',
        answer:
          'D’Viajeros is the compulsory form for entering Cuba. You fill it in online within 7 days of the flight, and it gives you a QR code.',
        steps: ['Fill it in on the official site.', 'Save the QR code on your phone or print it.'],
      },
    },
    {
      id: 'customs-cash',
      subject: 'aduana llevar dinero',
      sources: ['customs'],
      askedAs:
        'llevar dinero, aduana dinero, declarar dinero, entrar dinero aduana, límite efectivo, efectivo aduana, declarar efectivo, llevar dinero efectivo, 5000 aduana',
      es: {
        question: '¿Cuánto dinero en efectivo puedo entrar a Cuba?',
        answer:
          'Al entrar a Cuba tienes que declarar el efectivo si pasa de 5,000 USD. Para sacar más de esa cantidad hace falta autorización (Resolución 124/2020).',
        steps: ['Si llevas más, decláralo al llegar y guarda el comprobante.'],
      },
      en: {
        question: 'How much cash can I bring into Cuba?',
        answer:
          'On entering Cuba you must declare cash above 5,000 USD. Taking out more than that needs authorisation (Resolution 124/2020).',
        steps: ['If you carry more, declare it on arrival and keep the proof.'],
      },
    },
    {
      id: 'customs-parcels',
      subject: 'aduana paquete',
      sources: ['customs'],
      askedAs:
        'paquete, costo paquete, enviar paquete, límite paquete, kilos paquete, arancel paquete, enviar ropa, enviar agencia, kilos gratis paquete, enviar aduana, kilos gratis enviar, valor/límite enviar, valor límite enviar/paquete, costo/arancel enviar, correo postal aduana',
      es: {
        question: '¿Cuánto paga un paquete enviado a Cuba?',
        answer:
          'En un paquete corriente, los primeros 30 USD o 3 kg entran gratis y el resto paga el 30 %. El tope es de 500 USD.',
        steps: [
          'Calcula 10 USD de valor por cada kilo.',
          'Un paquete de comida, aseo o medicinas entra gratis hasta 200 USD o 20 kg.',
        ],
      },
      en: {
        question: 'What duty does a parcel sent to Cuba pay?',
        answer:
          'In an ordinary parcel the first 30 USD or 3 kg enter free and the rest pays 30%. The cap is 500 USD.',
        steps: [
          'Count 10 USD of value for each kilo.',
          'A parcel of food, toiletries or medicines is free up to 200 USD or 20 kg.',
        ],
      },
    },
    {
      id: 'customs-food-parcels',
      subject: 'aduana paquete',
      sources: ['customs'],
      askedAs:
        'paquete comida, paquete medicinas, paquete aseo, enviar comida, enviar medicinas, enviar aseo, enviar paquete comida, enviar paquete medicinas, kilos enviar comida, límite paquete comida, costo paquete comida, enviar comida/medicinas/aseo pagar/gratis/arancel/límite',
      es: {
        question: '¿Cuánta comida o medicina puedo mandar por paquete?',
        answer:
          'Por paquete, los alimentos, el aseo, los medicamentos y los insumos médicos entran sin arancel hasta 200 USD o 20 kg.',
        steps: [
          'Mándalos sin mezclar con otras cosas.',
          'Como equipaje no acompañado, el límite sube a 500 USD o 50 kg.',
        ],
      },
      en: {
        question: 'How much food or medicine can I send by parcel?',
        answer:
          'By parcel, food, toiletries, medicines and medical supplies are duty free up to 200 USD or 20 kg.',
        steps: [
          'Send them unmixed with other goods.',
          'As unaccompanied baggage, the limit rises to 500 USD or 50 kg.',
        ],
      },
    },
    {
      id: 'customs-unaccompanied',
      sources: ['customs'],
      askedAs:
        'no acompañado aduana, equipaje no acompañado, equipaje no acompañado comida, enviar equipaje no acompañado comida medicinas, límite equipaje no acompañado, carga aduana, enviar comida/medicinas no acompañado',
      es: {
        question: '¿Qué entra gratis como equipaje no acompañado?',
        answer:
          'Como equipaje no acompañado, los alimentos, el aseo, los medicamentos y los insumos médicos entran sin arancel hasta 500 USD o 50 kg.',
        steps: ['Empácalos aparte de lo demás.', 'Si viajan contigo, no tienen límite de valor.'],
      },
      en: {
        question: 'What enters free as unaccompanied baggage?',
        answer:
          'As unaccompanied baggage, food, toiletries, medicines and medical supplies are duty free up to 500 USD or 50 kg.',
        steps: [
          'Pack them apart from everything else.',
          'If they travel with you, they have no value cap.',
        ],
      },
    },
    {
      id: 'customs-cash-out',
      subject: 'aduana llevar dinero',
      sources: ['customs'],
      askedAs:
        'sacar dinero aduana, salir dinero aduana, sacar efectivo, salir efectivo, sacar dinero efectivo',
      es: {
        question: '¿Cuánto dinero puedo sacar de Cuba?',
        answer:
          'Para sacar de Cuba más de 5,000 USD en efectivo necesitas autorización (Resolución 124/2020).',
        steps: ['Pregunta a la Aduana cómo pedirla antes de tu vuelo.'],
      },
      en: {
        question: 'How much cash can I take out of Cuba?',
        answer:
          'Taking more than 5,000 USD in cash out of Cuba needs authorisation (Resolution 124/2020).',
        steps: ['Ask Customs how to get it before your flight.'],
      },
    },
    {
      id: 'customs-pesos',
      sources: ['customs'],
      askedAs: 'llevar pesos, sacar pesos, entrar pesos, límite pesos, salir pesos',
      es: {
        question: '¿Con cuántos pesos cubanos puedo entrar o salir?',
        answer:
          'No podemos darte una cifra para los pesos cubanos: las fuentes que vimos se contradicen.',
        steps: ['Pregunta el límite a la Aduana antes de viajar.'],
      },
      en: {
        question: 'How many Cuban pesos can I take in or out?',
        answer: 'We cannot give you a figure for Cuban pesos: the sources that we saw conflict.',
        steps: ['Ask Customs for the limit before you travel.'],
      },
    },
    {
      id: 'customs-rules',
      sources: ['customs', 'dviajeros'],
      askedAs: 'página oficial aduana, normas aduana, resolución aduana, página aduana',
      es: {
        question: '¿Dónde veo las normas de la Aduana de Cuba?',
        answer:
          'Las normas están en aduana.gob.cu. La Resolución 175/2022 regula la importación no comercial; la 9/2026, la exención de comida, aseo y medicinas; y la 124/2020, el efectivo.',
        steps: [
          'Revísalas antes de comprar y empacar.',
          'Llena D’Viajeros dentro de los 7 días anteriores al vuelo.',
        ],
      },
      en: {
        question: 'Where can I read Cuba’s customs rules?',
        answer:
          'The rules are at aduana.gob.cu. Resolution 175/2022 covers non-commercial imports; 9/2026, the exemption for food, toiletries and medicines; and 124/2020, cash.',
        steps: [
          'Read them before you buy and pack.',
          'Fill in D’Viajeros within 7 days of the flight.',
        ],
      },
    },
  ],
};
