import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** For a link to an assistant or a guide that this build does not have. */
export function MissingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('assistants.title')}>
      <EmptyState
        icon="text-box-search-outline"
        title={t('common.missing')}
        message={t('common.problems.notFound')}
        action={{
          label: t('assistants.guides.browse'),
          onPress: () => navigation.navigate('Guides'),
        }}
      />
    </Screen>
  );
}
