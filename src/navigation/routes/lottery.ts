import { LotteryScreen } from '@/screens/lottery/LotteryScreen';
import type { Routes } from '../route';

export type LotteryParams = { Lottery: undefined };

export const lotteryRoutes: Routes<LotteryParams> = {
  Lottery: { screen: () => LotteryScreen, path: 'lottery' },
};
