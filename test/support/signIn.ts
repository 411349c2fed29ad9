import { expect, select, tap, type } from './journey';
import { mailTo } from './mailbox';

/** From the open Sign-in screen, asks for a code and reads it in the local mailbox. */
export async function askForCode(page, typedEmail) {
  const email = typedEmail.trim().toLowerCase();
  const before = (await mailTo(email)).length;
  await type(page, 'Correo electrónico', typedEmail);
  await tap(page, 'Enviarme el código');
  await expect.poll(async () => (await mailTo(email)).length).toBe(before + 1);
  return /\d{6}/.exec((await mailTo(email)).at(-1).text)[0];
}

export async function signIn(page, email) {
  await type(page, 'Código', await askForCode(page, email));
}

export async function finishSignUp(page, name, country) {
  await type(page, 'Nombre visible', name);
  await select(page, 'País', country);
  await tap(page, /acepto los términos/, 'checkbox');
  await tap(page, 'Crear mi cuenta');
}
