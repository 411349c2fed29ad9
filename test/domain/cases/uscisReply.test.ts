import { describe, expect, it } from 'vitest';
import { sampleUscisReply } from '@dev/standIns/uscis';
import { readUscisReply } from '@server/cases/uscisReply';

const RECEIPT = 'EAC9999103403';

function read(changes: object) {
  return readUscisReply(
    { case_status: { ...sampleUscisReply(RECEIPT).case_status, ...changes } },
    RECEIPT,
  );
}

describe('a reply from USCIS', () => {
  it('gives both languages, the newest step first, and a month-first date the right way round', async () => {
    const status = await read({ submittedDate: '09-05-2023 23:28:46' });
    expect(status).toMatchObject({
      form: 'I-485',
      submittedOn: '2023-09-05',
      title: { es: 'Se tomaron las huellas', en: 'Fingerprints were taken' },
    });
    expect(status.history.map(({ text }) => text.en)).toEqual([
      'Fingerprints were taken.',
      'Fingerprint appointment was scheduled.',
      'Case was received.',
    ]);
  });

  it('does without the dates of an IOE receipt, and without a history', async () => {
    const status = await readUscisReply(sampleUscisReply('IOE0123456700'), 'IOE0123456700');
    expect(status).toMatchObject({ submittedOn: null, history: [] });
  });

  it('turns markup into text', async () => {
    const { description } = await read({
      current_case_status_desc_es:
        'Vea<br>la p&aacute;gina <a href="x">A &amp; B</a><script>x()</script>.',
    });
    expect(description.es).toBe('Vea la página A & B.');
  });

  it('uses the English where there is no Spanish', async () => {
    expect((await read({ current_case_status_text_es: null })).title.es).toBe(
      'Fingerprints were taken',
    );
  });

  it('sees no change when only modifiedDate moves', async () => {
    expect(await read({ modifiedDate: '01-01-2027 00:00:00' })).toEqual(await read({}));
  });

  it('takes empty strings as not recognised', async () => {
    const empty = {
      receiptNumber: '',
      current_case_status_text_en: '',
      current_case_status_text_es: '',
    };
    await expect(read(empty)).rejects.toThrow('receiptNotRecognised');
  });

  it('never shows another receipt’s status, or a reply of another shape', async () => {
    await expect(read({ receiptNumber: 'EAC9999103400' })).rejects.toThrow('agencyUnavailable');
    await expect(readUscisReply({ ok: true }, RECEIPT)).rejects.toThrow('agencyUnavailable');
  });
});
