import { SignInScreen } from '@/screens/account/SignInScreen';
import { RISES, type Routes } from '../route';

export type AccountParams = {
  SignIn: { reason?: string } | undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  SignIn: { screen: () => SignInScreen, path: 'sign-in', options: RISES },
};
