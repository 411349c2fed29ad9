import { beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR, MINUTE } from '@domain/common/time';
import { latestRate, rateHistory } from '@domain/rates/rates';
import { sampleQuote } from '@dev/standIns/rates/sampleQuote';
import { isSampleSource } from '@server/platform/sourceJobs';
import { refreshOfficialRates } from '@server/rates/centralBank';
import { refreshInformalRates } from '@server/rates/informal';
import { ledgerRecord, rateBoard } from '@server/rates/store';
import { runJob } from '@test/support/functions';
import { scriptSource, SOURCE_FAULTS } from '@test/support/scriptedSource';

const noon = Date.parse('2026-11-13T12:00-05:00');
const board = async () => (await rateBoard.get()).data();
const elToque = (answer) => scriptSource('ORILLAS_ELTOQUE_URL', answer);
const bank = (answer) => scriptSource('ORILLAS_CENTRAL_BANK_URL', answer);
const quoting = (tasas) => (_, response) => response.json({ tasas, date: '2030-01-01' });
const usual = quoting({ USD: 910, ECU: 990, MLC: 782.35, BTC: 1 });
const runBoth = () => Promise.all([runJob('ingestInformalRates'), runJob('ingestOfficialRates')]);

beforeEach(() => Promise.all([rateBoard.delete(), ledgerRecord.delete()]));

describe('against the stand-ins', () => {
  it('stores both rates apart, marked as samples, and a second run changes nothing', async () => {
    await runBoth();
    const first = await rateBoard.get();
    const { informal, official } = first.data();
    expect(latestRate(informal, 'EUR').cup).toBe(sampleQuote(informal.lastDay).EUR);
    expect(official.quote.USD).toBeLessThan(latestRate(informal, 'USD').cup);
    expect([informal.isSample, official.isSample]).toEqual([true, true]);
    await runBoth();
    expect((await rateBoard.get()).updateTime).toEqual(first.updateTime);
  });

  it('takes only an address on this machine for a sample source', () => {
    expect(isSampleSource('http://localhost:8080/trmi')).toBe(true);
    expect(isSampleSource('https://127.0.0.1.example.org/trmi')).toBe(false);
  });
});

describe('informal rates', () => {
  it('backfills 90 days eight calls a turn, and resumes after a failure', async () => {
    const requests = await elToque((request, response, count) =>
      count === 12 ? response.sendStatus(502) : usual(request, response),
    );
    await refreshInformalRates(noon);
    await expect(refreshInformalRates(noon + 5 * MINUTE)).rejects.toThrow('502');
    expect(rateHistory((await board()).informal, 'USD', 90)).toHaveLength(11);
    for (let turn = 2; turn < 13; turn += 1) {
      const before = requests.length;
      await refreshInformalRates(noon + turn * 5 * MINUTE);
      expect(requests.length - before).toBeLessThanOrEqual(8);
    }
    expect(rateHistory((await board()).informal, 'MLC', 90)).toHaveLength(90);
    expect(requests.filter(({ query }) => query.date_from < '2026-11-13')).toHaveLength(89 + 1);
  });

  it('spends one turn on runs that overlap or follow closely', async () => {
    const requests = await elToque(usual);
    await Promise.all([refreshInformalRates(noon), refreshInformalRates(noon)]);
    await refreshInformalRates(noon + 3 * MINUTE);
    expect(requests).toHaveLength(8);
  });

  it.each([
    ['600', 14],
    ['-40', 4],
    ['999999', 64],
  ])('stops at a 429 with Retry-After %s and waits %d minutes', async (retryAfter, minutes) => {
    const requests = await elToque((_, response) =>
      response.status(429).set('Retry-After', retryAfter).json({}),
    );
    await refreshInformalRates(noon);
    await refreshInformalRates(noon + minutes * MINUTE - 1);
    expect(requests).toHaveLength(1);
    await refreshInformalRates(noon + minutes * MINUTE);
    expect(requests).toHaveLength(2);
  });

  it.each([
    ['2027-01-07', '00:00:00', '23:59:59'],
    ['2027-03-14', '01:00:00', '23:59:59'],
    ['2027-11-07', '00:00:00', '22:59:59'],
  ])('asks for %s on Havana’s clock, from %s to %s', async (day, from, to) => {
    const requests = await elToque(usual);
    await refreshInformalRates(Date.parse(`${day}T18:00Z`));
    expect({ ...requests[0].query }).toEqual({
      date_from: `${day} ${from}`,
      date_to: `${day} ${to}`,
    });
    expect((await board()).informal.lastDay).toBe(day);
  });

  it.each([
    ...SOURCE_FAULTS,
    ['a zero rate', quoting({ USD: 0 })],
    ['a rate in words', quoting({ USD: 'n/d' })],
  ])('keeps the last good figures after %s', async (_, fault) => {
    await elToque(usual);
    await refreshInformalRates(noon);
    const good = await board();
    await elToque(fault);
    await expect(refreshInformalRates(noon + HOUR)).rejects.toThrow();
    expect(await board()).toEqual(good);
  });

  it('keeps the figures and their time when the source answers with none', async () => {
    await elToque(usual);
    await refreshInformalRates(noon);
    const good = await board();
    await elToque(quoting({}));
    await refreshInformalRates(noon + 5 * HOUR);
    expect(await board()).toEqual(good);
  });

  it('never mixes the history of a sample source with a real one', async () => {
    await ledgerRecord.set({
      isSample: false,
      pausedUntil: 0,
      days: { '2026-10-01': { quote: { USD: 5 }, askedAt: noon, quotedAt: noon } },
    });
    await elToque(usual);
    await refreshInformalRates(noon);
    expect(rateHistory((await board()).informal, 'USD', 90)).toHaveLength(8);
  });

  it('calls nobody without a token, and the official rate still arrives', async () => {
    const requests = await elToque(usual);
    vi.stubEnv('ORILLAS_SECRETS', '{}');
    await runBoth();
    expect(requests).toEqual([]);
    expect(Object.keys(await board())).toEqual(['official']);
  });
});

describe('the official rate', () => {
  const row = (codigoMoneda, tasaEspecial, day = '2026-11-13') => ({
    codigoMoneda,
    tasaEspecial,
    tasaOficial: 24,
    tasaPublica: 120,
    fechaDia: `${day}T00:00:00.000Z`,
  });
  const published = quoting([row('EUR', 934.5024), row('JPY', null), row('USD', 832)]);

  it('is the floating rate, under the bank’s own day', async () => {
    await bank(published);
    await refreshOfficialRates(noon);
    expect((await board()).official).toMatchObject({
      day: '2026-11-13',
      quote: { USD: 832, EUR: 934.5024 },
    });
  });

  it.each([
    ...SOURCE_FAULTS,
    ['no dollar row', quoting([row('EUR', 900)])],
    ['a date far ahead', quoting([row('USD', 900, '2062-11-13')])],
  ])('stays after %s', async (_, fault) => {
    await bank(published);
    await refreshOfficialRates(noon);
    await bank(fault);
    await expect(refreshOfficialRates(noon)).rejects.toThrow();
    expect((await board()).official.quote.USD).toBe(832);
  });
});
