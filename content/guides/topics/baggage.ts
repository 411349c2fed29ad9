import type { Topic } from '@domain/assistants/guide';

export const baggage: Topic = {
  title: { es: 'Qué puedes llevar', en: 'What you can take' },
  assistants: ['customs'],
  subject: 'aduana llevar',
  asOf: '2027-01-07',
  isUnconfirmed: true,
  guides: [
    {
      id: 'customs-food-medicine',
      subject: 'aduana llevar comida',
      sources: ['customs'],
      askedAs:
        'llevar comida, llevar medicinas, llevar aseo, aduana comida, aduana medicinas, aduana aseo, pagar comida aduana, pagar medicinas aduana, arancel comida, arancel medicinas, límite comida, límite medicinas, kilos comida, kilos medicinas, equipaje comida, equipaje medicinas, aduana llevar café/leche/carne/arroz/aceite/frijoles/pollo/cerdo/queso/jamón/embutidos/enlatados/chocolate, aduana llevar leche polvo, comida/medicinas/aseo gratis, valor/exención comida/medicinas',
      es: {
        question: '¿Puedo llevar comida, aseo y medicinas sin pagar?',
        answer:
          'Los alimentos, el aseo, los medicamentos y los insumos médicos que viajan contigo entran sin arancel y sin límite de valor, si van empacados aparte.',
        steps: [
          'Ponlos en bultos separados del resto del equipaje.',
          'Pregunta a la Aduana por un producto concreto: no tenemos la lista de los que no pueden entrar.',
        ],
      },
      en: {
        question: 'Can I take food, toiletries and medicines duty free?',
        answer:
          'Food, toiletries, medicines and medical supplies that travel with you enter with no duty and no value cap, if they are packed apart.',
        steps: [
          'Put them in bags separate from the rest of your luggage.',
          'Ask Customs about a particular product: we do not have the list of those that are barred.',
        ],
      },
    },
    {
      id: 'customs-phones',
      subject: 'aduana llevar celulares',
      sources: ['customs'],
      askedAs:
        'llevar celulares, aduana celulares, valor celulares, costo celulares aduana, límite celulares',
      es: {
        question: '¿Cuántos celulares puedo llevar a Cuba?',
        answer: 'Puedes llevar hasta 5 teléfonos celulares. La Aduana valora cada uno en 80 USD.',
        steps: [
          'Suma ese valor al del resto de tu equipaje: el tope por viajero sería de 1,000 USD.',
        ],
      },
      en: {
        question: 'How many phones can I take to Cuba?',
        answer: 'You can take up to 5 mobile phones. Customs values each at 80 USD.',
        steps: [
          'Add that value to the rest of your luggage: the cap for a traveller is reported as 1,000 USD.',
        ],
      },
    },
    {
      id: 'customs-allowance',
      sources: ['customs'],
      askedAs:
        'límite equipaje, límite aduana, límite valor aduana, kilos llevar, kilos equipaje, kilos gratis, efectos personales, llevar ropa, llevar equipaje, no comercial aduana, resolución 175, kilos personales, kilos personales pagan/gratis, dinero mercancía, valor total aduana, límite viajero',
      es: {
        question: '¿Cuál es el límite de equipaje por viajero?',
        answer:
          'Según los reportes, cada viajero puede importar hasta 1,000 USD sin carácter comercial, y 25 kg de efectos personales entran gratis (Resolución 175/2022).',
        steps: [
          'Lo que se valora por peso cuenta a 10 USD el kilo.',
          'Empaca aparte comida, aseo y medicinas: no pagan ni tienen tope de valor.',
          'Pregunta a tu aerolínea por sus propios límites.',
        ],
      },
      en: {
        question: 'What is the baggage limit for a traveller?',
        answer:
          'Reports say each traveller may import up to 1,000 USD of non-commercial goods, and 25 kg of personal effects enter free (Resolution 175/2022).',
        steps: [
          'Goods valued by weight count as 10 USD a kilo.',
          'Pack food, toiletries and medicines apart: they pay nothing and have no value cap.',
          'Ask your airline about its own limits.',
        ],
      },
    },
    {
      id: 'customs-packing',
      subject: 'aduana llevar comida',
      sources: ['customs'],
      askedAs:
        'empacar aduana, comida aparte, medicinas aparte, equipaje aparte, mezclar comida ropa, mezclar medicinas, comida junto ropa, medicinas junto ropa, comida misma maleta, medicinas misma maleta, comida maleta aparte, medicinas maleta aparte, empacar comida/medicinas/aseo, empacar/aparte comida/medicinas pagar/gratis/arancel, aseo aparte/junto',
      es: {
        question: '¿La comida y las medicinas van en una maleta aparte?',
        answer:
          'Para entrar sin arancel, la comida, el aseo, los medicamentos y los insumos médicos tienen que ir empacados aparte del resto del equipaje. Así no tienen límite de valor.',
        steps: [
          'No pongas ropa ni equipos en esos bultos.',
          'Márcalos para reconocerlos al llegar.',
        ],
      },
      en: {
        question: 'Do food and medicines go in a separate bag?',
        answer:
          'To enter duty free, food, toiletries, medicines and medical supplies must be packed apart from the rest of your luggage. Packed so, they have no value cap.',
        steps: [
          'Put no clothes or devices in those bags.',
          'Mark them so that you know them on arrival.',
        ],
      },
    },
    {
      id: 'customs-exemption-end',
      subject: 'aduana llevar comida',
      sources: ['customs'],
      askedAs:
        'hasta cuándo comida, hasta cuándo medicinas, hasta cuándo exención aduana, exención vigente aduana, exención terminó aduana, comida medicinas vigente, comida medicinas terminó, prórroga aduana, hasta cuándo llevar comida medicinas gratis, resolución 9, comida/medicinas/aseo gratis/arancel/exención vigente/terminó, extendieron/prorrogaron aduana',
      es: {
        question: '¿Hasta cuándo dura la exención de comida y medicinas?',
        answer:
          'La exención de arancel para alimentos, aseo y medicamentos no tiene fecha de fin (Resolución 9/2026). Se ha prometido avisar con 30 días de antelación.',
        steps: ['Mira la página de la Aduana antes de cada viaje.'],
      },
      en: {
        question: 'Until when does the food and medicine exemption last?',
        answer:
          'The duty exemption for food, toiletries and medicines has no end date (Resolution 9/2026). A notice of 30 days is promised.',
        steps: ['Check the Customs page before each trip.'],
      },
    },
    {
      id: 'customs-computers',
      subject: 'aduana llevar laptops',
      sources: ['customs'],
      askedAs:
        'llevar laptops, aduana laptops, valor laptops, costo laptops aduana, límite laptops',
      es: {
        question: '¿Cuántas laptops o tabletas puedo llevar?',
        answer:
          'Puedes llevar hasta 3 laptops, valoradas en 250 USD cada una. Según los reportes, las tabletas cuentan dentro de esas 3 computadoras.',
        steps: [
          'Suma ese valor al del resto de tu equipaje: el tope por viajero sería de 1,000 USD.',
        ],
      },
      en: {
        question: 'How many laptops or tablets can I take?',
        answer:
          'You can take up to 3 laptops, valued at 250 USD each. Reports say tablets count among those 3 computers.',
        steps: [
          'Add that value to the rest of your luggage: the cap for a traveller is reported as 1,000 USD.',
        ],
      },
    },
    {
      id: 'customs-televisions',
      subject: 'aduana llevar televisor',
      sources: ['customs'],
      askedAs:
        'llevar televisor, aduana televisor, valor televisor, costo televisor aduana, televisor pulgadas',
      es: {
        question: '¿Puedo llevar un televisor?',
        answer: 'Puedes llevar 2 televisores de hasta 32 pulgadas, valorados en 250 USD cada uno.',
        steps: ['Para uno más grande, pregunta a la Aduana: no tenemos su valor.'],
      },
      en: {
        question: 'Can I take a television?',
        answer: 'You can take 2 televisions of up to 32 inches, valued at 250 USD each.',
        steps: ['For a larger one, ask Customs: we do not have its value.'],
      },
    },
    {
      id: 'customs-generators',
      subject: 'aduana llevar generador',
      sources: ['customs'],
      askedAs:
        'llevar generador, aduana generador, costo generador aduana, arancel generador, generador watts',
      es: {
        question: '¿Puedo llevar una planta eléctrica?',
        answer:
          'Puedes llevar 2 plantas eléctricas, de hasta 15,000 W. No sabemos qué arancel pagan hoy.',
        steps: [
          'Pregunta el arancel a la Aduana antes de comprarla.',
          'Confirma con tu aerolínea o agencia que la transporta.',
        ],
      },
      en: {
        question: 'Can I take a generator?',
        answer:
          'You can take 2 generators, of up to 15,000 W. We do not know the present duty on them.',
        steps: [
          'Ask Customs about the duty before buying one.',
          'Confirm that your airline or agency will carry it.',
        ],
      },
    },
    {
      id: 'customs-appliances',
      subject: 'aduana llevar electrodomésticos',
      sources: ['customs'],
      askedAs:
        'llevar electrodomésticos, aduana electrodomésticos, aduana arrocera, aduana olla, aduana olla de presión, aduana refrigerador, aduana freidora, equipos mismo tipo aduana',
      es: {
        question: '¿Cuántos electrodomésticos puedo llevar?',
        answer:
          'Según los reportes, puedes llevar 2 electrodomésticos de cada tipo, dentro del tope de 1,000 USD por viajero (Resolución 175/2022).',
        steps: ['Consulta en la Aduana el valor de cada equipo: no tenemos esa tabla.'],
      },
      en: {
        question: 'How many appliances can I take?',
        answer:
          'Reports say you can take 2 appliances of a kind, within the cap of 1,000 USD for a traveller (Resolution 175/2022).',
        steps: ['Ask Customs for each appliance’s value: we do not have that table.'],
      },
    },
    {
      id: 'customs-duty',
      sources: ['customs'],
      askedAs:
        'costo aduana, arancel, costo kilo aduana, valor kilo, valor peso, misceláneas, sobrepeso, arancel viajero',
      es: {
        question: '¿Cómo se valora el equipaje y cuánto se paga de arancel?',
        answer:
          'Cuando la Aduana valora por peso, 1 kg cuenta como 10 USD. Ese es el valor, no lo que pagas: no tenemos las tarifas de arancel para viajeros.',
        steps: [
          'Según los reportes, 25 kg de efectos personales entran gratis y el tope es de 1,000 USD.',
          'Pregunta la tarifa a la Aduana antes de viajar.',
        ],
      },
      en: {
        question: 'How is baggage valued and how much duty is paid?',
        answer:
          'When Customs values by weight, 1 kg counts as 10 USD. That is the value, not what you pay: we do not have the duty rates for travellers.',
        steps: [
          'Reports say 25 kg of personal effects enter free and the cap is 1,000 USD.',
          'Ask Customs for the rate before you travel.',
        ],
      },
    },
  ],
};
