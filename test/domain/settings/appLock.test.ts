import { expect, it } from 'vitest';
import { locksOnReturn } from '@domain/settings/appLock';

it.each([
  ['a moment away', 29_999, false],
  ['half a minute away', 30_000, true],
  ['a clock set back', -1, true],
])('%s (%i ms) locks: %s', (_, away, locks) => {
  expect(locksOnReturn(1_000_000, 1_000_000 + away)).toBe(locks);
});
