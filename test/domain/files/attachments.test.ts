import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { attachmentName, attachmentProblem, nameFitsContent } from '@domain/files/attachments';
import { MEGABYTE } from '@domain/files/files';

describe('attachments', () => {
  it.each([
    ['pasaporte.PDF', 10 * MEGABYTE, undefined],
    ['Acta 12.03.2026', 1, undefined],
    ['pasaporte.pdf', 10 * MEGABYTE + 1, 'fileTooLarge'],
    ['pasaporte.pdf', 0, 'fileEmpty'],
    ['carta.docx', 1, 'fileWrongType'],
    ['carta.pdf.exe', 1, 'fileWrongType'],
  ])('judges %s of %i bytes before upload: %s', (name, bytes, reason) => {
    expect(attachmentProblem(name, bytes)?.reason).toBe(reason);
  });

  it('holds a name to its content', () => {
    expect(nameFitsContent('foto.JPEG', 'image/jpeg')).toBe(true);
    expect(nameFitsContent('foto', 'image/png')).toBe(true);
    expect(nameFitsContent('foto.pdf', 'image/png')).toBe(false);
  });

  it('keeps accents, and adds the extension that is missing', () => {
    expect(attachmentName('Inscripción de Ñico.pdf', 'application/pdf')).toBe(
      'Inscripción de Ñico.pdf',
    );
    expect(attachmentName('escaneo', 'image/jpeg')).toBe('escaneo.jpg');
  });

  it('never makes a name that leaves its folder or hides its ending', () => {
    const stem = fc.array(fc.oneof(fc.string(), fc.constantFrom('../', '\\', '\u202e', '\r\n')));
    fc.assert(
      fc.property(stem, (parts) => {
        const name = attachmentName(`${parts.join('')}.pdf`, 'application/pdf');
        expect(name).toMatch(/^[^./\\][^/\\\u202e\r\n]{0,99}\.pdf$/);
      }),
      { seed: 7 },
    );
  });
});
