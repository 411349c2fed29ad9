import { CaseScreen } from '@/screens/cases/CaseScreen';
import { CasesScreen } from '@/screens/cases/CasesScreen';
import { CourtCheckScreen } from '@/screens/cases/CourtCheckScreen';
import { RISES, type Routes } from '../route';

export type CasesParams = {
  Cases: undefined;
  Case: { caseId: string };
  CourtCheck: { caseId: string };
};

export const casesRoutes: Routes<CasesParams> = {
  Cases: { screen: () => CasesScreen, path: 'migration/cases', needs: 'manageOwn' },
  Case: { screen: () => CaseScreen, path: 'migration/cases/:caseId', needs: 'manageOwn' },
  CourtCheck: {
    screen: () => CourtCheckScreen,
    path: 'migration/cases/:caseId/note',
    needs: 'manageOwn',
    options: RISES,
  },
};
