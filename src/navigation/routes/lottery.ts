import type { Routes } from '../route';

export type LotteryParams = Record<never, never>;

export const lotteryRoutes: Routes<LotteryParams> = {};
