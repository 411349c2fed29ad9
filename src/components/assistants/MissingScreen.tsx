import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MissingState } from '@/components/ui/MissingState';
import { Screen } from '@/components/ui/Screen';

/** For a link to an assistant or a guide that this build does not have. */
export function MissingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('assistants.title')}>
      <MissingState
        action={{
          label: t('assistants.guides.browse'),
          onPress: () => navigation.navigate('Guides'),
        }}
      />
    </Screen>
  );
}
