import { ActivistEditorScreen } from '@/screens/activists/ActivistEditorScreen';
import { ActivistScreen } from '@/screens/activists/ActivistScreen';
import { RISES, type Routes } from '../route';

export type ActivistsParams = {
  Activist: { activistId: string };
  ActivistEditor: { activistId?: string } | undefined;
};

export const activistsRoutes: Routes<ActivistsParams> = {
  Activist: { screen: () => ActivistScreen, path: 'activists/:activistId' },
  ActivistEditor: {
    screen: () => ActivistEditorScreen,
    path: 'activists/editor',
    needs: 'moderate',
    options: RISES,
  },
};
