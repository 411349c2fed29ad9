export const migration = {
  source: {
    asOf: 'Enlace oficial · Datos a {{date}}',
    notGovernment: 'Orillas no es un organismo del gobierno, y esto no es asesoría legal.',
  },
};
