import { expect, test } from 'vitest';
import { HOUR } from '@domain/common/time';
import { spend } from '@server/platform/rateLimit';
import { request } from '@test/support/functions';

test('a limit is exact under simultaneous calls, and is per person', async () => {
  const limit = { max: 5, per: HOUR };
  const tries = await Promise.allSettled(
    Array.from({ length: 30 }, () => spend('post', 'ana', limit)),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  expect(tries.at(-1).reason).toMatchObject({ reason: 'tooFast', params: { count: 60 } });
  await expect(spend('post', 'luis', limit)).resolves.toBeUndefined();
});

test('an endpoint answers only its own methods', async () => {
  expect((await request('health')).status).toBe(204);
  expect((await request('health', { method: 'POST' })).status).toBe(405);
});
