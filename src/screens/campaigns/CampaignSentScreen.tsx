import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/route';

const NEXT = [
  { step: 'review', icon: 'text-box-search-outline', tone: 'brand' },
  { step: 'notice', icon: 'bell-outline', tone: 'accent' },
  { step: 'share', icon: 'share-variant-outline', tone: 'success' },
] as const;

export function CampaignSentScreen({ navigation, route }: ScreenProps<'CampaignSent'>) {
  const { t } = useTranslation();
  return (
    <Screen
      leading="close"
      surface="card"
      footer={
        <Button
          label={t('campaigns.sent.open')}
          onPress={() => navigation.replace('Campaign', route.params)}
        />
      }
    >
      <EmptyState
        icon="send-check-outline"
        tone="success"
        title={t('campaigns.sent.title')}
        message={t('campaigns.sent.message')}
      />
      <ListGroup>
        {NEXT.map(({ step, ...look }) => (
          <ListRow
            key={step}
            {...look}
            title={t(`campaigns.sent.${step}`)}
            detail={t(`campaigns.sent.${step}Detail`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
