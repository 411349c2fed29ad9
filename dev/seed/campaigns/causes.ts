import type { CampaignStatus, CampaignText } from '@domain/campaigns/campaign';
import type { Ownership } from '@domain/campaigns/review';
import type { logins } from '../../logins';

export interface Cause extends Pick<
  CampaignText,
  'title' | 'description' | 'category' | 'addressee' | 'goal'
> {
  status: CampaignStatus;
  owner: keyof typeof logins;
  alias?: string;
  daysOld: number;
  daysLeft?: number;
  signed?: number;
  /** How many of the signatures came in one hour from new accounts. */
  planted?: number;
  updates?: string[];
  review?: Partial<Ownership>;
}

/** Invented campaigns, by id. */
export const causes: Record<string, Cause> = {
  'agua-santiago': {
    title: 'Agua potable cada día para el reparto Las Muestras',
    description:
      'Hay familias que pasan más de veinte días sin agua. Pedimos un calendario público de abasto y pipas para las casas con niños, ancianos y enfermos.\n\nNo pedimos nada extraordinario: saber qué día llega el agua para poder organizarnos, y que se reparen los tres salideros de la calle principal.',
    category: 'social',
    addressee: 'Empresa de Aguas de Villa Ejemplo',
    goal: 1000,
    status: 'active',
    owner: 'member',
    daysOld: 9,
    daysLeft: 12,
    signed: 741,
    updates: [
      'Ya pasamos de la mitad. El lunes llevamos la primera carta a la empresa, con las firmas que hay hasta hoy.',
      'Gracias a quienes compartieron la campaña. Dos cuadras más se sumaron esta semana.',
    ],
  },
  'rampas-policlinico': {
    title: 'Rampas y un elevador que funcione en el policlínico',
    description:
      'Quien va en silla de ruedas tiene que subir cargado a la consulta del segundo piso. Pedimos dos rampas y que se repare el elevador, parado desde hace un año. Falta una sola firma.',
    category: 'social',
    addressee: 'Policlínico de Villa Ejemplo',
    goal: 100,
    status: 'active',
    owner: 'neighbour',
    alias: 'Vecinos de la Loma',
    daysOld: 3,
    daysLeft: 200,
    signed: 99,
  },
  'citas-consulares': {
    title: 'Más citas consulares para las familias separadas',
    description:
      'Hay madres que llevan años esperando una entrevista para reunirse con sus hijos. Pedimos más citas cada mes, una lista de espera pública y prioridad para menores y personas mayores.',
    category: 'legal',
    addressee: 'Consulado de Muestra',
    goal: 1500,
    status: 'active',
    owner: 'pro',
    daysOld: 20,
    signed: 468,
    updates: [
      'Un grupo de abogadas voluntarias revisará el texto de la carta antes de la entrega.',
    ],
  },
  'guagua-escolar': {
    title: 'Que vuelva la guagua escolar de Loma Inventada',
    description:
      'Cuarenta niños caminan seis kilómetros por la carretera para llegar a la escuela. Pedimos que vuelva la guagua, al menos una vuelta por la mañana y otra por la tarde.',
    category: 'social',
    addressee: 'Transporte de Villa Ejemplo',
    goal: 500,
    status: 'active',
    owner: 'neighbour',
    daysOld: 6,
    daysLeft: 3,
    signed: 134,
    planted: 60,
  },
  'titulos-enfermeria': {
    title: 'Un plazo máximo para homologar títulos de enfermería',
    description:
      'Somos enfermeras y enfermeros con años de oficio, y llevamos más de dos esperando una respuesta. Pedimos un plazo máximo de seis meses y poder consultar el expediente en línea.',
    category: 'legal',
    addressee: 'Oficina de Títulos de Muestra',
    goal: 250,
    status: 'active',
    owner: 'lapsedPro',
    daysOld: 1,
    daysLeft: 60,
    signed: 23,
  },
  'biblioteca-barrio': {
    title: 'Reabrir la biblioteca del barrio por las tardes',
    description:
      'La biblioteca es el único lugar con luz y mesas para estudiar. Pedimos que abra de cuatro a ocho. Hay diez vecinos dispuestos a turnarse para cuidarla.',
    category: 'social',
    addressee: 'Casa de Cultura de Villa Ejemplo',
    goal: 150,
    status: 'achieved',
    owner: 'member',
    daysOld: 25,
    signed: 150,
    updates: ['Entregamos las firmas. La biblioteca abrirá tres tardes a la semana, para empezar.'],
  },
  'equipaje-medicinas': {
    title: 'Una maleta de medicinas sin cobro de sobrepeso',
    description:
      'Quien viaja a ver a su familia lleva medicinas para media cuadra. Pedimos a la aerolínea que una maleta con medicamentos y material sanitario no pague sobrepeso.',
    category: 'legal',
    addressee: 'Aerolínea Ejemplo',
    goal: 500,
    status: 'closed',
    owner: 'lapsedPro',
    daysOld: 28,
    daysLeft: -4,
    signed: 112,
  },
  'interpretes-audiencias': {
    title: 'Intérpretes de español en todas las audiencias virtuales',
    description:
      'Muchas audiencias se aplazan meses por falta de intérprete. Pedimos que cada sala confirme uno con una semana de antelación y que avise por escrito si no lo habrá.',
    category: 'legal',
    addressee: 'Tribunal de Muestra',
    goal: 5000,
    status: 'pending',
    owner: 'lapsedPro',
    daysOld: 0.25,
    daysLeft: 82,
  },
  'insulina-primera': {
    title: 'Insulina fría para mi vecina del tercer piso',
    description:
      'Con los apagones se le echa a perder la insulina a mi vecina. Pedimos que la farmacia se la guarde en su refrigerador, que tiene planta.',
    category: 'social',
    addressee: '',
    goal: 200,
    status: 'rejected',
    owner: 'member',
    daysOld: 2,
    review: {
      rejection: {
        reason: 'personalData',
        note: 'El texto deja ver quién es una persona enferma. Pídelo para todos y envíalo otra vez.',
      },
    },
  },
  'insulina-apagones': {
    title: 'Medicinas refrigeradas durante los apagones',
    description:
      'La insulina no aguanta un apagón largo. Pedimos que cada farmacia con planta guarde, sin cobrar, las medicinas de los vecinos que las necesitan frías.',
    category: 'social',
    addressee: 'Farmacias de Villa Ejemplo',
    goal: 2000,
    status: 'pending',
    owner: 'neighbour',
    daysOld: 0.1,
    review: { earlierRejection: { reason: 'unclear', note: 'No decía a quién se le pide.' } },
  },
};
