import { dayIn, shiftDay } from '@domain/common/time';
import { FLORIDA } from '@domain/lottery/schedule';
import { db } from '@server/platform/firebase';
import { expect, look, open, shown, tap, test } from '@test/support/journey';
import { overrideDocument } from '@test/support/overrideDocument';

const expectBalls = async (page, ...names) => {
  for (const name of names)
    await expect(page.getByRole('img', { name, exact: true })).toBeVisible();
};

async function openAt(page, instant, latest) {
  await page.clock.setSystemTime(instant);
  await overrideDocument(page, 'lottery/summary', {
    isEnabled: true,
    results: { firstDay: latest.day, latest: { ...latest, isSample: false } },
  });
  await open(page, '/lottery');
}

test('past draws are reached by the calendar and the arrows', async ({ page }) => {
  const day = shiftDay(dayIn(FLORIDA, Date.now()), -12);
  const { midday, night } = (await db.doc(`lotteryDays/${day}`).get()).data();
  await open(page, '/lottery');
  await page.getByLabel('Elige una fecha').fill(shiftDay(day, 1));
  await tap(page, 'Día anterior');
  await tap(page, 'Mediodía', 'tab');
  await expectBalls(page, `Fijo: ${midday.pick3.slice(1)}`);
  await expect(shown(page, 'Estos números salen del de Florida')).toBeVisible();
  await expect(shown(page, /^Datos de muestra/)).toBeVisible();
  await look(page, 'lottery-cuba');

  await tap(page, 'Florida', 'tab');
  await tap(page, 'Noche', 'tab');
  await expectBalls(page, `Pick 4: ${[...night.pick4].join(' ')}`, `Fireball: ${night.fireball}`);
  await look(page, 'lottery-florida');
});

test('a missing half stays empty, and a draw not yet held gives its time', async ({ page }) => {
  await openAt(page, '2026-07-16T14:00-04:00', { day: '2026-07-16', midday: { pick3: '800' } });
  await expectBalls(page, 'Centena: 8', 'Fijo: 00', 'Corridos: sin publicar');
  await expect(page.getByRole('button', { name: 'Día siguiente' })).toBeDisabled();
  await look(page, 'lottery-half');
  await tap(page, 'Noche', 'tab');
  await expect(shown(page, 'Aún no se ha sorteado')).toBeVisible();
  await expect(shown(page, /En tu hora: hoy, 9:45/)).toBeVisible();
  await look(page, 'lottery-not-held');
});

// That night the clocks change in Havana and Miami, two hours apart, and not in Madrid.
for (const [timezoneId, nextDraw] of [
  ['Europe/Madrid', '6:30'],
  ['America/New_York', '1:30'],
  ['America/Havana', '1:30'],
]) {
  test.describe(`a reader in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('sees the night draw under Florida’s date', async ({ page }) => {
      await openAt(page, '2027-03-14T00:30-05:00', {
        day: '2027-03-13',
        night: { pick3: '008', pick4: '0598' },
      });
      await expectBalls(page, 'Centena: 0', 'Fijo: 08', 'Corridos: 05 98');
      await expect(shown(page, '13 mar 2027')).toBeVisible();
      await tap(page, 'Día siguiente');
      await tap(page, 'Mediodía', 'tab');
      await expect(shown(page, `En tu hora: hoy, ${nextDraw}`)).toBeVisible();
    });
  });
}

test('switched off, it has no tile and its link shows no numbers', async ({ page }) => {
  const summary = (await db.doc('lottery/summary').get()).data();
  await overrideDocument(page, 'lottery/summary', { ...summary, isEnabled: false });
  await open(page, '/lottery');
  await expect(shown(page, 'Orillas no los ofrece')).toBeVisible();
  await tap(page, 'Volver');
  await tap(page, 'Herramientas', 'tab');
  await expect(page.getByRole('button', { name: /Eventos/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Lotería/ })).toHaveCount(0);
});
