import { dayIn, HAVANA, shiftDay } from '@domain/common/time';
import { expect, look, open, select, shown, tap, test, type } from '@test/support/journey';
import { newStaff } from '@test/support/people';

test('a guest browses upcoming events and recent notices, and follows a link', async ({
  page,
  context,
}) => {
  await context.route('https://example.org/**', (route) => route.fulfill({ body: 'Detalles' }));
  await open(page, '/events');
  const workshop = page.getByRole('link', { name: /entrevista de ciudadanía/ });
  await expect(workshop).toContainText(/Mañana|Hoy/);
  await expect(page.getByRole('button', { name: /Añadir evento|Editar/ })).toHaveCount(0);
  await look(page, 'events-upcoming');
  const [details] = await Promise.all([context.waitForEvent('page'), workshop.click()]);
  await expect(details).toHaveURL('https://example.org/eventos/0');
  await details.close();

  await tap(page, 'Recientes', 'tab');
  await expect(page.getByRole('link', { name: /formulario de remesas/ })).toContainText('Economía');
  await expect(page.getByRole('link', { name: /familias cubanas/ })).toContainText(
    'datos de muestra',
  );
  await look(page, 'events-recent');
  await tap(page, 'Política', 'radio');
  await expect(shown(page, 'En esta categoría no hay nada')).toBeVisible();
  await look(page, 'events-empty');
});

test('staff add, edit and delete an event, and a restart loses nothing typed', async ({ page }) => {
  await open(page, '/events', await newStaff());
  await tap(page, 'Añadir evento');
  await type(page, 'Título', 'Encuentro de dominó');
  await type(page, 'Enlace', 'no es un enlace');
  await tap(page, 'Publicar');
  await expect(shown(page, 'Escribe una dirección como')).toBeVisible();
  await look(page, 'events-form');

  await page.reload();
  await page.getByLabel('Fecha', { exact: true }).fill(shiftDay(dayIn(HAVANA, Date.now()), 9));
  await select(page, 'Categoría', 'Cultura');
  await type(page, 'Enlace', 'example.org/domino');
  await tap(page, 'Publicar');
  await expect(shown(page, 'Evento guardado')).toBeVisible();

  await page.goto('/events');
  await tap(page, 'Cultura', 'radio');
  await tap(page, 'Editar: Encuentro de dominó');
  await type(page, 'Lugar y hora', 'Parque Ejemplo, 5 p. m.');
  await tap(page, 'Guardar');
  const event = page.getByRole('link', { name: /Encuentro de dominó/ });
  await expect(event).toContainText('Parque Ejemplo');
  await look(page, 'events-staff');

  await tap(page, 'Editar: Encuentro de dominó');
  await expect(page.getByRole('textbox', { name: 'Lugar y hora' })).toHaveValue(/Parque Ejemplo/);
  await tap(page, 'Eliminar evento');
  await tap(page, 'Eliminar');
  await expect(page.getByRole('link', { name: /Peña de trova/ })).toBeVisible();
  await expect(event).toHaveCount(0);
});
