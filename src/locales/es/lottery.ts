export const lottery = {
  title: 'Lotería',
  regions: { cuba: 'Cuba', florida: 'Florida' },
  slots: { midday: 'Mediodía', night: 'Noche' },
  heldAt: {
    midday: 'Sorteo de la 1:30 p.m., hora de Miami',
    night: 'Sorteo de las 9:45 p.m., hora de Miami',
  },
  today: 'hoy en Florida',
  yesterday: 'ayer en Florida',
  previousDay: 'Día anterior',
  nextDay: 'Día siguiente',
  centena: 'Centena',
  fijo: 'Fijo',
  corridos: 'Corridos',
  unpublished: 'sin publicar',
  sample: 'Datos de muestra',
  partial: {
    title: 'Falta parte del resultado',
    message: 'Solo mostramos los números que ya se publicaron.',
  },
  notHeld: { title: 'Aún no se ha sorteado', message: 'En tu hora: {{when}}' },
  awaited: {
    title: 'Esperando el resultado',
    message: 'Suele tardar una media hora después del sorteo.',
  },
  missing: { title: 'No tenemos este resultado', message: 'Prueba más tarde o elige otro sorteo.' },
  about: {
    cuba: 'Cuba no tiene sorteo propio. Estos números salen del de Florida: la centena y el fijo, del Pick 3; los corridos, del Pick 4.',
    florida:
      'Los resultados son informativos. Solo son oficiales los que certifica la Lotería de Florida.',
  },
  empty: {
    title: 'Aún no hay resultados',
    message: 'Aparecerán aquí en cuanto lleguen. Prueba otra vez en unos minutos.',
  },
  off: { title: 'Sin resultados de lotería', message: 'Orillas no los ofrece en este momento.' },
};
