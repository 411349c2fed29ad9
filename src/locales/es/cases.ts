import type { CasesReason } from '@domain/cases/calls';
import type { Wording } from '../wording';

export const cases = {
  title: 'Mis casos',
  details: 'Detalles del caso',
  seeDetails: 'Ver detalles',
  empty: {
    title: 'Aún no sigues ningún caso',
    message: 'Añade el tuyo o el de un familiar. En la app solo tú ves los números.',
  },
  kinds: {
    agency: {
      tab: 'Recibo de USCIS',
      body: 'USCIS',
      unnamed: 'Caso de USCIS',
      number: 'Número de recibo',
      hint: 'Está en tu aviso de USCIS. Por ejemplo, IOE0123456789.',
      noStatus: 'Aún no tenemos su estado.',
      history: 'Historial de USCIS',
      source: 'Estado de casos de USCIS',
    },
    court: {
      tab: 'Corte',
      body: 'Corte',
      unnamed: 'Caso en la corte',
      number: 'Número A',
      hint: 'Está en tus papeles de la corte. Por ejemplo, A123-456-789.',
      noStatus:
        'La corte no nos da el estado. Consúltalo en su página o por teléfono y anótalo aquí.',
      history: 'Tus notas',
      source: 'Información de casos de la corte (EOIR)',
    },
  },
  add: {
    title: 'Añadir un caso',
    nickname: 'Nombre del caso',
    nicknameExample: 'Residencia de mamá',
    save: 'Guardar caso',
    done: 'Caso guardado',
  },
  form: 'Formulario {{form}}',
  submittedOn: 'Presentado el {{day}}',
  checkedAt: 'Consultado: {{when}}',
  refresh: 'Actualizar',
  refreshed: 'Estado actualizado',
  unchanged: 'Sin cambios desde la última consulta',
  waitUntil: 'Podrás actualizar a las {{time}}',
  waitUntil_one: 'Podrás actualizar a la {{time}}',
  waitUntilTomorrow: 'Podrás actualizar mañana a las {{time}}',
  waitUntilTomorrow_one: 'Podrás actualizar mañana a la {{time}}',
  openOfficial: 'Abrir la página oficial',
  call: 'Llamar al {{phone}}',
  copyNumber: 'Copiar el número',
  numberCopied: 'Número copiado',
  rename: 'Cambiar el nombre',
  remove: {
    action: 'Quitar el caso',
    title: '¿Quitar este caso?',
    message: 'Se borra de Orillas, con sus notas. Tu caso ante el gobierno sigue igual.',
    done: 'Caso quitado',
  },
  court: {
    refresh: 'Consultar y anotar',
    lookUp: '1. Consulta a la corte',
    howToLookUp:
      'Copiamos el número para que lo pegues. La página te pedirá también la nacionalidad, y no muestra las audiencias de fianza.',
    warningTitle: 'Lo que vale son los papeles de la corte',
    warning:
      'Si dicen otra cosa, guíate por ellos. Faltar a una audiencia puede traer una orden de deportación.',
    writeDown: '2. Anota lo que dice',
    status: 'Estado del caso',
    statusExample: 'Caso pendiente, con audiencia',
    hearingDay: 'Próxima audiencia',
    hearingTime: 'Hora',
    hearingTimeHint: 'La hora local de la corte, como 8:30 a. m.',
    hearingPlace: 'Lugar',
    noHearing: 'No tengo audiencia',
    save: 'Guardar nota',
    saved: 'Nota guardada',
    ownNote: 'Tu nota del {{day}} · no es un dato oficial',
  },
  hearing: {
    title: 'Audiencia que anotaste',
    today: 'Es hoy',
    inDays: 'En {{count, number}} días',
    inDays_one: 'Mañana',
    passed: 'Esta fecha ya pasó. Consulta a la corte y anota qué sigue.',
    add: 'Añadir al calendario',
    noReminders:
      'Orillas no te lo recordará. Abre el archivo con tu calendario y comprueba la hora y las alarmas.',
    fileName: 'audiencia-{{day}}.ics',
    eventTitle: 'Audiencia en la corte de inmigración',
    eventDetails:
      'Fecha anotada por ti, en la hora local de la corte. Confírmala en tus papeles, en {{url}} o en el {{phone}}.',
  },
  problems: {
    receiptFormat: 'Son 3 letras y 10 dígitos, como IOE0123456789.',
    courtNumberFormat: 'Son 9 dígitos, como A123-456-789.',
    courtNumberNeedsZero: 'Escribiste 8 dígitos. Si tu número A tiene 8, ponle un 0 delante.',
    caseAlreadyAdded: 'Ya tienes este caso en tu lista.',
    tooManyCases: 'Puedes seguir hasta {{max}} casos. Quita uno para añadir otro.',
    refreshTooSoon: 'Este caso se consultó hace menos de 6 horas.',
    refreshUnderWay: 'Ya estamos consultando este caso. Espera un momento.',
    courtCannotBeAsked: 'La corte no nos da el estado. Consúltalo en su página o por teléfono.',
    agencyNotConfigured:
      'Orillas no tiene acceso al sistema de USCIS. Consulta tu caso en su página oficial.',
    agencyUnavailable:
      'No pudimos consultar a USCIS. Prueba otra vez cuando quieras o usa su página oficial.',
    agencyBusy: 'USCIS está recibiendo muchas consultas. Prueba más tarde o usa su página oficial.',
    receiptNotRecognised:
      'USCIS no dio información de este número. Eso no quiere decir que el caso no exista: algunos no se muestran en línea. Revisa el número o llama a USCIS.',
    receiptRejected:
      'USCIS no aceptó el formato de este número. Compáralo con tu aviso, sobre todo las 3 letras.',
    hearingTimeFormat: 'Escribe la hora como 8:30 a. m. o 13:00.',
    hearingTimeAmbiguous: 'Eso sería de madrugada. Si es por la tarde, escribe p. m.',
    hearingNeedsDay: 'Elige también el día de la audiencia.',
  } satisfies Wording<CasesReason>,
};
