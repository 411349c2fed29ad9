import { Router } from 'express';
import { dayIn, HAVANA } from '@domain/common/time';
import type { StandIn } from '../stack/standIns';
import { sampleQuote } from './rates/sampleQuote';

const TOKEN = 'local-rates-token';

/** elTOQUE's and the central bank's replies, with invented figures. */
export const standIn: StandIn = async ({ url }) => {
  const router = Router();

  router.get('/trmi', (request, response) => {
    if (request.get('Authorization') !== `Bearer ${TOKEN}`) return response.sendStatus(401);
    const today = dayIn(HAVANA, Date.now());
    const day = String(request.query.date_from ?? today).slice(0, 10);
    const { USD, EUR, MLC } = sampleQuote(day);
    return response.json({
      tasas: day > today ? {} : { USD, ECU: EUR, MLC, USDT_TRC20: USD + 40 },
      date: today,
    });
  });

  router.get('/activas', (_, response) => {
    const today = dayIn(HAVANA, Date.now());
    const fechaDia = `${today}T00:00:00.000Z`;
    const dollar = Math.round(sampleQuote(today).USD * 0.91);
    const tasas = Object.entries({ EUR: 1.1232, USD: 1 }).map(([codigoMoneda, inDollars]) => ({
      codigoMoneda,
      fechaDia,
      estado: 'ACTIVA',
      tasaOficial: 24 * inDollars,
      tasaPublica: 120 * inDollars,
      tasaEspecial: dollar * inDollars,
    }));
    response.json({ tasas, fechaDia, fechaHoy: fechaDia });
  });

  return {
    router,
    settings: { ORILLAS_ELTOQUE_URL: `${url}/trmi`, ORILLAS_CENTRAL_BANK_URL: `${url}/activas` },
    secrets: { elToqueToken: TOKEN },
  };
};
