import type { Recipe } from '@domain/recipes/recipe';
import { cups, grams, pieces, step, tbsp, toTaste, tsp } from './notation';

export const sides: Recipe[] = [
  {
    id: 'yuca-con-mojo',
    course: 'side',
    kind: 'roots',
    title: { es: 'Yuca con mojo', en: 'Yuca con mojo (cassava in garlic sauce)' },
    summary: {
      es: 'Blandita y bañada en ajo, naranja agria y cebolla.',
      en: 'Soft cassava bathed in garlic, sour orange and onion.',
    },
    servings: 6,
    minutes: 55,
    ingredients: [
      grams(1000, 'cassava', [
        'Malanga, boniato o calabaza, que se ablandan antes.',
        'Malanga, white sweet potato or squash, which soften sooner.',
      ]),
      cups(8, 'water'),
      tsp(2, 'salt'),
      pieces(6, 'garlic'),
      cups(0.25, 'sourOrange'),
      pieces(1, 'onion'),
      tbsp(6, 'oil'),
    ],
    steps: [
      step(
        'Pela la yuca, también la capa rosada, y córtala en trozos. No la pruebes cruda: es tóxica.',
        'Peel the cassava, pink layer included, and cut it into chunks. Never taste it raw: it is toxic.',
      ),
      step(
        'Hiérvela en el agua con la sal hasta que se abra y esté bien blanda. Bota el agua y quita la vena del centro.',
        'Boil it in the salted water until it splits and is very soft. Discard the water and remove the woody core.',
        30,
      ),
      step(
        'Ponla en una fuente y cúbrela con el ajo machacado, la cebolla en ruedas finas y la naranja agria.',
        'Put it in a heatproof dish and cover it with the crushed garlic, thinly sliced onion and sour orange.',
      ),
      step(
        'Calienta el aceite sin que humee y viértelo por encima, de lejos, porque salpica.',
        'Heat the oil, short of smoking, and pour it over at arm’s length, because it spatters.',
        2,
      ),
    ],
  },
  {
    id: 'tostones',
    course: 'side',
    kind: 'fried',
    title: { es: 'Tostones', en: 'Tostones (twice-fried plantains)' },
    summary: {
      es: 'Chatinos de plátano verde: se fríen, se aplastan y se vuelven a freír.',
      en: 'Green plantain, fried, flattened and fried again.',
    },
    servings: 4,
    minutes: 25,
    ingredients: [pieces(2, 'greenPlantain'), cups(1.5, 'fryingOil'), toTaste('salt')],
    steps: [
      step(
        'Corta las puntas, raja la cáscara a lo largo y pela los plátanos. Córtalos en ruedas de 3 cm y sécalas.',
        'Trim the ends, slit the skin lengthwise and peel the plantains. Cut them into 1-inch rounds and pat dry.',
      ),
      step(
        'Fríelas a fuego medio, dándoles vuelta, hasta que estén blandas pero sin dorar.',
        'Fry them over medium heat, turning, until tender but not browned.',
        7,
      ),
      step(
        'Sácalas y aplástalas entre dos papeles con el fondo de un jarro.',
        'Take them out and flatten them between two sheets of paper with the bottom of a mug.',
      ),
      step(
        'Sube el fuego y fríelas otra vez hasta que estén doradas. Escurre y ponles sal.',
        'Raise the heat and fry them again until golden. Drain and salt them.',
        3,
      ),
    ],
  },
  {
    id: 'fufu-de-platano',
    course: 'side',
    kind: 'roots',
    title: { es: 'Fufú de plátano', en: 'Fufú (mashed plantains)' },
    summary: {
      es: 'Plátano majado con ajo y chicharrones, herencia de África.',
      en: 'Plantain mashed with garlic and cracklings, a legacy of Africa.',
    },
    servings: 4,
    minutes: 40,
    ingredients: [
      pieces(3, 'halfRipePlantain'),
      cups(6, 'water'),
      tsp(1, 'salt'),
      tbsp(1, 'limeJuice'),
      tbsp(3, 'lard'),
      pieces(4, 'garlic'),
      grams(100, 'cracklings'),
    ],
    steps: [
      step(
        'Pela y trocea los plátanos. Hiérvelos en el agua con la sal y el limón hasta que ablanden.',
        'Peel and cut up the plantains. Boil them in the water with the salt and lime until soft.',
        20,
      ),
      step(
        'Sofríe el ajo machacado en la manteca, sin quemarlo.',
        'Fry the crushed garlic in the lard without burning it.',
        1,
      ),
      step(
        'Maja los plátanos con el ajo, su grasa y un poco del agua de hervirlos.',
        'Mash the plantains with the garlic, its fat and a little of the cooking water.',
      ),
      step(
        'Mezcla con los chicharrones desmenuzados y sirve caliente.',
        'Fold in the crumbled cracklings and serve hot.',
      ),
    ],
  },
  {
    id: 'frituras-de-malanga',
    course: 'side',
    kind: 'fried',
    title: { es: 'Frituras de malanga', en: 'Frituras de malanga (malanga fritters)' },
    summary: {
      es: 'Crujientes por fuera y suaves por dentro.',
      en: 'Crisp outside and soft within.',
    },
    servings: 4,
    minutes: 30,
    ingredients: [
      grams(450, 'malanga', ['Ñame o boniato.', 'Yam or white sweet potato.']),
      pieces(1, 'egg', [
        'Una cucharada de harina y una de agua por cada huevo.',
        'A tablespoon of flour and one of water for each egg.',
      ]),
      pieces(2, 'garlic'),
      tbsp(1, 'parsley'),
      tsp(1, 'vinegar'),
      tsp(0.75, 'salt'),
      cups(1.5, 'fryingOil'),
    ],
    steps: [
      step(
        'Pela la malanga y rállala por el lado fino del guayo. Cruda irrita la boca: no pruebes la masa.',
        'Peel the malanga and grate it finely. Raw, it irritates the mouth: do not taste the batter.',
      ),
      step(
        'Mézclala con el huevo, el ajo machacado, el perejil, el vinagre y la sal.',
        'Mix it with the egg, crushed garlic, parsley, vinegar and salt.',
      ),
      step(
        'Echa cucharaditas de masa en el aceite a fuego medio, unos 175 °C. Voltéalas hasta que doren y se cocinen por dentro.',
        'Drop teaspoons of batter into the oil over medium heat, about 350 °F (175 °C). Turn them until golden and cooked through.',
        5,
      ),
      step('Escúrrelas y sírvelas enseguida.', 'Drain them and serve right away.'),
    ],
  },
  {
    id: 'croquetas-de-jamon',
    course: 'side',
    kind: 'fried',
    title: { es: 'Croquetas de jamón', en: 'Croquetas (ham croquettes)' },
    summary: {
      es: 'Las de los cumpleaños y las ventanitas. Salen unas cuatro por persona.',
      en: 'The ones from birthdays and coffee windows. Makes about four a person.',
    },
    servings: 6,
    minutes: 60,
    restHours: 3,
    ingredients: [
      tbsp(4, 'butter'),
      pieces(0.5, 'onion'),
      cups(0.5, 'flour'),
      cups(1, 'milk'),
      tsp(0.25, 'nutmeg'),
      grams(450, 'ham', [
        'Pollo o pescado cocinado y bien desmenuzado, o jamonada.',
        'Finely shredded cooked chicken or fish, or luncheon meat.',
      ]),
      tbsp(1, 'parsley'),
      pieces(2, 'egg', [
        'Para empanizar sirve un atol claro de harina y agua.',
        'A thin paste of flour and water works for breading.',
      ]),
      cups(1.5, 'crackerMeal'),
      cups(2, 'fryingOil'),
    ],
    steps: [
      step(
        'Ablanda en la mantequilla la cebolla muy picada. Añade la harina y revuelve.',
        'Soften the finely chopped onion in the butter. Add the flour and stir.',
        5,
      ),
      step(
        'Vierte la leche poco a poco. Suma el jamón molido, la nuez moscada y el perejil, y revuelve hasta que la masa se despegue.',
        'Pour in the milk little by little. Add the ground ham, nutmeg and parsley, and stir until the dough leaves the pan.',
        8,
      ),
      step(
        'Extiéndela en un plato, tápala y enfríala tres horas en el refrigerador.',
        'Spread it on a plate, cover and refrigerate for three hours.',
      ),
      step(
        'Forma las croquetas y pásalas dos veces por huevo batido y galleta, para que no se abran.',
        'Shape the croquettes and roll them twice in beaten egg and cracker meal, so that they do not burst.',
      ),
      step(
        'Fríelas de pocas en pocas, a unos 185 °C, hasta que doren. No te inclines sobre la sartén.',
        'Fry a few at a time, at about 365 °F (185 °C), until golden. Do not lean over the pan.',
        3,
      ),
    ],
  },
  {
    id: 'sandwich-cubano',
    course: 'side',
    kind: 'sandwich',
    title: { es: 'Sándwich cubano', en: 'Cuban sandwich' },
    summary: {
      es: 'Cerdo, jamón, queso y pepinillo a la plancha, como en Tampa y Miami.',
      en: 'Pork, ham, cheese and pickles, pressed as in Tampa and Miami.',
    },
    servings: 2,
    minutes: 15,
    ingredients: [
      pieces(2, 'cubanBread'),
      tbsp(2, 'mustard'),
      grams(120, 'ham'),
      grams(160, 'roastPork'),
      grams(100, 'swissCheese'),
      pieces(2, 'pickle'),
      tbsp(1, 'butter'),
    ],
    steps: [
      step(
        'Abre el pan a lo largo y úntalo con la mostaza.',
        'Split the bread lengthwise and spread it with the mustard.',
      ),
      step(
        'Rellénalo con el jamón, el cerdo, el queso y los pepinillos en lascas. Unta la mantequilla por fuera.',
        'Fill it with the ham, pork, cheese and sliced pickles. Butter the outside.',
      ),
      step(
        'Plánchalo a fuego medio, o ponlo en una sartén con un caldero encima y voltéalo a la mitad, hasta que el queso se derrita.',
        'Press it over medium heat, or use a skillet with a heavy pot on top and turn it halfway, until the cheese melts.',
        7,
      ),
      step('Córtalo en diagonal y sírvelo caliente.', 'Cut it on the diagonal and serve hot.'),
    ],
  },
];
