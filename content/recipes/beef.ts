import type { Recipe } from '@domain/recipes/recipe';
import { cups, grams, pieces, step, tbsp, toTaste, tsp } from './notation';

export const beefDishes: Recipe[] = [
  {
    id: 'ropa-vieja',
    course: 'main',
    kind: 'meat',
    title: { es: 'Ropa vieja', en: 'Ropa vieja (shredded beef in sauce)' },
    summary: {
      es: 'Carne ripiada en salsa de tomate, cebolla y ají.',
      en: 'Beef pulled into threads and stewed with tomato, onion and pepper.',
    },
    servings: 6,
    minutes: 165,
    ingredients: [
      grams(900, 'flank'),
      cups(8, 'water'),
      pieces(2, 'bayLeaf'),
      tsp(2, 'salt'),
      tbsp(3, 'oil'),
      pieces(2, 'onion'),
      pieces(2, 'bellPepper'),
      pieces(5, 'garlic'),
      tsp(1, 'cumin'),
      cups(1, 'tomatoPuree'),
      cups(0.5, 'dryWine'),
    ],
    steps: [
      step(
        'Hierve la carne a fuego bajo con el agua, el laurel y la mitad de la sal, hasta que se separe en hebras. En olla de presión, 45 minutos.',
        'Simmer the beef with the water, bay leaves and half the salt until it pulls apart. In a pressure cooker, 45 minutes.',
        110,
      ),
      step(
        'Déjala refrescar y deshiláchala con dos tenedores. Guarda el caldo.',
        'Let it cool a little and shred it with two forks. Keep the broth.',
      ),
      step(
        'Sofríe en el aceite la cebolla y el ají en tiras. Al final añade el ajo machacado y el comino.',
        'Fry the sliced onion and pepper in the oil. Add the crushed garlic and cumin at the end.',
        8,
      ),
      step(
        'Suma la carne, el tomate, el vino seco, el resto de la sal y caldo hasta media altura. Tapa y cocina a fuego bajo.',
        'Add the beef, tomato, wine, the rest of the salt and enough broth to come halfway up. Cover and cook on low.',
        20,
      ),
      step(
        'Sirve con arroz blanco y plátanos maduros. El caldo que sobra da una buena sopa.',
        'Serve with white rice and sweet plantains. The leftover broth makes a good soup.',
      ),
    ],
  },
  {
    id: 'picadillo-a-la-habanera',
    course: 'main',
    kind: 'meat',
    title: { es: 'Picadillo a la habanera', en: 'Picadillo (Havana-style ground beef)' },
    summary: {
      es: 'Dulce y salado a la vez, con pasas, aceitunas y papitas.',
      en: 'Sweet and salty at once, with raisins, olives and diced potato.',
    },
    servings: 4,
    minutes: 50,
    ingredients: [
      pieces(1, 'potato'),
      tbsp(3, 'oil'),
      pieces(1, 'onion'),
      pieces(1, 'bellPepper'),
      pieces(4, 'garlic'),
      grams(500, 'groundBeef'),
      tsp(1, 'cumin'),
      tsp(0.5, 'oregano'),
      tsp(1, 'salt'),
      cups(0.75, 'tomatoPuree'),
      cups(0.25, 'dryWine'),
      cups(0.25, 'olives'),
      cups(0.25, 'raisins'),
    ],
    steps: [
      step(
        'Pela la papa, córtala en daditos y dórala en el aceite. Sácala.',
        'Peel the potato, cut it into small dice and brown it in the oil. Take it out.',
        8,
      ),
      step(
        'En la misma sartén, sofríe la cebolla, el ají y el ajo picados.',
        'In the same pan, fry the chopped onion, pepper and garlic.',
        5,
      ),
      step(
        'Añade la carne, el comino, el orégano y la sal. Desbarátala con la cuchara hasta que no quede rosada.',
        'Add the beef, cumin, oregano and salt. Break it up with a spoon until no pink remains.',
        7,
      ),
      step(
        'Echa el tomate, el vino seco, las aceitunas y las pasas. Tapa y cocina a fuego bajo.',
        'Add the tomato, wine, olives and raisins. Cover and simmer.',
        15,
      ),
      step(
        'Mezcla con las papitas y sirve con arroz blanco.',
        'Stir in the potato and serve with white rice.',
      ),
    ],
  },
  {
    id: 'vaca-frita',
    course: 'main',
    kind: 'meat',
    title: { es: 'Vaca frita', en: 'Vaca frita (crispy shredded beef)' },
    summary: {
      es: 'Hebras de res tostaditas, con limón, ajo y mucha cebolla.',
      en: 'Crisp threads of beef with lime, garlic and plenty of onion.',
    },
    servings: 4,
    minutes: 170,
    ingredients: [
      grams(700, 'flank'),
      cups(6, 'water'),
      pieces(1, 'bayLeaf'),
      pieces(5, 'garlic'),
      tbsp(4, 'limeJuice'),
      tsp(1.5, 'salt'),
      toTaste('blackPepper'),
      tbsp(4, 'oil'),
      pieces(2, 'onion'),
    ],
    steps: [
      step(
        'Hierve la carne a fuego bajo con el agua y el laurel hasta que esté blanda. En olla de presión, 40 minutos.',
        'Simmer the beef with the water and bay leaf until tender. In a pressure cooker, 40 minutes.',
        100,
      ),
      step(
        'Deshiláchala en hebras gruesas y adóbala con el ajo machacado, el limón, la sal y la pimienta.',
        'Pull it into thick shreds and season with the crushed garlic, lime, salt and pepper.',
        30,
      ),
      step(
        'Escúrrela bien. Fríela por tandas en el aceite muy caliente, aplastándola, hasta que se tueste por los dos lados.',
        'Drain it well. Fry it in batches in very hot oil, pressing it down, until crisp on both sides.',
        8,
      ),
      step(
        'Junta toda la carne, añade la cebolla en ruedas y saltea hasta que se ablande un poco.',
        'Return all the beef, add the sliced onion and toss until it just softens.',
        3,
      ),
    ],
  },
];
