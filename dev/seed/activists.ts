import { saveActivist } from '@server/activists';
import { invoke } from '../invoke';
import { logins } from '../logins';

const INVENTED = [
  [
    'Amalia Ejemplo',
    'Periodista independiente',
    'La Habana',
    'Publica un boletín sobre el estado de las viviendas y enseña a otros reporteros a proteger a sus fuentes.',
  ],
  [
    'Bruno Inventado',
    'Abogado de derechos humanos',
    'Madrid',
    'Prepara recursos para familias de presos y mantiene un archivo público de sentencias.',
  ],
  [
    'Caridad Ficticia',
    'Defensora de presos políticos',
    'Santiago de Cuba',
    'Coordina una red de madres que lleva medicinas a las prisiones y pide una amnistía.',
  ],
  [
    'Darío de Muestra',
    'Músico y promotor cultural',
    'Matanzas',
    'Organiza conciertos en azoteas y firma con su nombre cartas abiertas contra la censura.',
  ],
  [
    'Élida Imaginaria',
    'Activista por los derechos de las mujeres',
    'Miami',
    'Verifica casos de violencia de género y reclama refugios y una ley integral.',
  ],
  [
    'Fermín Supuesto',
    'Líder campesino',
    'Pinar del Río',
    'Defiende el derecho de los agricultores a asociarse y a vender su cosecha libremente.',
  ],
];

export async function seed() {
  await Promise.all(
    INVENTED.map(([name, role, region, work], index) => {
      const entry = {
        name,
        role,
        region,
        summary: `${work} Es una persona inventada para esta muestra.`,
        sourceLinks: [
          `https://example.org/perfiles/${index + 1}`,
          `https://example.org/entrevistas/${index + 1}`,
        ],
        basis: 'publicVoice',
        basisNote: 'Habla en público con su nombre en las dos fuentes.',
      };
      const input = { activistId: `muestra-${index + 1}`, isNew: true, entry };
      return invoke(saveActivist, input, logins.moderator);
    }),
  );
}
