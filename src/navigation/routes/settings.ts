import { NotificationsScreen } from '@/screens/settings/NotificationsScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { Routes } from '../route';

export type SettingsParams = { Settings: undefined; Privacy: undefined; Notifications: undefined };

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: { screen: () => SettingsScreen, path: 'settings' },
  Privacy: { screen: () => PrivacyScreen, path: 'settings/privacy' },
  Notifications: {
    screen: () => NotificationsScreen,
    path: 'settings/notifications',
    needs: 'manageOwn',
  },
};
