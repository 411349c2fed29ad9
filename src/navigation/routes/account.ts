import type { LegalPageName } from '@domain/account/legal';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { LegalScreen } from '@/screens/account/LegalScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { RISES, type Routes } from '../route';

export type AccountParams = {
  SignIn: { reason?: string } | undefined;
  Legal: { page: LegalPageName };
  EditProfile: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  SignIn: { screen: () => SignInScreen, path: 'sign-in', options: RISES },
  Legal: { screen: () => LegalScreen, path: 'legal/:page' },
  EditProfile: { screen: () => EditProfileScreen, path: 'profile/edit', needs: 'manageOwn' },
  DeleteAccount: { screen: () => DeleteAccountScreen, path: 'profile/delete', needs: 'manageOwn' },
};
