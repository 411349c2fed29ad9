import { check } from '@domain/api/problem';
import { commentBody, repeatsItself, type Comment } from '@domain/comments/comment';
import { HOUR } from '@domain/common/time';
import { expect, it } from 'vitest';

const said = (body: string, targetId: string, createdAt = 0): Comment => ({
  targetType: 'news',
  targetId,
  userId: 'ana',
  body,
  status: 'visible',
  createdAt,
});

it('takes 1 to 1,000 characters, counted after tidying', () => {
  expect(check(commentBody, ' \u200b\n').problems?.[0].reason).toBe('required');
  expect(check(commentBody, ` ${'a'.repeat(1000)} `).value).toHaveLength(1000);
  expect(check(commentBody, 'a'.repeat(1003)).problems?.[0]).toMatchObject({
    reason: 'tooLong',
    params: { count: 3 },
  });
});

it('calls the same words in the same place a repeat, for an hour', () => {
  expect(repeatsItself(said('ASI ES', 'a', 1), [said('Así es', 'a')])).toBe(true);
  expect(repeatsItself(said('Así es', 'a', HOUR), [said('Así es', 'a')])).toBe(false);
});

it('lets a slogan travel, but not a pasted paragraph', () => {
  const everywhere = (body: string) =>
    repeatsItself(said(body, 'c'), [said(body, 'a'), said(body, 'b')]);
  expect(everywhere('Libertad para todos')).toBe(false);
  expect(everywhere('Esto lo tiene que leer todo el mundo, pásenlo a sus contactos')).toBe(true);
});
