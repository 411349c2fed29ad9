import jsQR from 'jsqr';
import sharp from 'sharp';
import { logins } from '@dev/logins';
import { DAY } from '@domain/common/time';
import { accounts } from '@server/platform/caller';
import { request } from '@test/support/functions';
import { expect, look, open, select, shown, tap, test, type } from '@test/support/journey';
import { newPro, newStaff } from '@test/support/people';
import { makeCode, makePage, scan } from '../functions/business/making';
import { photo } from '../functions/files/uploads';

async function decode(picture) {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    address: jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data,
    width: info.width,
  };
}

async function addressOnScreen(page) {
  const picture = page.getByRole('img', { name: /^Código QR de/ });
  let address;
  await expect
    .poll(async () => ({ address } = await decode(await picture.screenshot())).address)
    .toBeTruthy();
  return address;
}

const follow = async (address) =>
  (await fetch(address, { redirect: 'manual' })).headers.get('location');
const figure = (page, label) => page.getByTestId(`stat ${label}`);

test('acceptance 8: a new code that is scanned twice shows 2 scans today', async ({ page }) => {
  await open(page, '/business', await newPro());
  await tap(page, 'Nuevo código QR');
  await type(page, 'Dirección de destino', 'javascript:alert(1)');
  await type(page, 'Nombre del código', 'Menú del día');
  await tap(page, 'Crear código');
  await expect(shown(page, 'Solo valen direcciones web')).toBeVisible();
  await look(page, 'business-generator');
  await type(page, 'Dirección de destino', 'example.org/menu');
  await tap(page, 'Crear código');
  await expect(figure(page, 'Hoy')).toHaveText('Hoy0');

  const address = await addressOnScreen(page);
  expect([await follow(address), await follow(address)]).toEqual(
    Array(2).fill('https://example.org/menu'),
  );
  await page.reload();
  await expect(figure(page, 'Hoy')).toHaveText('Hoy2');
  await expect(figure(page, 'Total')).toHaveText('Total2');

  const download = page.waitForEvent('download');
  await tap(page, 'Guardar');
  expect(await decode(await (await download).path())).toEqual({ address, width: 1800 });

  await tap(page, 'Editar código');
  await type(page, 'Dirección de destino', 'example.org/cena');
  await tap(page, 'Guardar cambios');
  await expect(shown(page, 'Lleva a example.org/cena')).toBeVisible();
  expect(await follow(address)).toBe('https://example.org/cena');
});

test('statistics cover 7, 30 and 90 days, and go the moment that Pro runs out', async ({
  page,
}) => {
  await page.clock.install();
  await open(page, '/business', logins.pro);
  await expect(shown(page, 'En línea')).toBeVisible();
  await look(page, 'business-dashboard');
  await tap(page, /Menú de la cafetería/);
  await expect(figure(page, 'Total')).toBeVisible();
  await look(page, 'business-code');
  for (const range of [30, 90]) {
    await tap(page, `${range} días`, 'tab');
    await page.getByLabel(`escaneos en los últimos ${range} días`).scrollIntoViewIfNeeded();
  }
  await look(page, 'business-code-90');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 30 * DAY);
  await page.clock.fastForward(DAY);
  await expect(shown(page, 'Tus estadísticas te esperan')).toBeVisible();
  await expect(figure(page, 'Total')).toHaveCount(0);
});

test('an owner builds a page, previews and publishes it, and gets its code in one tap', async ({
  page,
}) => {
  await open(page, '/business', await newPro());
  await tap(page, 'Crear mi página');
  await expect(page).toHaveURL(/business\/page/);
  const historyLength = await page.evaluate(() => history.length);
  await type(page, 'Nombre del negocio', 'Café Doña Ñica');
  await expect(page.getByRole('textbox', { name: 'Dirección de la página' })).toHaveValue(
    'cafe-dona-nica',
  );
  await expect(shown(page, 'Otro negocio ya usa esa dirección')).toBeVisible();
  await tap(page, 'Guayaba', 'radio');
  await look(page, 'business-builder');
  await tap(page, /^Usar cafe-dona-nica-\d/);
  await expect(shown(page, 'Libre')).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Elegir una foto');
  await (
    await chooser
  ).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await photo() });
  await expect(page.getByRole('button', { name: 'Quitar foto' })).toBeVisible();
  await type(page, 'Descripción', 'Café colado y pastelitos de guayaba, a dos cuadras del parque.');
  await type(page, 'Teléfono', '5 123');
  await tap(page, 'Publicar');
  await expect(shown(page, 'Revisa el número')).toBeVisible();
  await type(page, 'Teléfono', '5 123-4567');
  await expect(shown(page, '+53 5 1234567 · Cuba')).toBeVisible();
  await tap(page, 'Añadir horario');
  await select(page, 'Cierra', '7:30 p. m.');
  await look(page, 'business-builder-hours');

  await tap(page, 'Vista previa', 'tab');
  const preview = page.frameLocator('iframe[title="Vista previa"]').locator('body');
  await expect(preview).toContainText('9:00 a. m. – 7:30 p. m.');
  await expect(preview.locator('img')).toBeVisible();
  await look(page, 'business-preview');
  expect(await page.evaluate(() => history.length)).toBe(historyLength);
  const previewed = await preview.innerText();
  await tap(page, 'Publicar');
  await expect(shown(page, /^En línea$/)).toBeVisible();

  await tap(page, 'Código QR');
  await page.goto(await addressOnScreen(page));
  expect(await page.locator('body').innerText()).toBe(previewed);
  await expect(page.getByRole('link', { name: 'WhatsApp' })).toHaveAttribute(
    'href',
    'https://wa.me/5351234567',
  );
  await expect(page.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await look(page, 'business-public-page');
});

test('a lapsed owner takes things down, and renewing brings the history back', async ({ page }) => {
  const owner = await newPro();
  const slug = await makePage(owner);
  const [kept, dropped] = [await makeCode(owner), await makeCode(owner, { label: 'Volante' })];
  const proUntil = Date.now();
  await accounts.doc(owner.uid).update({ proUntil });
  await scan(kept);

  await open(page, '/business', { ...owner, proUntil });
  await expect(shown(page, 'Tu Pro terminó')).toBeVisible();
  await look(page, 'business-lapsed');
  await tap(page, 'Más opciones');
  await tap(page, 'Dejar de publicar');
  await expect(shown(page, '¿Dejar de publicar tu página?')).toBeVisible();
  await tap(page, 'Dejar de publicar');
  await expect(shown(page, 'Sin publicar')).toBeVisible();
  await tap(page, /Volante/);
  await tap(page, 'Eliminar código');
  await tap(page, 'Eliminar');
  await expect(shown(page, 'Tus códigos QR')).toBeVisible();
  await expect(page.getByRole('button', { name: /Volante/ })).toHaveCount(0);
  expect([(await request(`negocio/${slug}`)).status, (await scan(dropped)).status]).toEqual([
    404, 404,
  ]);

  await tap(page, /Menú/);
  await expect(shown(page, 'Tus estadísticas te esperan')).toBeVisible();
  await look(page, 'business-code-lapsed');
  await tap(page, 'Renovar Pro');
  await expect(shown(page, 'Se renueva automáticamente')).toBeVisible();
  await tap(page, 'Renovar Pro');
  await expect(figure(page, 'Total')).toHaveText('Total1');
});

test('staff find a code by its pasted link and disable it, and its owner sees why', async ({
  page,
}) => {
  const owner = await newPro();
  const code = await makeCode(owner, { label: 'Premio seguro' });
  await open(page, '/moderation', await newStaff());
  await tap(page, /Negocios/, 'radio');
  await expect(shown(page, 'negocio/')).toBeVisible();
  await look(page, 'business-review');
  await type(page, 'Pega el enlace o el código', `https://example.org/recordScan/${code}?fbclid=1`);
  await expect(shown(page, 'Premio seguro')).toBeVisible();
  await tap(page, 'Desactivar');
  await tap(page, 'Estafa o engaño');
  await expect(page.getByRole('button', { name: 'Reactivar' })).toBeVisible();
  expect((await scan(code)).status).toBe(404);

  await open(page, `/business/codes/${code}`, owner);
  await expect(shown(page, 'Motivo: Estafa o engaño')).toBeVisible();
  await look(page, 'business-code-disabled');
});
