import { useTranslation } from 'react-i18next';
import { CampaignCard } from '@/components/campaigns/CampaignCard';
import { Fab } from '@/components/ui/Fab';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useMyCampaigns } from '@/hooks/campaigns/useMyCampaigns';
import { useStartCampaign } from '@/hooks/campaigns/useStartCampaign';

export function MyCampaignsScreen() {
  const { t } = useTranslation();
  const read = useMyCampaigns();
  return (
    <Screen title={t('campaigns.mine.title')} read={read} scroll={false}>
      <PagedList
        read={read}
        empty={{
          icon: 'bullhorn-outline',
          tone: 'accent',
          title: t('campaigns.empty.title'),
          message: t('campaigns.mine.none'),
        }}
        renderItem={(campaign) => <CampaignCard campaign={campaign} showsStatus />}
      />
      <Fab {...useStartCampaign()} />
    </Screen>
  );
}
