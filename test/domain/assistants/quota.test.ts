import fc from 'fast-check';
import { expect, it } from 'vitest';
import { usageAt } from '@domain/assistants/quota';
import { EXCHANGES_KEPT, withExchange } from '@domain/assistants/thread';
import { DAY, HAVANA, HOUR } from '@domain/common/time';

const zones = fc.constantFrom(
  HAVANA,
  'Europe/Madrid',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

it.each([
  ['2027-01-07T18:00Z', '2027-01-08T05:00Z'],
  ['2027-03-14T18:00Z', '2027-03-15T04:00Z'],
])('ends the day of %s at Havana’s midnight', (now, end) => {
  expect(usageAt(undefined, HAVANA, Date.parse(now)).resetsAt).toBe(Date.parse(end));
});

it('gives no extra day, whatever zones are claimed', () => {
  const start = Date.parse('2027-01-07T18:00Z');
  fc.assert(
    fc.property(fc.array(zones, { minLength: 1, maxLength: 40 }), (claimed) => {
      const first = usageAt(undefined, HAVANA, start);
      const last = claimed.reduce((usage, zone) => {
        expect(usageAt(usage, zone, usage.resetsAt - 1)).toBe(usage);
        return usageAt(usage, zone, usage.resetsAt);
      }, first);
      expect(last.resetsAt - first.resetsAt).toBeGreaterThanOrEqual(claimed.length * DAY);
    }),
    { seed: 9 },
  );
});

it('follows a traveller to the new zone’s midnight', () => {
  const home = usageAt(undefined, 'Europe/Madrid', Date.parse('2027-01-07T18:00Z'));
  expect(usageAt(home, HAVANA, home.resetsAt + 12 * HOUR).resetsAt).toBe(
    Date.parse('2027-01-09T05:00Z'),
  );
});

it('keeps only a thread’s latest exchanges', () => {
  let thread = { assistant: 'cooking', cooking: null, messages: [] };
  for (let at = 0; at <= EXCHANGES_KEPT; at += 1) {
    thread = withExchange(thread, { id: `m${at}`, question: '¿?', reply: { text: '.' }, at });
  }
  expect(thread.messages).toHaveLength(2 * EXCHANGES_KEPT);
  expect(thread.messages[0]).toMatchObject({ id: 'm1', role: 'user' });
});
