import { beforeEach, expect, it, vi } from 'vitest';
import { db } from '@server/platform/firebase';
import { refreshDraws } from '@server/lottery/ingest';
import { runJob } from '@test/support/functions';
import { scriptSource, SOURCE_FAULTS } from '@test/support/scriptedSource';

const afternoon = Date.parse('2026-04-29T15:00-04:00');
const night = Date.parse('2026-04-29T23:00-04:00');
const read = async (path) => (await db.doc(path).get()).data();
const thatDay = () => read('lotteryDays/2026-04-29');

/** Written by hand because the source's own text is not always JSON. "_" is an absent number. */
function item(digits, fireball = '0', type = 'MIDDAY') {
  const numbers = [
    ...[...digits].map((digit, place) => [digit, `wn${place + 1}`]),
    [fireball, 'fb'],
  ].map(([digit, place]) => `{"NumberPick": ${digit.replace('_', '')}, "NumberType": "${place}"}`);
  return `{"DrawType": "${type}", "DrawDate": "04/29/2026 12:00:00 AM", "DrawNumbers": [${numbers}]}`;
}
const publishing =
  (pick3, pick4) =>
  ({ query }, response) =>
    response.send(`[${query.id === '104' ? pick3 : pick4}]`);
const florida = (answer) => scriptSource('ORILLAS_LOTTERY_URL', answer);

beforeEach(() =>
  Promise.all(['lottery/summary', 'lotteryDays/2026-04-29'].map((path) => db.doc(path).delete())),
);

it('asks as the source expects, and keeps leading zeros', async () => {
  const requests = await florida(publishing([item('008')], [item('0598')]));
  await refreshDraws(afternoon);
  expect(requests[0].headers['x-partner']).toBe('web');
  expect(requests[0].query).toMatchObject({ startDate: '31-MAR-2026', endDate: '29-APR-2026' });
  expect((await thatDay()).midday).toEqual({ pick3: '008', pick4: '0598', fireball: '0' });
  expect((await read('lottery/summary')).results).toEqual({
    firstDay: '2026-03-31',
    latest: await thatDay(),
  });
});

it('leaves a missing half and a missing Fireball empty until they are published', async () => {
  await florida(publishing([item('387', '_')], [item('12__', '_')]));
  await refreshDraws(afternoon);
  expect((await thatDay()).midday).toEqual({ pick3: '387' });
  await florida(publishing([], [item('1200', '4')]));
  await refreshDraws(afternoon);
  expect((await thatDay()).midday).toEqual({ pick3: '387', pick4: '1200', fireball: '4' });
});

it('ignores numbers for a draw that has not been held', async () => {
  await florida(publishing([item('387'), item('000', '0', 'EVENING')], []));
  await refreshDraws(afternoon);
  expect(await thatDay()).not.toHaveProperty('night');
});

it.each([
  ...SOURCE_FAULTS,
  ['a number that is no digit', publishing([item('111', '12')], [])],
  ['another game’s numbers', publishing([item('11111')], [])],
])('keeps the last good results after %s', async (_, fault) => {
  await florida(publishing([item('387')], [item('4276')]));
  await refreshDraws(afternoon);
  const good = await Promise.all([thatDay(), read('lottery/summary')]);
  await florida(fault);
  await expect(refreshDraws(night)).rejects.toThrow();
  expect(await Promise.all([thatDay(), read('lottery/summary')])).toEqual(good);
});

it('can be switched off and on by the operator', async () => {
  const requests = await florida(publishing([item('387')], [item('4276')]));
  vi.stubEnv('ORILLAS_LOTTERY', 'off');
  await refreshDraws(afternoon);
  expect([await read('lottery/summary'), requests]).toEqual([{ isEnabled: false }, []]);
  vi.stubEnv('ORILLAS_LOTTERY', 'on');
  await refreshDraws(afternoon);
  expect((await read('lottery/summary')).isEnabled).toBe(true);
});

it('fills a year from the stand-in, after which a run changes nothing', async () => {
  const versions = async () => {
    const days = await db.collection('lotteryDays').select().get();
    return [...days.docs, await db.doc('lottery/summary').get()].map(
      ({ updateTime }) => updateTime,
    );
  };
  await runJob('ingestLottery');
  const now = Date.now();
  for (let run = 0; run < 13; run += 1) await refreshDraws(now);
  const filled = await versions();
  expect(filled.length).toBeGreaterThan(365);
  await refreshDraws(now);
  expect(await versions()).toEqual(filled);
  expect((await read('lottery/summary')).results.latest.isSample).toBe(true);
});
