import { dayIn, HAVANA, shiftDay } from '@domain/common/time';
import type { EventCategory } from '@domain/events/event';
import { events } from '@server/events/store';

const SAMPLES: [inDays: number, category: EventCategory, title: string, place: string][] = [
  [
    1,
    'migration',
    'Taller gratuito: cómo preparar tu entrevista de ciudadanía',
    'Centro Ejemplo, Hialeah · 6:00 p. m.',
  ],
  [
    3,
    'social',
    'Recogida de medicamentos para enviar a Holguín',
    'Salón La Muestra, Tampa · 9:00 a. m.',
  ],
  [5, 'economy', 'Charla: tu primera declaración de impuestos', 'En línea · 7:00 p. m. de Miami'],
  [12, 'culture', 'Peña de trova y poesía de las dos orillas', 'Café Ejemplo, Madrid · 20:30'],
  [24, 'economy', 'Feria de empleo para recién llegados', 'Biblioteca La Muestra, Louisville'],
  [
    -8,
    'culture',
    'Almuerzo criollo para quienes están lejos de casa',
    'Casa Ejemplo, Ciudad de México',
  ],
];

export async function seed(now: number): Promise<void> {
  await Promise.all(
    SAMPLES.map(([inDays, category, title, place], index) =>
      events.doc(`seed-${index}`).set({
        title,
        category,
        place,
        day: shiftDay(dayIn(HAVANA, now), inDays),
        url: `https://example.org/eventos/${index}`,
        source: 'staff',
        status: 'visible',
        isSample: true,
      }),
    ),
  );
}
