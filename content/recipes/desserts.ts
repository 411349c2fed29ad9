import type { Recipe } from '@domain/recipes/recipe';
import { cups, grams, ml, pieces, step, tbsp, toTaste, tsp } from './notation';

export const desserts: Recipe[] = [
  {
    id: 'flan-de-leche',
    course: 'dessert',
    kind: 'flan',
    title: { es: 'Flan de leche', en: 'Flan (caramel custard)' },
    summary: {
      es: 'Firme y cremoso, con el caramelo corriendo por los lados.',
      en: 'Firm and creamy, with caramel running down the sides.',
    },
    servings: 8,
    minutes: 85,
    restHours: 4,
    ingredients: [
      cups(0.75, 'sugar'),
      pieces(5, 'egg'),
      pieces(1, 'condensedMilk'),
      pieces(1, 'evaporatedMilk'),
      tsp(1, 'vanilla'),
    ],
    steps: [
      step(
        'Derrite el azúcar a fuego medio hasta que tome color ámbar y cubre con él el molde. No toques el caramelo: quema mucho.',
        'Melt the sugar over medium heat until amber and coat the mold with it. Do not touch the caramel: it burns badly.',
        8,
      ),
      step(
        'Bate los huevos con las dos leches y la vainilla, sin hacer espuma. Cuela la mezcla sobre el caramelo.',
        'Beat the eggs with both milks and the vanilla, without making foam. Strain the mixture over the caramel.',
      ),
      step(
        'Tapa el molde y hornea a baño de María, a 175 °C, hasta que un palillo salga limpio. En olla de presión, con dos dedos de agua, son 25 minutos.',
        'Cover the mold and bake in a water bath at 350 °F (175 °C) until a toothpick comes out clean. In a pressure cooker with an inch of water, it takes 25 minutes.',
        60,
      ),
      step(
        'Déjalo refrescar y enfríalo cuatro horas. Pasa un cuchillo por el borde y voltéalo sobre un plato hondo.',
        'Let it cool, then refrigerate for four hours. Run a knife around the edge and turn it out onto a rimmed plate.',
      ),
    ],
  },
  {
    id: 'arroz-con-leche',
    course: 'dessert',
    kind: 'pudding',
    title: { es: 'Arroz con leche', en: 'Arroz con leche (rice pudding)' },
    summary: {
      es: 'Cremoso, con cáscara de limón y canela por encima.',
      en: 'Creamy, with lime peel and cinnamon on top.',
    },
    servings: 6,
    minutes: 65,
    ingredients: [
      cups(0.75, 'shortRice'),
      cups(2, 'water'),
      pieces(1, 'cinnamonStick'),
      pieces(1, 'limePeel'),
      tsp(0.25, 'salt'),
      cups(4, 'milk'),
      cups(0.75, 'sugar'),
      tsp(1, 'vanilla'),
      toTaste('cinnamon'),
    ],
    steps: [
      step(
        'Cocina el arroz lavado con el agua, la rama de canela, la cáscara de limón y la sal, hasta que el grano abra.',
        'Simmer the rinsed rice with the water, cinnamon stick, lime peel and salt until the grains open.',
        18,
      ),
      step(
        'Añade la leche y sigue a fuego bajo, revolviendo a menudo.',
        'Add the milk and keep it on low heat, stirring often.',
        20,
      ),
      step(
        'Echa el azúcar y la vainilla y revuelve hasta que esté cremoso. Al enfriarse espesa más.',
        'Add the sugar and vanilla and stir until creamy. It thickens further as it cools.',
        12,
      ),
      step(
        'Saca la rama y la cáscara, reparte y espolvorea con canela. Cómelo tibio o guárdalo en frío antes de dos horas.',
        'Remove the stick and peel, divide into bowls and dust with cinnamon. Eat it warm or refrigerate within two hours.',
      ),
    ],
  },
  {
    id: 'natilla',
    course: 'dessert',
    kind: 'pudding',
    title: { es: 'Natilla', en: 'Natilla (vanilla custard)' },
    summary: {
      es: 'Suave, de vainilla, y con derecho a raspar la cazuela.',
      en: 'Smooth vanilla custard, and the cook gets to scrape the pot.',
    },
    servings: 6,
    minutes: 35,
    restHours: 2,
    ingredients: [
      cups(4, 'milk'),
      pieces(1, 'cinnamonStick'),
      pieces(1, 'limePeel'),
      pieces(4, 'yolk', [
        'Sin huevos, pon media cucharada más de maicena por cada yema.',
        'With no eggs, add half a tablespoon more cornstarch for each yolk.',
      ]),
      cups(0.75, 'sugar'),
      tbsp(4, 'cornstarch'),
      cups(0.25, 'water'),
      tsp(1, 'vanilla'),
      toTaste('cinnamon'),
    ],
    steps: [
      step(
        'Calienta la leche con la rama de canela y la cáscara de limón. Cuando vaya a hervir, apaga y deja que entibie.',
        'Heat the milk with the cinnamon stick and lime peel. Just before it boils, turn it off and let it cool a little.',
        10,
      ),
      step(
        'Bate las yemas con el azúcar y con la maicena disuelta en el agua. Añade la leche poco a poco y cuela.',
        'Beat the yolks with the sugar and the cornstarch dissolved in the water. Add the milk little by little and strain.',
      ),
      step(
        'Cocina a fuego medio bajo, sin dejar de revolver, hasta que espese y burbujee un minuto.',
        'Cook over medium-low heat, stirring constantly, until it thickens and bubbles for a minute.',
        10,
      ),
      step(
        'Añade la vainilla, reparte y enfría dos horas. Sirve con canela.',
        'Add the vanilla, divide into bowls and refrigerate for two hours. Serve with cinnamon.',
      ),
    ],
  },
  {
    id: 'cascos-de-guayaba',
    course: 'dessert',
    kind: 'pudding',
    title: { es: 'Cascos de guayaba', en: 'Cascos de guayaba (guava shells in syrup)' },
    summary: {
      es: 'Dulce en almíbar que pide una lasca de queso al lado.',
      en: 'A sweet in syrup that asks for a slice of cheese beside it.',
    },
    servings: 6,
    minutes: 80,
    ingredients: [
      grams(1000, 'guava', [
        'Frutabomba pintona, pelada y en trozos.',
        'Half-ripe papaya, peeled and cut into pieces.',
      ]),
      cups(4, 'water'),
      cups(2, 'sugar'),
      pieces(1, 'cinnamonStick'),
      tsp(2, 'limeJuice'),
    ],
    steps: [
      step(
        'Pela finas las guayabas, pártelas por la mitad y saca las semillas con una cucharita. Esa pulpa sirve para jugo.',
        'Peel the guavas thinly, halve them and scoop out the seeds. That pulp makes good juice.',
      ),
      step(
        'Hierve los cascos en el agua hasta que estén tiernos, sin que se rompan.',
        'Simmer the shells in the water until tender but unbroken.',
        20,
      ),
      step(
        'Añade el azúcar y la canela. Cocina destapado, a fuego bajo, hasta que el almíbar cubra la cuchara.',
        'Add the sugar and cinnamon. Cook uncovered on low heat until the syrup coats a spoon.',
        30,
      ),
      step(
        'Echa el limón, deja refrescar y guárdalos en frío.',
        'Add the lime, let them cool and keep them refrigerated.',
      ),
    ],
  },
  {
    id: 'cafe-cubano',
    course: 'dessert',
    kind: 'coffee',
    title: { es: 'Café cubano', en: 'Café cubano (Cuban coffee)' },
    summary: {
      es: 'Fuerte, dulce y con espumita, hecho en la cafetera de siempre.',
      en: 'Strong, sweet and topped with espumita, from a stovetop pot.',
    },
    servings: 4,
    minutes: 10,
    ingredients: [
      ml(240, 'water'),
      tbsp(4, 'coffee'),
      tbsp(2, 'sugar', [
        'Azúcar prieta, que también hace espuma.',
        'Brown sugar, which foams too.',
      ]),
    ],
    steps: [
      step(
        'Pon el agua en la cafetera, sin pasar de la válvula. Llena el embudo sin apretar el café, y menos si es mezclado: puede tupirse y reventar.',
        'Fill the moka pot with water, staying below the valve. Fill the basket without tamping, above all with coffee cut with peas: the pot can clog and burst.',
      ),
      step(
        'Ciérrala bien y ponla a fuego medio. Mientras, echa el azúcar en un jarrito.',
        'Close it tightly and set it over medium heat. Meanwhile, put the sugar in a small jug.',
        4,
      ),
      step(
        'Vierte las primeras gotas sobre el azúcar y devuelve la cafetera al fuego. Bate fuerte hasta tener una crema clara.',
        'Pour the first drops over the sugar and return the pot to the heat. Beat hard until you have a pale cream.',
        1,
      ),
      step(
        'Añade el resto del café, revuelve con suavidad y sirve en tacitas.',
        'Add the rest of the coffee, stir gently and serve in small cups.',
      ),
    ],
  },
];
