import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCall } from '@/hooks/useWrite';
import { haptic } from '@/services/feedback';
import { REQUEST_READS } from './useRequests';

/** Sends a new request, and puts its timeline in the form's place. */
export function useSubmitRequest(onSent: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useCall('submitRequest', {
    reason: t('services.signInReason'),
    refresh: [REQUEST_READS, ['inbox']],
    onDone(_, { requestId }) {
      haptic('success');
      onSent();
      navigation.dispatch(StackActions.replace('ServiceRequest', { requestId }));
    },
  });
}
