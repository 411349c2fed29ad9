export const insuranceForm = {
  zipCode: '33012',
  householdSize: '3',
  yearlyIncome: '24000',
  fullName: 'Yanelis Muestra Peña',
  phone: '',
};

export const recordsValues = {
  agency: 'uscis',
  recordsWanted: 'My complete A-File\nMy Form I-220A',
  hearingLocation: '',
  fullName: 'Iñaki Muñoz de la Güira',
  otherNames: '',
  birthDay: '1985-3-7',
  birthCountry: 'CU',
  birthPlace: 'Güines, Mayabeque',
  citizenship: 'CU',
  aNumber: 'a 012-345-678',
  address: '100 Calle de Muestra, Hialeah, FL 33012',
  addressCountry: 'US',
};
