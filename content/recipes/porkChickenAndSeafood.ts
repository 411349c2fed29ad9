import type { Recipe } from '@domain/recipes/recipe';
import { cups, grams, pieces, step, tbsp, tsp } from './notation';

export const porkChickenAndSeafood: Recipe[] = [
  {
    id: 'lechon-asado',
    course: 'main',
    kind: 'meat',
    title: { es: 'Lechón asado', en: 'Lechón asado (mojo roast pork)' },
    summary: {
      es: 'El cerdo de Nochebuena y fin de año, adobado desde la víspera y hecho al horno.',
      en: 'The pork of Christmas Eve and New Year, marinated overnight and oven-roasted.',
    },
    servings: 10,
    minutes: 330,
    restHours: 12,
    ingredients: [
      grams(3500, 'porkShoulder'),
      pieces(16, 'garlic'),
      tbsp(2, 'salt'),
      tbsp(1, 'oregano'),
      tsp(2, 'cumin'),
      cups(1.5, 'sourOrange'),
      pieces(2, 'onion'),
    ],
    steps: [
      step(
        'Machaca el ajo con la sal, el orégano y el comino, y mézclalo con la naranja agria.',
        'Pound the garlic with the salt, oregano and cumin, and mix it with the sour orange.',
      ),
      step(
        'Pincha hondo la carne, úntala con el mojo y déjala toda la noche en el refrigerador. Sin frío, adóbala justo antes de asarla.',
        'Pierce the meat deeply, rub in the mojo and refrigerate overnight. With no refrigeration, season it just before roasting.',
      ),
      step(
        'Calienta el horno a 160 °C. Pon la carne sobre la cebolla en ruedas, con el pellejo hacia arriba y su adobo, y ásala tapada. Calcula unos 70 minutos por kilo.',
        'Heat the oven to 325 °F (160 °C). Set the pork skin up on the sliced onion, add its marinade and roast it covered. Allow a little over 30 minutes a pound.',
        240,
      ),
      step(
        'Destapa y sube a 220 °C para tostar el pellejo. Está lista cuando el hueso sale solo, a unos 88 °C por dentro.',
        'Uncover and raise the heat to 425 °F (220 °C) to crisp the skin. It is ready when the bone pulls free, at about 190 °F (88 °C) inside.',
        30,
      ),
      step(
        'Déjala reposar antes de trocearla y báñala con el jugo de la tártara.',
        'Let it rest before pulling it apart, and spoon the pan juices over it.',
        20,
      ),
    ],
  },
  {
    id: 'masas-de-cerdo',
    course: 'main',
    kind: 'meat',
    title: { es: 'Masas de cerdo fritas', en: 'Masas de cerdo (fried pork chunks)' },
    summary: {
      es: 'Se ablandan en agua y se doran en su propia manteca.',
      en: 'Simmered until tender, then browned in their own fat.',
    },
    servings: 4,
    minutes: 80,
    restHours: 2,
    ingredients: [
      grams(900, 'pork', [
        'Contramuslos de pollo sin hueso, con la mitad del agua y del tiempo.',
        'Boneless chicken thighs, with half the water and half the time.',
      ]),
      pieces(6, 'garlic'),
      cups(0.5, 'sourOrange'),
      tsp(0.5, 'cumin'),
      tsp(1.5, 'salt'),
      cups(2, 'water'),
      tbsp(4, 'lard'),
      pieces(1, 'onion'),
    ],
    steps: [
      step(
        'Corta el cerdo en trozos de 5 cm. Adóbalo dos horas en el refrigerador con el ajo machacado, la naranja agria, el comino y la sal.',
        'Cut the pork into 2-inch chunks. Marinate it for two hours in the refrigerator with the crushed garlic, sour orange, cumin and salt.',
      ),
      step(
        'Escúrrelo y ponlo en un caldero con el agua y la manteca. Cocina destapado, a fuego medio, hasta que el agua se gaste.',
        'Drain it and put it in a heavy pot with the water and lard. Cook uncovered over medium heat until the water is gone.',
        45,
      ),
      step(
        'Deja que las masas se frían en la grasa que queda y voltéalas hasta que doren.',
        'Let the chunks fry in the fat that remains, turning them until golden.',
        12,
      ),
      step(
        'Añade la cebolla en ruedas, dale unas vueltas y sirve.',
        'Add the sliced onion, toss briefly and serve.',
        2,
      ),
    ],
  },
  {
    id: 'fricase-de-pollo',
    course: 'main',
    kind: 'chicken',
    title: { es: 'Fricasé de pollo', en: 'Fricasé de pollo (chicken and potato stew)' },
    summary: {
      es: 'Pollo con papas y bastante salsa para mojar el arroz.',
      en: 'Chicken and potatoes with plenty of sauce for the rice.',
    },
    servings: 4,
    minutes: 75,
    restHours: 1,
    ingredients: [
      grams(1000, 'chicken'),
      pieces(5, 'garlic'),
      cups(0.25, 'sourOrange'),
      tsp(1.5, 'salt'),
      tbsp(3, 'oil'),
      pieces(1, 'onion'),
      pieces(1, 'bellPepper'),
      cups(1, 'tomatoPuree'),
      cups(0.5, 'dryWine'),
      cups(1, 'water'),
      tsp(1, 'cumin'),
      pieces(3, 'potato'),
      cups(0.25, 'olives'),
    ],
    steps: [
      step(
        'Adoba el pollo una hora en el refrigerador con el ajo machacado, la naranja agria y la sal.',
        'Marinate the chicken for an hour in the refrigerator with the crushed garlic, sour orange and salt.',
      ),
      step(
        'Escúrrelo, guarda el adobo y dóralo en el aceite.',
        'Drain it, keep the marinade, and brown it in the oil.',
        10,
      ),
      step(
        'Añade la cebolla y el ají picados y sofríelos.',
        'Add the chopped onion and pepper and fry them.',
        5,
      ),
      step(
        'Echa el adobo, el tomate, el vino seco, el agua y el comino. Cuando hierva, tapa y baja el fuego.',
        'Add the marinade, tomato, wine, water and cumin. When it boils, cover and turn the heat down.',
        15,
      ),
      step(
        'Suma las papas en trozos y las aceitunas. Cocina hasta que ablanden y el pollo llegue a 74 °C, sin rosado junto al hueso.',
        'Add the potatoes in chunks and the olives. Cook until soft and the chicken reaches 165 °F (74 °C), with no pink at the bone.',
        25,
      ),
    ],
  },
  {
    id: 'enchilado-de-camarones',
    course: 'main',
    kind: 'seafood',
    title: { es: 'Enchilado de camarones', en: 'Enchilado de camarones (shrimp creole)' },
    summary: {
      es: 'Camarones en una salsa criolla que apenas pica.',
      en: 'Shrimp in a creole sauce with just a little heat.',
    },
    servings: 4,
    minutes: 40,
    ingredients: [
      grams(700, 'shrimp'),
      tbsp(1, 'limeJuice'),
      tsp(1, 'salt'),
      tbsp(3, 'oil'),
      pieces(1, 'onion'),
      pieces(1, 'bellPepper'),
      pieces(5, 'garlic'),
      cups(1.5, 'tomatoPuree'),
      cups(0.5, 'dryWine'),
      pieces(1, 'bayLeaf'),
      tsp(1, 'hotSauce'),
      tbsp(2, 'parsley'),
    ],
    steps: [
      step(
        'Quita la vena a los camarones, alíñalos con el limón y la sal y mantenlos en frío.',
        'Devein the shrimp, season them with the lime and salt and keep them cold.',
      ),
      step(
        'Sofríe en el aceite la cebolla, el ají y el ajo picados.',
        'Fry the chopped onion, pepper and garlic in the oil.',
        6,
      ),
      step(
        'Añade el tomate, el vino seco, el laurel y el picante. Deja espesar a fuego bajo.',
        'Add the tomato, wine, bay leaf and hot sauce. Let it thicken on low heat.',
        12,
      ),
      step(
        'Echa los camarones y cocínalos solo hasta que estén firmes y opacos por dentro. Termina con el perejil.',
        'Add the shrimp and cook just until firm and opaque all the way through. Finish with the parsley.',
        5,
      ),
    ],
  },
];
