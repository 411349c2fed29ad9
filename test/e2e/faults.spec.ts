import { ports } from '@dev/stack/place';
import { expect, look, open, shown, tap, test, type } from '@test/support/journey';
import { newMember } from '@test/support/people';

const isBackEnd = (url) => Number(url.port) !== ports.web;
const TITLE = 'Agua potable cada día';

const refuseWithPage = (route) =>
  route.fulfill({
    status: 403,
    contentType: 'text/html',
    headers: { 'Access-Control-Allow-Origin': '*' },
    body: '<html>403</html>',
  });

test('offline, campaigns stay readable and a write says why it is disabled', async ({
  page,
  context,
}) => {
  await open(page, '/community', await newMember());
  await expect(shown(page, TITLE)).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, /Sin conexión · datos de hoy/)).toBeVisible();
  await tap(page, new RegExp(TITLE));
  await expect(shown(page, 'Hay familias que pasan')).toBeVisible();
  await tap(page, 'Firmar');
  await expect(shown(page, 'Podrás hacerlo cuando vuelvas a conectarte.')).toBeVisible();
  await look(page, 'faults-offline');
});

test('behind an HTML 403, a restart keeps the cache, the sign-in and what was typed', async ({
  page,
}) => {
  await open(page, '/community', await newMember());
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('orillas:cache') ?? ''))
    .toContain(TITLE);
  await page.route(isBackEnd, refuseWithPage);
  await page.reload();
  await expect(shown(page, /Esta red no llega a Orillas · datos de/)).toBeVisible();
  await tap(page, 'Nuevas', 'radio');
  await expect(shown(page, 'No se pudo cargar')).toBeVisible();
  await look(page, 'faults-unreachable');

  await tap(page, 'En auge', 'radio');
  await tap(page, new RegExp(TITLE));
  await tap(page, 'Firmar');
  await type(page, 'Nombre visible', 'Lo que escribí');
  await tap(page, 'Confirmar mi firma');
  await expect(shown(page, 'Prueba otra vez o cambia de red.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Nombre visible' })).toHaveValue('Lo que escribí');
});

test('a back end that never answers ends in an error, and a retry mends it', async ({ page }) => {
  await page.clock.install();
  await page.route(isBackEnd, () => {});
  await open(page, '/community');
  await expect(page.getByTestId('skeleton').first()).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(30_000);
    await expect(shown(page, 'No se pudo cargar')).toBeVisible({ timeout: 500 });
  }).toPass();
  await page.route(isBackEnd, (route) => route.continue());
  await tap(page, 'Reintentar');
  await expect(shown(page, TITLE)).toBeVisible();
});

test('nothing corrupt on the phone stops the app from opening', async ({ page }) => {
  for (const rubbish of [
    '{"cut',
    '{"buster":"1","timestamp":1,"clientState":{"queries":[7]},"version":1,"state":7}',
  ]) {
    await open(page, '/metadata.json');
    await page.evaluate((value) => {
      for (const key of ['cache', 'device:preferences', 'private:session', 'private:drafts'])
        localStorage.setItem(`orillas:${key}`, value);
    }, rubbish);
    await page.goto('/community');
    await expect(shown(page, TITLE)).toBeVisible();
  }
});

test('a link to nowhere, or to what is not yours, says so', async ({ page }) => {
  await open(page, '/no/existe');
  await expect(shown(page, 'No lo encontramos')).toBeVisible();
  await look(page, 'faults-not-found');
  await open(page, '/campaigns/agua-santiago/audit', await newMember());
  await expect(shown(page, 'Sin acceso')).toBeVisible();
  await open(page, '/profile/signatures');
  await expect(shown(page, 'Esto es solo tuyo')).toBeVisible();
  await look(page, 'faults-guarded');
});
