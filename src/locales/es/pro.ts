import type { ProReason } from '@domain/pro/calls';
import type { Wording } from '../wording';

export const pro = {
  name: 'Orillas Pro',
  pitch: 'Haz que tu negocio se vea en las dos orillas.',
  inShort: 'Códigos QR, página web y más mensajes',
  benefits: {
    codes: 'Códigos QR con estadísticas',
    codesDetail: 'Mira cuántas veces te escanean al día',
    page: 'Tu página web profesional',
    pageDetail: 'Con tu logo, teléfono y horario',
    messages: '{{pro}} mensajes al día',
    messagesDetail: 'Con los cinco asistentes, en vez de {{member}}',
  },
  aMonth: 'al mes',
  ifYouLeave: 'Si lo dejas, tus códigos siguen funcionando y tu página sigue en línea.',
  freeForAll: 'Las noticias y las campañas son gratis para todos.',
  renewalTerms:
    'Se renueva automáticamente cada mes por {{price}}. Cancela en tu tienda cuando quieras.',
  buy: 'Hazte Pro',
  renew: 'Renovar Pro',
  restore: 'Restaurar compra',
  verifyAgain: 'Confirmar mi compra',
  checkPayment: 'Comprobar el pago',
  signInReason: 'Entra para que Pro quede en tu cuenta.',
  welcome: 'Ya eres Pro. ¡Gracias!',
  unavailable: {
    title: 'Pro no está disponible aquí',
    message:
      'Este teléfono no puede pagar en la tienda. Si ya tienes Pro, entra con tu cuenta y lo tendrás aquí también.',
  },
  states: {
    unverified: {
      title: 'Falta confirmar tu pago',
      message: 'Guardamos tu recibo y seguiremos intentándolo. No tienes que pagar otra vez.',
    },
    pending: {
      title: 'Tu pago está pendiente',
      message: 'Pro se activará en cuanto la tienda lo apruebe. Puedes cerrar esta pantalla.',
    },
    cancelled: { title: 'Cancelaste la compra', message: 'No se te cobró nada.' },
    failed: {
      title: 'La tienda no pudo cobrarte',
      message: 'Revisa tu forma de pago en la tienda y prueba otra vez.',
    },
    nothingToRestore: {
      title: 'No hay nada que restaurar',
      message: 'La cuenta de la tienda de este teléfono no tiene una suscripción activa.',
    },
    ended: {
      title: 'Esa compra ya terminó',
      message: 'Venció o fue reembolsada. Puedes suscribirte de nuevo.',
    },
  },
  youArePro: 'Tienes Orillas Pro',
  lapsed: 'Tu Pro terminó',
  status: {
    renews: 'Se renueva el {{day}}',
    ends: 'Activo hasta el {{day}}',
    paymentDue: 'Falló el cobro. Revisa tu pago antes del {{day}}',
    onHold: 'En pausa en tu tienda desde el {{day}}',
    refunded: 'Se reembolsó el {{day}}',
    ended: 'Terminó el {{day}}',
  },
  managePlan: 'Gestionar',
  manage: { appStore: 'Gestionar en App Store', googlePlay: 'Gestionar en Google Play' },
  sandbox: 'Compra de prueba, sin cobro',
  notices: {
    endsSoon: 'Tu Pro termina el {{proUntil}}. Renuévalo para seguir viendo tus estadísticas.',
    paymentDue: 'La tienda no pudo cobrar tu Pro. Revisa tu forma de pago antes del {{proUntil}}.',
    codeDisabled: 'Moderación desactivó uno de tus códigos QR',
    codeEnabled: 'Tu código QR vuelve a funcionar',
    pageDisabled: 'Moderación desactivó tu página',
    pageEnabled: 'Moderación reactivó tu página',
  },
  problems: {
    billingUnavailable: 'Pro no está a la venta en esta tienda por ahora. No se te cobró nada.',
    storeUnreachable: 'La tienda no responde. Prueba otra vez en un rato.',
    receiptInvalid: 'La tienda no reconoce esa compra. Si te cobró, toca «Restaurar compra».',
    purchaseOwnedElsewhere:
      'Esta suscripción es de otra cuenta de Orillas. Toca «Restaurar compra» para pasarla a esta.',
  } satisfies Wording<ProReason>,
};
