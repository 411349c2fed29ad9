import type { AccountReason } from '@domain/account/calls';
import type { Wording } from '../wording';

export const account = {
  signIn: {
    enter: 'Entrar',
    reason: 'Entra para firmar, comentar y guardar tus casos.',
    how: 'Te enviamos un código: no hace falta contraseña.',
    email: 'Correo electrónico',
    emailExample: 'nombre@correo.com',
    sendCode: 'Enviarme el código',
    cubanTitle: 'Un correo .cu puede no ser privado',
    cubanMessage:
      'Pasa por servidores en Cuba. Quien lo lea sabrá que usas Orillas y podría entrar en tu cuenta. Si puedes, usa otro correo.',
    or: 'o',
    google: 'Continuar con Google',
    stayGuest: 'Seguir leyendo sin cuenta',
  },
  code: {
    title: 'Revisa tu correo',
    sentTo: 'Enviamos un código de 6 dígitos a',
    label: 'Código',
    hint: 'Vale por {{minutes}} minutos. Si no lo ves, mira en el correo no deseado.',
    resend: 'Enviar otro código',
    resendIn: 'Puedes pedir otro en {{seconds}} s',
    resent: 'Te enviamos otro código. El anterior ya no sirve.',
    changeEmail: 'Usar otro correo',
  },
  welcome: {
    title: '¿Cómo te llamamos?',
    message: 'Es tu primera vez en Orillas. Dos datos y ya estás dentro.',
    accept:
      'Tengo al menos 16 años y acepto los términos, la política de privacidad y las normas de la comunidad.',
    create: 'Crear mi cuenta',
  },
  fields: {
    name: 'Nombre visible',
    nameHint: 'Sale en tus comentarios y publicaciones. Puede ser un apodo.',
    countryHint: 'Donde vives. No aparece en tu perfil público.',
    bio: 'Biografía',
    bioHint: 'Se ve en tu página de autor.',
    photo: 'Foto de perfil',
  },
  profile: {
    since: '{{country}} · Miembro desde {{when}}',
    edit: 'Editar perfil',
    publicPage: 'Ver mi página pública',
    saved: 'Perfil actualizado',
    guest: 'Estás de visita',
    guestDetail: 'Puedes leerlo todo sin cuenta',
    invite: 'Con una cuenta puedes más',
    perks: {
      campaigns: 'Firma e inicia campañas. Tu nombre queda en privado si así lo quieres.',
      community: 'Comenta las noticias y publica tu historia.',
      cases: 'Sigue tus casos migratorios y tus solicitudes.',
    },
    join: 'Entrar o crear cuenta',
    signatures: 'Mis firmas',
    moderation: 'Moderación',
    moderationDetail: 'Campañas, denuncias y solicitudes',
    settingsDetail: 'Idioma, avisos, ahorro de datos',
    suspended:
      'Hasta el {{day}} puedes leer y cuidar tus datos, pero no firmar ni publicar. Si crees que es un error, escribe a {{contact}}.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar la sesión?',
    message:
      'Se borra de este teléfono todo lo de tu cuenta, también los formularios que no hayas enviado.',
    done: 'Cerraste la sesión',
  },
  deletion: {
    title: 'Eliminar cuenta',
    intro: 'Vas a eliminar la cuenta de {{email}}. No se puede deshacer.',
    goes: 'Se borra',
    stays: 'Se queda, sin tu nombre',
    items: {
      profile: 'Tu correo, tu perfil y tus fotos',
      cases: 'Tus casos, solicitudes y documentos',
      drafts: 'Tus borradores, conversaciones, avisos y a quién sigues',
      business: 'Tu página de negocio y tus códigos QR, que dejan de funcionar',
      signatures: 'Tus firmas siguen contando, como «Anónimo» y sin enlace contigo',
      posts: 'Tus publicaciones y comentarios, sin autor. Si alguno te identifica, bórralo antes',
      campaigns: 'Tus campañas publicadas, con organizador anónimo',
    },
    subscriptionTitle: 'La suscripción no se cancela sola',
    subscription:
      'Si pagas Orillas Pro, la tienda te seguirá cobrando. Cancélala antes en App Store o Google Play.',
    action: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage:
      'No podremos recuperarla, y ya no podrás retirar tus firmas ni editar lo que publicaste.',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se eliminó',
    doneButApple:
      'Tu cuenta se eliminó. Quita también Orillas de «Iniciar sesión con Apple» en los ajustes de tu cuenta de Apple.',
  },
  legal: {
    terms: 'Términos',
    privacy: 'Privacidad',
    rules: 'Normas',
    updated: 'Versión del {{day}}',
    inShort: 'En pocas palabras',
    contact: 'Escríbenos',
  },
  problems: {
    emailInvalid: 'Escribe un correo como nombre@correo.com.',
    emailUnverified: 'Esa cuenta no tiene un correo confirmado. Entra con un código por correo.',
    mailUnavailable: 'Entrar por correo no está disponible en esta versión de Orillas.',
    mailFailed: 'No pudimos enviar el correo. Revisa la dirección y prueba otra vez.',
    codeFormat: 'El código tiene 6 dígitos.',
    codeWrong: 'Ese no es el código. Te quedan {{count}} intentos.',
    codeWrong_one: 'Ese no es el código. Te queda un intento.',
    codeSpent: 'Se acabaron los intentos con este código. Pide otro.',
    codeExpired: 'Ese código venció o ya se usó. Pide otro.',
    signInRefused: 'No pudimos abrir tu sesión. Prueba otra vez o entra de otra forma.',
    termsNotAccepted: 'Para crear tu cuenta tienes que aceptarlos.',
  } satisfies Wording<AccountReason>,
};
