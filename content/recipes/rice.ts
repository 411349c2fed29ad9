import type { Recipe } from '@domain/recipes/recipe';
import { cups, grams, ml, pieces, step, tbsp, tsp } from './notation';

export const riceDishes: Recipe[] = [
  {
    id: 'moros-y-cristianos',
    course: 'rice',
    kind: 'rice',
    title: { es: 'Moros y cristianos', en: 'Moros y cristianos (black beans and rice)' },
    summary: {
      es: 'El congrí de frijoles negros: arroz desgranado que se cocina en el caldo del frijol.',
      en: 'Black bean congrí: fluffy rice cooked in the broth of the beans.',
    },
    servings: 6,
    minutes: 120,
    restHours: 8,
    ingredients: [
      cups(1, 'blackBeans'),
      cups(6, 'water'),
      pieces(1, 'bayLeaf'),
      grams(100, 'bacon'),
      pieces(1, 'onion'),
      pieces(1, 'bellPepper'),
      pieces(4, 'garlic'),
      tsp(1, 'cumin'),
      tsp(1, 'oregano'),
      cups(2, 'rice'),
      tsp(2, 'salt'),
    ],
    steps: [
      step(
        'La noche antes, escoge y lava los frijoles y déjalos en remojo. Escúrrelos.',
        'The night before, pick over and rinse the beans and leave them to soak. Drain them.',
      ),
      step(
        'Ponlos con el agua y el laurel. Deja que hiervan fuerte 10 minutos y sigue a fuego bajo, tapados, hasta que estén blandos pero enteros. En olla de presión bastan 20 minutos.',
        'Add the water and bay leaf. Boil hard for 10 minutes, then simmer, covered, until tender but whole. A pressure cooker needs only 20 minutes.',
        60,
      ),
      step(
        'Cuela los frijoles y guarda el caldo. Pica el tocino y dóralo en un caldero hasta que suelte la grasa.',
        'Strain the beans and keep the broth. Dice the bacon and brown it in a heavy pot until the fat runs.',
        6,
      ),
      step(
        'Sofríe ahí la cebolla, el ají y el ajo picados, con el comino y el orégano.',
        'Fry the chopped onion, pepper and garlic in it, with the cumin and oregano.',
        5,
      ),
      step(
        'Añade el arroz lavado, los frijoles, la sal y taza y media de caldo por cada taza de arroz; si falta, completa con agua. Cuando hierva, tapa y cocina a fuego bajo.',
        'Add the rinsed rice, beans, salt and a cup and a half of broth for each cup of rice, topping up with water if needed. When it boils, cover and cook on low.',
        25,
      ),
      step(
        'Apaga, deja reposar tapado y suelta el arroz con un tenedor.',
        'Turn off the heat, let it stand covered, then fluff with a fork.',
        5,
      ),
    ],
  },
  {
    id: 'arroz-con-pollo',
    course: 'rice',
    kind: 'rice',
    title: { es: 'Arroz con pollo a la chorrera', en: 'Arroz con pollo (soupy chicken and rice)' },
    summary: {
      es: 'El almuerzo del domingo: amarillo, asopado y con su chorro de cerveza.',
      en: 'Sunday lunch: yellow, soupy and finished with a pour of beer.',
    },
    servings: 6,
    minutes: 80,
    ingredients: [
      grams(1200, 'chicken'),
      pieces(5, 'garlic'),
      tbsp(3, 'sourOrange'),
      tsp(2.5, 'salt'),
      tbsp(3, 'oil'),
      pieces(1, 'onion'),
      pieces(1, 'bellPepper'),
      cups(0.5, 'tomatoPuree'),
      tsp(1, 'cumin'),
      tsp(0.5, 'bijol'),
      cups(6, 'water'),
      cups(2.5, 'shortRice'),
      ml(350, 'beer'),
      cups(0.5, 'peas'),
    ],
    steps: [
      step(
        'Adoba el pollo con el ajo machacado, la naranja agria y la sal. Lávate las manos y lava la tabla después de tocarlo.',
        'Season the chicken with the crushed garlic, sour orange and salt. Wash your hands and the board after handling it.',
        15,
      ),
      step(
        'Escúrrelo, guarda el adobo y dóralo en el aceite por los dos lados. Sácalo.',
        'Drain it, keep the marinade, and brown it in the oil on both sides. Take it out.',
        10,
      ),
      step(
        'Sofríe la cebolla y el ají picados. Suma el adobo, el tomate, el comino y el bijol.',
        'Fry the chopped onion and pepper. Add the marinade, tomato, cumin and bijol.',
        5,
      ),
      step(
        'Devuelve el pollo, añade el agua y deja hervir tapado a fuego medio.',
        'Return the chicken, add the water and simmer, covered, over medium heat.',
        15,
      ),
      step(
        'Echa el arroz lavado, revuelve una vez, tapa y baja el fuego.',
        'Add the rinsed rice, stir once, cover and turn the heat down.',
        20,
      ),
      step(
        'Vierte la cerveza, añade los petit pois y cocina destapado. El pollo debe llegar a 74 °C, sin rosado junto al hueso. Sirve enseguida.',
        'Pour in the beer, add the peas and cook uncovered. The chicken must reach 165 °F (74 °C), with no pink at the bone. Serve at once.',
        5,
      ),
    ],
  },
  {
    id: 'arroz-blanco',
    course: 'rice',
    kind: 'rice',
    title: { es: 'Arroz blanco desgranado', en: 'Arroz blanco (Cuban white rice)' },
    summary: {
      es: 'El de todos los días, suelto y con un toque de ajo.',
      en: 'The everyday rice, fluffy and with a hint of garlic.',
    },
    servings: 4,
    minutes: 35,
    ingredients: [
      cups(2, 'rice'),
      tbsp(2, 'oil'),
      pieces(2, 'garlic'),
      cups(3, 'water'),
      tsp(1.5, 'salt'),
    ],
    steps: [
      step(
        'Escoge el arroz y lávalo hasta que el agua salga casi clara. Escúrrelo.',
        'Pick over the rice and rinse it until the water runs almost clear. Drain it.',
      ),
      step(
        'Dora el ajo machacado en el aceite y sácalo. Echa el arroz y revuélvelo para que brille.',
        'Brown the crushed garlic in the oil and remove it. Add the rice and stir until it shines.',
        2,
      ),
      step(
        'Añade el agua y la sal. Cuando hierva, tapa y cocina a fuego muy bajo, sin destapar.',
        'Add the water and salt. When it boils, cover and cook on very low heat without lifting the lid.',
        18,
      ),
      step(
        'Apaga, deja reposar y suéltalo con un tenedor. Enfría lo que sobre antes de dos horas; si hay apagón, cocina solo lo que vayas a comer.',
        'Turn off the heat, let it stand and fluff with a fork. Chill leftovers within two hours; in a blackout, cook only what you will eat.',
        5,
      ),
    ],
  },
];
