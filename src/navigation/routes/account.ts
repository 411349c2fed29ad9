import type { LegalPageName } from '@domain/account/legal';
import { LegalScreen } from '@/screens/account/LegalScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { RISES, type Routes } from '../route';

export type AccountParams = {
  SignIn: { reason?: string } | undefined;
  Legal: { page: LegalPageName };
};

export const accountRoutes: Routes<AccountParams> = {
  SignIn: { screen: () => SignInScreen, path: 'sign-in', options: RISES },
  Legal: { screen: () => LegalScreen, path: 'legal/:page' },
};
