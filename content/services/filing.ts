import type { Localized } from '@domain/common/language';
import type { AgencyGuide } from '@domain/services/records';

export const NOTHING_FILED = {
  title: { es: 'Orillas no ha presentado nada', en: 'Orillas has filed nothing' },
  body: {
    es: 'La agencia no sabe de esta solicitud hasta que tú la presentes. Orillas no es un organismo del gobierno.',
    en: 'The agency knows nothing of this request until you file it. Orillas is not a government body.',
  },
} satisfies Record<string, Localized>;

const ONLINE_ONLY: Localized = {
  es: 'Entra en el portal de la agencia. Desde el 22 de enero de 2026, el Departamento de Seguridad Nacional (DHS) por lo general rechaza las solicitudes por correo postal, fax o correo electrónico.',
  en: 'Go to the agency’s portal. Since January 22, 2026, the Department of Homeland Security (DHS) generally refuses requests by mail, fax or email.',
};
const ONLINE: Localized = {
  es: 'Entra en el portal de la agencia y sigue sus instrucciones.',
  en: 'Go to the agency’s portal and follow its instructions.',
};
const ONLINE_OR_MAIL: Localized = {
  es: 'Entra en el portal de la agencia, o imprime la solicitud y mándala a su dirección postal.',
  en: 'Go to the agency’s portal, or print the request and mail it to its postal address.',
};
const COPY: Localized = {
  es: 'El PDF es tu hoja de trabajo: copia sus datos en el formulario del portal.',
  en: 'The PDF is your worksheet: copy its details into the portal’s form.',
};
const SIGN: Localized = {
  es: 'Revisa cada dato antes de firmar. La solicitud lleva tu firma, ante notario o bajo pena de perjurio, es decir, declarando que todo es cierto.',
  en: 'Check every detail before you sign. The request needs your signature, notarized or under penalty of perjury, which declares that all of it is true.',
};
const WAIT: Localized = {
  es: 'Guarda la confirmación que te dé la agencia. La respuesta puede tardar meses.',
  en: 'Keep the confirmation that the agency gives you. The answer may take months.',
};

/** What the person still has to do, in order. The screens and the PDF show the same steps. */
export function filingSteps(guide: AgencyGuide): Localized[] {
  if (guide.isOnlineOnly) return [ONLINE_ONLY, COPY, SIGN, WAIT];
  return [SIGN, guide.postalAddress ? ONLINE_OR_MAIL : ONLINE, WAIT];
}
