import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  canAnswer,
  canCancel,
  REQUEST_STATUSES,
  staffMoves,
  withAnswer,
} from '@domain/services/request';

const file = (id) => ({ id: `${id}`, name: `${id}.pdf`, mediaType: 'application/pdf', bytes: 1 });

const requestIn = (status, attachments = []) => ({
  status,
  attachments,
  timeline: [{ id: 'asked', status, at: 1, by: 'staff', message: 'Falta algo', fileNames: [] }],
  updatedAt: 1,
});

describe('a request’s states', () => {
  it('never return to submitted, and never leave an end', () => {
    expect(REQUEST_STATUSES.flatMap(staffMoves)).not.toContain('submitted');
    expect([staffMoves('completed'), staffMoves('cancelled')]).toEqual([[], []]);
    expect(staffMoves('inReview')).toEqual(['needsInfo', 'inProgress', 'completed', 'cancelled']);
  });

  it('let the owner cancel only while submitted, and answer only when asked', () => {
    expect(REQUEST_STATUSES.filter((status) => canCancel({ status }))).toEqual(['submitted']);
    expect(REQUEST_STATUSES.filter((status) => canAnswer(requestIn(status)))).toEqual([
      'needsInfo',
    ]);
  });
});

describe('an answer', () => {
  it('returns the request to review, and gathers what follows into the same step', () => {
    const first = withAnswer(requestIn('needsInfo'), { id: 'a', message: '', files: [file(1)] }, 2);
    const second = withAnswer(first, { id: 'b', message: 'Ahí van', files: [file(2)] }, 3);
    expect(second).toMatchObject({
      status: 'inReview',
      timeline: [{ id: 'asked' }, { id: 'a', message: 'Ahí van', fileNames: ['1.pdf', '2.pdf'] }],
    });
  });

  it('changes nothing when repeated, and never passes ten files', () => {
    const files = fc.uniqueArray(fc.nat(14), { maxLength: 10 }).map((ids) => ids.map(file));
    fc.assert(
      fc.property(files, files, fc.constantFrom('', 'Sí'), (held, sent, message) => {
        const answer = { id: 'a', message, files: sent };
        const once = withAnswer(requestIn('needsInfo', held), answer, 2);
        if (new Set([...held, ...sent].map(({ id }) => id)).size > 10) {
          expect(once).toMatchObject({ reason: 'tooManyAttachments' });
        } else {
          expect(withAnswer(once, answer, 2)).toEqual(once);
        }
      }),
      { seed: 11 },
    );
  });
});
