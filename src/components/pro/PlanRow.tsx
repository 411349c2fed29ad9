import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsPro } from '@/hooks/pro/usePlan';
import { usePlanSummary } from '@/hooks/pro/usePlanSummary';
import { useKeptReceipt } from '@/state/keptReceipt';

export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const summary = usePlanSummary();
  const isUnverified = useKeptReceipt((kept) => kept.receipt !== null) && !isPro;
  const invitation = summary ? t('pro.renew') : t('pro.buy');
  return (
    <ListRow
      icon={isPro ? 'star-four-points' : 'star-four-points-outline'}
      tone={isPro ? 'solid' : 'accent'}
      title={isPro ? t('pro.name') : invitation}
      detail={isUnverified ? t('pro.states.unverified.title') : (summary ?? t('pro.inShort'))}
      trailing={
        isPro ? (
          <Text variant="label" color="brand">
            {t('pro.managePlan')}
          </Text>
        ) : undefined
      }
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
