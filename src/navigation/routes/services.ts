import type { ServiceType } from '@domain/services/forms';
import { MyRequestsScreen } from '@/screens/services/MyRequestsScreen';
import { RecordsRequestScreen } from '@/screens/services/RecordsRequestScreen';
import { ServiceFormScreen } from '@/screens/services/ServiceFormScreen';
import { ServiceRequestScreen } from '@/screens/services/ServiceRequestScreen';
import { ServicesScreen } from '@/screens/services/ServicesScreen';
import { RISES, type Routes } from '../route';

export type ServicesParams = {
  Services: undefined;
  ServiceForm: { type: ServiceType };
  MyRequests: undefined;
  ServiceRequest: { requestId: string };
  RecordsRequest: undefined;
};

export const servicesRoutes: Routes<ServicesParams> = {
  Services: { screen: () => ServicesScreen, path: 'services' },
  ServiceForm: {
    screen: () => ServiceFormScreen,
    path: 'services/new/:type',
    needs: 'participate',
    options: RISES,
  },
  MyRequests: { screen: () => MyRequestsScreen, path: 'services/requests', needs: 'manageOwn' },
  ServiceRequest: {
    screen: () => ServiceRequestScreen,
    path: 'services/requests/:requestId',
    needs: 'manageOwn',
  },
  RecordsRequest: { screen: () => RecordsRequestScreen, path: 'migration/records', options: RISES },
};
