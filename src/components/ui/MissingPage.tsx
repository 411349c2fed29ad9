import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MissingState } from './MissingState';
import { Screen } from './Screen';

/** The whole screen for a link that names something this build does not hold. */
export function MissingPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title="Orillas">
      <MissingState
        icon="map-marker-question-outline"
        action={{
          label: t('common.goHome'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
