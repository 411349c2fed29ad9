import { section } from './section';

export const CENTURY_19 = section('century19', [
  {
    in2008: 71,
    in2025: 90,
    ask: 'Which territory was bought from France in 1803? | ¿Qué territorio se le compró a Francia en 1803?',
    right: 'Louisiana | Luisiana',
    wrong: ['Florida', 'Alaska', 'California'],
    why: 'The purchase doubled the size of the country. | La compra duplicó el tamaño del país.',
  },
  {
    in2008: 72,
    in2025: 91,
    ask: 'Which of these wars did the United States fight in the 1800s? | ¿En cuál de estas guerras peleó Estados Unidos en el siglo XIX?',
    right: 'The Spanish-American War | La Guerra Hispano-Estadounidense',
    wrong: [
      'World War I | La Primera Guerra Mundial',
      'The Korean War | La Guerra de Corea',
      'The Revolutionary War | La Guerra de Independencia',
    ],
    why: 'The War of 1812, the Mexican-American War and the Civil War also count. | También valen la de 1812, la guerra con México y la Guerra Civil.',
  },
  {
    in2008: 73,
    in2025: 92,
    ask: 'What is the war between the North and the South called? | ¿Cómo se llama la guerra entre el Norte y el Sur?',
    right: 'The Civil War | La Guerra Civil',
    wrong: [
      'The Cold War | La Guerra Fría',
      'The War of 1812 | La Guerra de 1812',
      'The Revolutionary War | La Guerra de Independencia',
    ],
    why: 'It ran from 1861 to 1865, and the North won. | Duró de 1861 a 1865 y la ganó el Norte.',
  },
  {
    in2008: 74,
    ask: 'Which of these was a cause of the Civil War? | ¿Cuál de estas fue una causa de la Guerra Civil?',
    right: 'Slavery | La esclavitud',
    wrong: [
      'The tax on tea | El impuesto al té',
      'Oil | El petróleo',
      'Votes for women | El voto femenino',
    ],
    why: "Economic reasons and states' rights also count. | También valen las razones económicas y los derechos de los estados.",
  },
  {
    in2025: 93,
    ask: 'Which of these took place in the Civil War? | ¿Cuál de estos hechos ocurrió en la Guerra Civil?',
    right: 'The Battle of Gettysburg | La batalla de Gettysburg',
    wrong: [
      'The Battle of Bunker Hill | La batalla de Bunker Hill',
      'The Battle of Saratoga | La batalla de Saratoga',
      'The Boston Tea Party | El Motín del Té de Boston',
    ],
    why: 'The Emancipation Proclamation and the surrender at Appomattox also count. | También valen la Proclamación de Emancipación y la rendición en Appomattox.',
  },
  {
    in2008: 75,
    in2025: 94,
    ask: 'What is Abraham Lincoln remembered for? | ¿Por qué se recuerda a Abraham Lincoln?',
    right: 'He freed the slaves | Liberó a los esclavos',
    wrong: [
      'He bought Louisiana | Compró Luisiana',
      'He was the first President | Fue el primer presidente',
      'He led the Continental Army | Mandó el Ejército Continental',
    ],
    why: 'He led the country through the Civil War and saved the Union. | Dirigió el país durante la Guerra Civil y salvó la Unión.',
  },
  {
    in2008: 76,
    in2025: 95,
    ask: 'What was the effect of the Emancipation Proclamation? | ¿Qué efecto tuvo la Proclamación de Emancipación?',
    right: 'It freed slaves in the Confederacy | Liberó a los esclavos de la Confederación',
    wrong: [
      'It freed the colonies from Britain | Liberó a las colonias de Gran Bretaña',
      'It gave women the vote | Dio el voto a las mujeres',
      'It opened the West to settlers | Abrió el Oeste a los colonos',
    ],
    why: 'Lincoln issued it in 1863, during the Civil War. | Lincoln la dictó en 1863, durante la Guerra Civil.',
  },
  {
    in2025: 96,
    ask: 'Which war brought slavery to an end in the country? | ¿Qué guerra puso fin a la esclavitud en el país?',
    right: 'The Civil War | La Guerra Civil',
    wrong: [
      'The War of 1812 | La Guerra de 1812',
      'World War I | La Primera Guerra Mundial',
      'The Spanish-American War | La Guerra Hispano-Estadounidense',
    ],
    why: 'The 13th Amendment abolished slavery in 1865, the year the war ended. | La Enmienda 13 abolió la esclavitud en 1865, el año en que acabó la guerra.',
  },
  {
    in2025: 97,
    ask: 'Which amendment makes citizens of all who are born or naturalized in the country and subject to its jurisdiction? | ¿Qué enmienda hace ciudadanos a los nacidos o naturalizados en el país y sujetos a su jurisdicción?',
    right: 'The 14th Amendment | La Enmienda 14',
    wrong: [
      'The 10th Amendment | La Enmienda 10',
      'The 19th Amendment | La Enmienda 19',
      'The 22nd Amendment | La Enmienda 22',
    ],
    why: 'It was ratified in 1868, after the Civil War. | Se ratificó en 1868, después de la Guerra Civil.',
  },
  {
    in2025: 98,
    ask: 'When was the vote extended to all men? | ¿Cuándo se extendió el voto a todos los hombres?',
    right: 'After the Civil War | Tras la Guerra Civil',
    wrong: [
      'At independence | Con la independencia',
      'With the Bill of Rights | Con la Carta de Derechos',
      'During the War of 1812 | Durante la Guerra de 1812',
    ],
    why: 'The 15th Amendment, of 1870, forbade denying the vote by race. | La Enmienda 15, de 1870, prohibió negar el voto por la raza.',
  },
  {
    in2008: 77,
    ask: 'What is Susan B. Anthony remembered for? | ¿Por qué se recuerda a Susan B. Anthony?',
    right: "She fought for women's rights | Luchó por los derechos de la mujer",
    wrong: [
      'She sewed the first flag | Cosió la primera bandera',
      'She founded the American Red Cross | Fundó la Cruz Roja estadounidense',
      'She was the first woman senator | Fue la primera senadora',
    ],
    why: 'She spent her life campaigning for votes for women. | Dedicó su vida a lograr el voto femenino.',
  },
  {
    in2025: 99,
    ask: "Who was a leader for women's rights in the 1800s? | ¿Quién fue una líder de los derechos de la mujer en el siglo XIX?",
    right: 'Susan B. Anthony',
    wrong: ['Eleanor Roosevelt', 'Rosa Parks', 'Betsy Ross'],
    why: 'Elizabeth Cady Stanton, Sojourner Truth and Harriet Tubman also count. | También valen Elizabeth Cady Stanton, Sojourner Truth y Harriet Tubman.',
  },
]);
