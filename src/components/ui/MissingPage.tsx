import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** The whole screen for a link that names something this build does not hold. */
export function MissingPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title="Orillas">
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.missing')}
        message={t('common.problems.notFound')}
        action={{
          label: t('common.goHome'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
