import type { Language, Localized } from '../common/language';

export const DEVICES_MAX = 5;

/** All that leaves the server for a phone's lock screen, through a third party's hands. */
export interface PushMessage {
  title: string;
  body: string;
}

const BODY: Localized = {
  es: 'Tienes un aviso nuevo. Abre la app para leerlo.',
  en: 'You have a new notice. Open the app to read it.',
};

/** It takes no notice, so it cannot name a cause or even say that there is one. */
export function pushMessage(language: Language): PushMessage {
  return { title: 'Orillas', body: BODY[language] };
}
