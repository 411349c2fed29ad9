import { ExchangeScreen } from '@/screens/rates/ExchangeScreen';
import type { Routes } from '../route';

export type RatesParams = { Exchange: undefined };

export const ratesRoutes: Routes<RatesParams> = {
  Exchange: { screen: () => ExchangeScreen, path: 'exchange' },
};
