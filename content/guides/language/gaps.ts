/**
 * Subjects that people ask about, that sound like a guide's, and on which we hold no sourced fact.
 * Written like a guide's `askedAs`. Remove one when it gets a guide.
 */
export const GAPS = [
  'tps, daca, h1b, visa entrar cuba, lotería visas, bombo, visa trabajo/fiancé/prometido/inversionista',
  // "Schengen" stands for any third country: see everydayWords.ts.
  'visa/asilo/residencia/ciudadanía schengen, visa/asilo españa',
  'renovar/costo/prórroga/solicitar/sacar/demora/vencido pasaporte, renovar residencia, costo renovar residencia, renovar permiso de trabajo, costo renovar permiso de trabajo, perdí residencia',
  'demora asilo/ciudadanía/examen, demora permiso de trabajo, cuánto tiempo demora asilo/ciudadanía, entrevista asilo, miedo creíble, ganar asilo',
  'divorcio, aprender inglés, licencia, examen conducir, costo examen conducir, social security, seguro social, food stamps, sellos, medicaid, medicare, repatriación, ceremonia ciudadanía, doble ciudadanía, autodeportación, salida voluntaria',
  'llevar/aduana/enviar/sacar perro/gato/mascota/dog/cat/pet/dron/drone/carro/auto/car/moto/motorina/bicicleta/arma/starlink/router/paneles/batería/ecoflow/tabaco/ron/cigarros/cigars/rum/playstation',
  'enviar dinero, remesas, recarga, costo pasaje/vuelo, tasa',
  'presidente/capital/himno/bandera/independencia/constitución cuba/españa/francia/schengen, taxi, hotel, aceite carro, mejor televisor/celular/laptop, costo taxi/hotel, calorías, dieta, restaurante',
].join(', ');
