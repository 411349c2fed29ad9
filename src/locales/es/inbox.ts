export const inbox = {
  title: 'Avisos',
  withNew: 'Avisos, {{shown}} nuevos',
  withNew_one: 'Avisos, 1 nuevo',
  reason: 'Entra para ver tus avisos.',
  new: 'Nuevo',
  unknown: 'Hay novedades',
  notKept: 'No se guardan en este teléfono',
  choose: 'Elegir notificaciones',
  empty: {
    title: 'Todo tranquilo',
    message: 'Aquí sabrás de las campañas que firmes, los autores que sigas y tus solicitudes.',
    action: 'Ver campañas',
  },
  offline: 'Por tu seguridad, los avisos solo se leen con conexión.',
};
