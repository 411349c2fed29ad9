import type { FilesReason } from '@domain/files/calls';
import type { Wording } from '../wording';

export const files = {
  choosePhoto: 'Elegir una foto',
  changePhoto: 'Cambiar foto',
  removePhoto: 'Quitar foto',
  uploading: 'Subiendo: {{percent}}',
  waitForPhoto: 'Espera a que termine de subir la foto.',
  handOverFailed: 'El teléfono no pudo crear o compartir el archivo. Prueba otra vez.',
  problems: {
    fileEmpty: 'El archivo está vacío. Elige otro.',
    fileTooLarge: 'Pesa más de {{max}} MB. Redúcelo o divídelo en partes.',
    fileWrongType: 'No es un PDF, JPG o PNG. Cambiarle el nombre no basta.',
    fileRenamed: 'Su contenido no es del tipo que dice su nombre. Elige el archivo original.',
    fileMissing: 'Un archivo que subiste ya no está. Quítalo y vuelve a elegirlo.',
    photosUnavailable:
      'No pudimos abrir esa foto. Revisa el permiso de fotos en los ajustes del teléfono, o sigue sin ella.',
    pictureUnreadable: 'No pudimos leer esa imagen. Prueba con una foto JPG o PNG.',
    pictureTooLarge: 'La imagen tiene demasiados píxeles. Elige una más pequeña.',
  } satisfies Wording<FilesReason>,
};
