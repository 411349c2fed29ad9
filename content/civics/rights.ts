import { section } from './section';

export const RIGHTS = section('rights', [
  {
    in2008: 48,
    in2025: 63,
    ask: 'What does one of the four amendments on voting say? | ¿Qué dice una de las cuatro enmiendas sobre el voto?',
    right: 'Citizens 18 and older can vote | Votan los ciudadanos de 18 años o más',
    wrong: [
      'Permanent residents can vote | Votan los residentes permanentes',
      'Only people who own land can vote | Solo votan quienes tienen tierras',
      'Voters must pay a tax | Para votar hay que pagar un impuesto',
    ],
    why: 'The other three forbid denying the vote by race, by sex or over a poll tax. | Las otras tres prohíben negar el voto por raza, por sexo o por no pagar un impuesto.',
  },
  {
    in2008: 49,
    ask: 'Which responsibility falls on citizens alone? | ¿Qué responsabilidad es solo de los ciudadanos?',
    right: 'Serving on a jury | Servir en un jurado',
    wrong: [
      'Paying taxes | Pagar impuestos',
      'Obeying the law | Cumplir la ley',
      'Sending children to school | Mandar a los hijos a la escuela',
    ],
    why: 'Voting in a federal election is the other one. | La otra es votar en una elección federal.',
  },
  {
    in2008: 50,
    ask: 'Which right do only citizens have? | ¿Qué derecho tienen solo los ciudadanos?',
    right: 'Voting in a federal election | Votar en una elección federal',
    wrong: [
      'Speaking freely in public | Hablar libremente en público',
      'Practicing their own religion | Practicar su propia religión',
      'Owning a home | Tener una casa',
    ],
    why: 'Running for federal office is the other one. | El otro es postularse a un cargo federal.',
  },
  {
    in2025: 64,
    ask: 'Who may vote in federal elections, run for federal office and sit on a jury? | ¿Quiénes pueden votar en elecciones federales, postularse a un cargo federal y ser jurados?',
    right: 'U.S. citizens | Los ciudadanos estadounidenses',
    wrong: [
      'Permanent residents | Los residentes permanentes',
      'All taxpayers | Todos los que pagan impuestos',
      'All adults | Todos los adultos',
    ],
    why: 'A green card gives none of the three. | La residencia no permite ninguna de las tres cosas.',
  },
  {
    in2008: 51,
    ask: 'Which two rights belong to everyone who lives in the country? | ¿Qué dos derechos tienen todos los que viven en el país?',
    right: 'Freedom of speech and of religion | Libertad de expresión y de religión',
    wrong: [
      'Voting and running for federal office | Votar y postularse a un cargo federal',
      'A passport and a federal job | Un pasaporte y un empleo federal',
      'Free housing and free college | Vivienda y universidad gratis',
    ],
    why: 'Freedom of assembly and to petition the government also count. | También valen la libertad de reunión y la de hacer peticiones al gobierno.',
  },
  {
    in2025: 65,
    ask: 'Which three rights belong to everyone who lives in the country? | ¿Qué tres derechos tienen todos los que viven en el país?',
    right:
      'Freedom of speech, religion and assembly | Libertad de expresión, de religión y de reunión',
    wrong: [
      'Voting, jury service and running for office | Votar, ser jurado y postularse a un cargo',
      'A passport, a federal job and a pension | Un pasaporte, un empleo federal y una pensión',
      'Free housing, transport and college | Vivienda, transporte y universidad gratis',
    ],
    why: 'Freedom to petition the government also counts. | También vale la libertad de hacer peticiones al gobierno.',
  },
  {
    in2008: 52,
    in2025: 66,
    ask: 'To what is loyalty promised in the Pledge of Allegiance? | ¿A qué se promete lealtad en el Juramento a la Bandera?',
    right: 'To the United States | A Estados Unidos',
    wrong: [
      'To the President | Al presidente',
      'To your home state | A tu estado',
      'To a political party | A un partido político',
    ],
    why: '"The flag" is accepted too. | También se acepta «a la bandera».',
  },
  {
    in2008: 53,
    ask: 'Which of these do you promise on becoming a citizen? | ¿Cuál de estas cosas prometes al hacerte ciudadano?',
    right: "To obey the country's laws | Obedecer las leyes del país",
    wrong: [
      'To vote in every single election | Votar en todas las elecciones',
      'To speak only English | Hablar solo inglés',
      'Never to live abroad | No vivir nunca fuera del país',
    ],
    why: 'You also promise to be loyal and to defend the Constitution. | También prometes ser leal y defender la Constitución.',
  },
  {
    in2025: 67,
    ask: 'Which two things do new citizens promise in the Oath of Allegiance? | ¿Qué dos cosas prometen los nuevos ciudadanos en el Juramento de Lealtad?',
    right:
      'To obey the laws and defend the Constitution | Obedecer las leyes y defender la Constitución',
    wrong: [
      'To vote in every election and join a party | Votar en todas las elecciones y unirse a un partido',
      'To speak only English and never live abroad | Hablar solo inglés y no vivir nunca fuera',
      'To buy a home and keep a job | Comprar una casa y mantener un empleo',
    ],
    why: 'They also give up loyalty to other countries and agree to serve if needed. | También renuncian a la lealtad a otros países y aceptan servir si hace falta.',
  },
  {
    in2008: 54,
    ask: 'From what age may a citizen vote for President? | ¿Desde qué edad puede un ciudadano votar por el presidente?',
    right: '18',
    wrong: ['16', '21', '25'],
    why: 'The 26th Amendment set this age in 1971. | La Enmienda 26 fijó esa edad en 1971.',
  },
  {
    in2025: 68,
    ask: 'Which of these makes a person a U.S. citizen? | ¿Cuál de estas cosas hace a una persona ciudadana estadounidense?',
    right: 'Naturalizing | Naturalizarse',
    wrong: [
      'Paying taxes | Pagar impuestos',
      'Buying a home | Comprar una casa',
      'Getting a work permit | Obtener un permiso de trabajo',
    ],
    why: 'Birth in the country under the 14th Amendment and derived citizenship also count. | También valen nacer en el país según la Enmienda 14 y la ciudadanía derivada.',
  },
  {
    in2008: 55,
    in2025: 69,
    ask: 'Which two are ways for Americans to take part in civic life? | ¿Cuáles son dos formas en que los estadounidenses participan en la vida cívica?',
    right: 'Voting and joining a civic group | Votar y unirse a un grupo cívico',
    wrong: [
      'Shopping and saving money | Comprar y ahorrar',
      'Getting a license and driving a car | Sacar la licencia y manejar',
      'Renting and buying a home | Alquilar y comprar una casa',
    ],
    why: 'Helping a campaign, running for office and writing to a newspaper also count. | También valen ayudar en una campaña, postularse y escribir a un periódico.',
  },
  {
    in2025: 70,
    ask: 'Which of these is a way for Americans to serve the country? | ¿Cuál de estas es una forma en que los estadounidenses sirven al país?',
    right: 'Serving in the military | Servir en las fuerzas armadas',
    wrong: [
      'Opening a savings account | Abrir una cuenta de ahorros',
      'Renewing a passport | Renovar el pasaporte',
      'Traveling abroad | Viajar al extranjero',
    ],
    why: 'Voting, paying taxes and obeying the law also count. | También valen votar, pagar impuestos y cumplir la ley.',
  },
  {
    in2008: 56,
    ask: 'What is the deadline for sending a federal income tax return? | ¿Cuál es la fecha límite para enviar la declaración federal de impuestos?',
    right: 'April 15 | El 15 de abril',
    wrong: ['January 31 | El 31 de enero', 'March 15 | El 15 de marzo', 'July 1 | El 1 de julio'],
    why: 'The return covers the income of the year before. | La declaración cubre los ingresos del año anterior.',
  },
  {
    in2025: 71,
    ask: 'Why does paying federal taxes matter? | ¿Por qué importa pagar los impuestos federales?',
    right: 'The law requires it | Lo exige la ley',
    wrong: [
      'It earns the right to vote | Da derecho a votar',
      'It grants citizenship | Da la ciudadanía',
      'It replaces jury duty | Sustituye el servicio de jurado',
    ],
    why: 'It is also a civic duty, and it funds the government. | Además es un deber cívico y financia al gobierno.',
  },
  {
    in2008: 57,
    ask: 'At what age must men sign up for the Selective Service? | ¿A qué edad deben los hombres inscribirse en el Servicio Selectivo?',
    right: 'At 18 | A los 18',
    wrong: ['At 16 | A los 16', 'At 30 | A los 30', 'At 35 | A los 35'],
    why: '"Between 18 and 26" is accepted too. | También se acepta «entre los 18 y los 26».',
  },
  {
    in2025: 72,
    ask: 'Why does it matter that men of 18 to 25 register for the Selective Service? | ¿Por qué importa que los hombres de 18 a 25 años se inscriban en el Servicio Selectivo?',
    right: 'The law requires it | Lo exige la ley',
    wrong: [
      'It registers them to vote | Los inscribe para votar',
      'It lowers their taxes | Les baja los impuestos',
      'It enlists them at once | Los alista de inmediato',
    ],
    why: 'It is also a civic duty, and it makes a draft fair if one is needed. | Además es un deber cívico y hace justo el reclutamiento si hiciera falta.',
  },
]);
