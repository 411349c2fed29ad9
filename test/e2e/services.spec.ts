import { readFile } from 'node:fs/promises';
import { MEGABYTE } from '@domain/files/files';
import { insuranceForm } from '@test/domain/services/samples';
import { pdfOf, photo, upload } from '@test/functions/files/uploads';
import { move, submit } from '@test/functions/services/footprint';
import { expect, look, open, select, shown, tap, test, type } from '@test/support/journey';
import { newMember, newStaff } from '@test/support/people';

const pdf = (name, buffer = pdfOf()) => ({ name, mimeType: 'application/pdf', buffer });
const heading = (page) => page.getByTestId('request heading').last();
const attached = (page, name) => page.getByRole('button', { name: `Abrir ${name}`, exact: true });
const refusal = (page, name) => page.getByRole('alert').filter({ hasText: name });

async function attach(page, files) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Elegir archivos');
  await (await choosing).setFiles(files);
}

async function download(page, name) {
  const saving = page.waitForEvent('download');
  await attached(page, name).click();
  return readFile(await (await saving).path());
}

test('acceptance 11: uploading a PDF returns a request from needsInfo to inReview', async ({
  page,
}) => {
  const member = await newMember();
  await move(await submit(member), 'needsInfo', await newStaff());
  await open(page, '/services', member);
  await expect(shown(page, 'Esperamos tu respuesta')).toBeVisible();
  await look(page, 'services-home');
  await tap(page, /Esperamos tu respuesta/);
  await expect(heading(page)).toContainText('Falta información');
  await look(page, 'services-needs-info');

  await attach(page, [pdf('Carta de ingresos.pdf')]);
  await expect(heading(page)).toContainText('En revisión');
  await attached(page, 'Carta de ingresos.pdf').scrollIntoViewIfNeeded();
  await look(page, 'services-answered');

  await tap(page, 'Volver');
  await tap(page, /Mis solicitudes/);
  await expect(shown(page, 'volvió a revisión')).toBeVisible();
  await look(page, 'services-mine');
});

test('bad files are refused by name, a dropped one is retried, and the form is kept', async ({
  page,
}) => {
  await open(page, '/services/requests', await newMember());
  await expect(shown(page, 'Aún no tienes solicitudes')).toBeVisible();
  await look(page, 'services-none');
  await tap(page, 'Pedir un servicio');
  await tap(page, /Asesoría migratoria/);
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 480 });
  await tap(page, 'Enviar solicitud');
  await expect(page.getByRole('button', { name: 'Tema:' })).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(viewport);
  await select(page, 'Tema', 'I-220A o parole');
  await type(page, 'Cuéntanos más', 'Entré con I-220A y quiero saber qué opciones tengo.');
  await type(page, 'Nombre completo', 'Yanelis Muestra');
  await look(page, 'services-form');

  const largest = pdf('Inscripción de Ñico.pdf', pdfOf(10 * MEGABYTE));
  await page.route('**/uploadFile?*', (route) => route.abort(), { times: 1 });
  await attach(page, [pdf('cortado.pdf')]);
  await expect(refusal(page, 'cortado.pdf')).toContainText('Esta red no llega');
  await attach(page, [
    largest,
    pdf('enorme.pdf', pdfOf(10 * MEGABYTE + 1)),
    pdf('programa.pdf', Buffer.from('MZ un programa')),
    pdf('foto.pdf', await photo('png')),
  ]);
  await expect(refusal(page, 'enorme.pdf')).toContainText('Pesa más de 10 MB');
  await expect(refusal(page, 'programa.pdf')).toContainText('No es un PDF, JPG o PNG');
  await expect(refusal(page, 'foto.pdf')).toContainText('no es del tipo que dice su nombre');
  await shown(page, '1/10').scrollIntoViewIfNeeded();
  await look(page, 'services-attachments');
  await tap(page, 'Enviar solicitud');
  await expect(shown(page, 'Hay archivos sin subir')).toBeVisible();
  await tap(page, 'Reintentar cortado.pdf');
  await expect(attached(page, 'cortado.pdf')).toBeVisible();

  await attach(
    page,
    [3, 4, 5, 6, 7, 8, 9, 10, 11].map((number) => pdf(`hoja ${number}.pdf`)),
  );
  await expect(refusal(page, 'hoja 11.pdf')).toContainText('Caben 10 archivos');
  await expect(shown(page, '10/10')).toBeVisible();

  await page.reload();
  await tap(page, 'Enviar solicitud');
  await expect(shown(page, 'Recibimos tu solicitud')).toBeVisible();
  await expect(shown(page, 'Entré con I-220A')).toBeVisible();
  await look(page, 'services-submitted');
  expect(largest.buffer.equals(await download(page, largest.name))).toBe(true);

  await tap(page, 'Cancelar solicitud');
  await look(page, 'services-cancel');
  await tap(page, 'Sí, cancelarla');
  await expect(heading(page)).toContainText('Cancelada');
  await page.goto('/inbox');
  await expect(
    shown(page, 'Asesoría migratoria: tu solicitud en Orillas quedó cancelada'),
  ).toBeVisible();
});

test('staff open an attachment and move a request from the queue', async ({ page }) => {
  const member = await newMember();
  const bytes = pdfOf();
  const { id } = await upload(member, bytes);
  await submit(member, {
    formData: { ...insuranceForm, fullName: 'Odalys Cola Prieto' },
    fileIds: [id],
  });
  await open(page, '/moderation', await newStaff());
  await tap(page, /^Servicios/, 'radio');
  const card = page.getByTestId('queued request').filter({ hasText: 'Odalys Cola Prieto' });
  await expect(card).toBeVisible();
  await look(page, 'services-queue');

  await card.getByRole('button', { name: 'Abrir' }).click();
  expect(await download(page, 'prueba.pdf')).toEqual(bytes);
  await look(page, 'services-staff-view');
  await tap(page, 'Volver');
  await card.getByRole('button', { name: 'Cambiar estado' }).click();
  await tap(page, 'En curso', 'radio');
  await type(page, 'Mensaje para la persona', 'Ya estamos comparando planes.');
  await look(page, 'services-status-sheet');
  await tap(page, 'Guardar y avisar');
  await expect(card).toHaveCount(0);
  await tap(page, 'En curso', 'radio');
  await expect(card).toContainText('En curso');
});

test('a records request makes a PDF, is tracked, and says that nothing is filed', async ({
  page,
  context,
}) => {
  const name = 'María de los Ángeles Yusleidys Núñez-Argüelles y Fernández de Echevarría';
  await page.addInitScript(
    () => (window.print = () => (top.printed = document.documentElement.outerHTML)),
  );
  await open(page, '/migration/records', await newMember());
  await tap(page, /Mi expediente migratorio/, 'radio');
  await look(page, 'services-records-agency');
  await tap(page, 'Continuar');
  await tap(page, 'Mi formulario I-220A', 'checkbox');
  await look(page, 'services-records-wanted');
  await tap(page, 'Continuar');
  const identity = {
    'Nombre completo': name,
    Día: '7',
    Mes: '3',
    Año: '1985',
    'Lugar de nacimiento': 'Güines',
  };
  for (const [label, text] of Object.entries(identity)) await type(page, label, text);
  await look(page, 'services-records-identity');
  await tap(page, 'Continuar');
  await type(page, 'Dirección actual', 'Calle de Muestra 12, 28001 Madrid');
  await tap(page, /^País donde vives:/);
  await type(page, 'Buscar', 'atlántida');
  await expect(shown(page, 'Sin resultados')).toBeVisible();
  const unitedStates = page.getByRole('dialog').last().getByText('Estados Unidos', { exact: true });
  for (const alias of ['usa', 'eeuu', 'EE.UU.']) {
    await type(page, 'Buscar', alias);
    await expect(unitedStates).toBeVisible();
  }
  await unitedStates.click();
  await select(page, 'País donde vives', 'España');
  await look(page, 'services-records-address');
  await tap(page, 'Continuar');
  await expect(shown(page, '7 mar 1985')).toBeVisible();
  await look(page, 'services-records-review');
  await tap(page, 'Crear el PDF');

  await expect(heading(page)).toContainText('Recibida en Orillas');
  await expect(shown(page, 'Orillas no ha presentado nada')).toBeVisible();
  await look(page, 'services-records-ready');
  await tap(page, 'Compartir el PDF');
  const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const printer = await context.newPage();
  await printer.setContent(printed);
  await expect(printer.getByRole('cell', { name })).toBeVisible();
  const pages = (await printer.pdf()).toString('latin1').match(/\/Type \/Page\b/g);
  expect(pages).toHaveLength(2);
});
