import { check } from '@domain/api/problem';
import {
  emptyGroup,
  hidesTarget,
  reportInput,
  withReport,
  type ReportKind,
  type ReportReason,
} from '@domain/moderation/reports';
import { sum } from '@domain/common/numbers';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const reported = (kind: ReportKind, reasons: ReportReason[]) =>
  reasons.reduce(
    (group, reason, index) => withReport(group, { id: `n${index}`, reason, text: `Nota ${index}` }),
    emptyGroup({ kind, targetId: 'a' }, { title: 'Algo', authorId: null }, 0),
  );

it('hides a comment at the third report, and nothing else ever', () => {
  expect(hidesTarget(reported('comment', ['spam', 'spam']))).toBe(false);
  expect(hidesTarget(reported('comment', ['spam', 'spam', 'abuse']))).toBe(true);
  expect(hidesTarget(reported('campaign', Array(50).fill('false')))).toBe(false);
});

it('counts every report, and no flood of others buries a request for removal', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom<ReportReason>('error', 'other'), { maxLength: 80, size: 'max' }),
      (flood) => {
        const group = reported('activist', ['removal', ...flood]);
        expect(sum(Object.values(group.reasons))).toBe(flood.length + 1);
        expect(group.notes[0]?.reason).toBe('removal');
        expect(group.notes.length).toBeLessThanOrEqual(21);
        expect(group.isUrgent).toBe(true);
      },
    ),
    { seed: 3 },
  );
});

it('asks for a note where the reason says nothing, and for a reason that fits the kind', () => {
  const problem = (input: object) => check(reportInput, { targetId: 'a', ...input }).problems?.[0];
  expect(problem({ kind: 'post', reason: 'spam' })).toBeUndefined();
  expect(problem({ kind: 'post', reason: 'other', note: ' \n' })).toMatchObject({
    reason: 'noteRequired',
    field: 'note',
  });
  expect(problem({ kind: 'answer', reason: 'spam' })).toMatchObject({
    reason: 'invalid',
    field: 'reason',
  });
});
