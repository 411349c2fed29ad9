import { CODE_MINUTES } from '@domain/account/signIn';
import { html } from '@domain/common/html';
import type { Language, Localized } from '@domain/common/language';

// The code stays out of the subject, which a locked phone shows to whoever holds it.
const WORDING: Localized<{ subject: string; lead: string; advice: string }> = {
  es: {
    subject: 'Tu código para entrar en Orillas',
    lead: 'Escribe este código en la app para entrar:',
    advice: `Vale por ${CODE_MINUTES} minutos y sirve una sola vez. No se lo des a nadie: el equipo de Orillas nunca te lo va a pedir. Si no lo pediste tú, ignora este correo.`,
  },
  en: {
    subject: 'Your code to sign in to Orillas',
    lead: 'Type this code in the app to sign in:',
    advice: `It lasts ${CODE_MINUTES} minutes and works once. Give it to nobody: the Orillas team will never ask for it. If you did not request it, ignore this message.`,
  },
};

/** It has no picture or link that would tell anyone that it was opened. */
export function codeMail(code: string, language: Language) {
  const { subject, lead, advice } = WORDING[language];
  const page = html`<div style="font:16px/1.5 sans-serif;max-width:440px">
    <p style="font:700 24px Georgia,serif">Orillas</p>
    <p>${lead}</p>
    <p style="font:700 36px monospace;letter-spacing:6px">${code}</p>
    <p>${advice}</p>
  </div>`;
  return { subject, text: `${lead}\n\n${code}\n\n${advice}\n`, html: page.markup };
}
