import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/route';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>) {
  const { t } = useTranslation();
  return (
    <Screen title="Orillas">
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.missing')}
        message={t('common.problems.notFound')}
        action={{ label: t('common.goHome'), onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
