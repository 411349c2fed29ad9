import { useTranslation } from 'react-i18next';
import { CampaignProgress } from '@/components/campaigns/CampaignProgress';
import { CountryShares } from '@/components/campaigns/CountryShares';
import { OrganiserTools } from '@/components/campaigns/OrganiserTools';
import type { OfCampaign } from '@/components/campaigns/props';
import { SignatureChart } from '@/components/campaigns/SignatureChart';
import { StatusPill } from '@/components/campaigns/StatusPill';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCampaign } from '@/hooks/campaigns/useCampaigns';
import { useDeadline } from '@/hooks/campaigns/useDeadline';
import { useOwnership } from '@/hooks/campaigns/useMyCampaigns';
import type { ScreenProps } from '@/navigation/route';

export function ManageCampaignScreen({ route }: ScreenProps<'ManageCampaign'>) {
  const { t } = useTranslation();
  const read = useCampaign(route.params.campaignId);
  return (
    <Screen title={t('campaigns.manage.title')} read={read}>
      <ReadView read={read}>{(campaign) => <Dashboard campaign={campaign} />}</ReadView>
    </Screen>
  );
}

function Dashboard({ campaign }: OfCampaign) {
  const { status, short } = useDeadline(campaign);
  return (
    <ReadView read={useOwnership(campaign)}>
      {() => (
        <>
          <Card gap={8}>
            <Row wrap justify="space-between">
              <StatusPill status={status} />
              <Meta icon="clock-outline" label={short} />
            </Row>
            <Text variant="heading" role="heading" serif>
              {campaign.title}
            </Text>
            <CampaignProgress campaign={campaign} isLarge />
          </Card>
          <SignatureChart campaign={campaign} />
          <Card>
            <CountryShares campaign={campaign} />
          </Card>
          <OrganiserTools campaign={campaign} />
        </>
      )}
    </ReadView>
  );
}
