import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { PromptCard } from '@/components/ui/PromptCard';
import { useMyCampaigns } from '@/hooks/campaigns/useMyCampaigns';
import { useStartCampaign } from '@/hooks/campaigns/useStartCampaign';
import { CampaignRow } from './CampaignCard';

export function MyCampaignsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, isPaused, hasMore } = useMyCampaigns(2);
  const hasFailed = !data && (!!error || isPaused);
  const message = data?.length === 0 ? 'campaigns.mine.none' : 'campaigns.mine.about';
  return (
    <PromptCard
      icon="bullhorn-outline"
      tone="accent"
      title={t('campaigns.mine.title')}
      message={t(hasFailed ? 'common.loadFailed' : message)}
      action={useStartCampaign()}
    >
      {data?.map((campaign) => (
        <CampaignRow key={campaign.id} campaign={campaign} />
      ))}
      {(hasMore || hasFailed) && (
        <Button
          variant="ghost"
          compact
          label={t('campaigns.mine.all')}
          onPress={() => navigation.navigate('MyCampaigns')}
        />
      )}
    </PromptCard>
  );
}
