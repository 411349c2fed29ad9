import { UpgradeScreen } from '@/screens/pro/UpgradeScreen';
import { RISES, type Routes } from '../route';

export type ProParams = {
  Upgrade: { reason?: string } | undefined;
};

export const proRoutes: Routes<ProParams> = {
  Upgrade: { screen: () => UpgradeScreen, path: 'pro', options: RISES },
};
