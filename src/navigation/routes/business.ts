import { BusinessScreen } from '@/screens/business/BusinessScreen';
import { PageBuilderScreen } from '@/screens/business/PageBuilderScreen';
import { QrCodeScreen } from '@/screens/business/QrCodeScreen';
import { QrEditorScreen } from '@/screens/business/QrEditorScreen';
import { RISES, type Routes } from '../route';

export type BusinessParams = {
  Business: undefined;
  QrEditor: { shortCode?: string } | undefined;
  QrCode: { shortCode: string };
  PageBuilder: undefined;
};

/** Those without `needs` show the upgrade in their own place. */
export const businessRoutes: Routes<BusinessParams> = {
  Business: { screen: () => BusinessScreen, path: 'business' },
  QrEditor: { screen: () => QrEditorScreen, path: 'business/qr', options: RISES },
  QrCode: {
    screen: () => QrCodeScreen,
    path: 'business/codes/:shortCode',
    needs: 'retireBusiness',
  },
  PageBuilder: { screen: () => PageBuilderScreen, path: 'business/page', options: RISES },
};
