import { expect, look, open, tap, test } from '@test/support/journey';
import { newPro } from '@test/support/people';

const TILES = [
  [/^Asistentes/, /¿Qué necesitas saber\?/, /assistants/],
  [/^Tasas de cambio/, /USD a [\d.]+ CUP\s+datos de muestra/, /exchange/],
  [/^Lotería/, /(Mediodía|Noche): \d\d\s·\s\d\d\s·\s\d\d/, /lottery/],
  [/^Eventos/, /\d en los próximos 7 días/, /events/],
  [/^Recetas/, /Para hoy: \S+/, /recipes/],
  [/^Servicios/, /Seguro, impuestos/, /services/],
  [/Mi negocio/, /Pro hasta el \d+/, /business/],
];

test('each tile has its live line and opens its tool', async ({ page }) => {
  await open(page, '/tools', await newPro());
  for (const [name, line] of TILES)
    await expect(page.getByRole('button', { name })).toContainText(line);
  await look(page, 'tools');
  for (const [name, , address] of TILES) {
    await tap(page, name);
    await expect(page).toHaveURL(address);
    await tap(page, 'Volver');
  }
});
