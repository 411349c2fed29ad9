import { ExchangeScreen } from '@/screens/rates/ExchangeScreen';
import type { Routes } from '../route';

export type RatesParams = { Exchange: undefined };

export const ratesRoutes: Routes<RatesParams> = {
  // On iOS, a drag across the chart would otherwise go back.
  Exchange: {
    screen: () => ExchangeScreen,
    path: 'exchange',
    options: { fullScreenGestureEnabled: false },
  },
};
