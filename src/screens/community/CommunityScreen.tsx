import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ActivistsSegment } from '@/components/activists/ActivistsSegment';
import { BlogSegment } from '@/components/blog/BlogSegment';
import { CampaignsSegment } from '@/components/campaigns/CampaignsSegment';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import type { TabParams } from '@/navigation/Tabs';

const SEGMENTS = ['campaigns', 'blog', 'activists'] as const;

export function CommunityScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Community'>) {
  const { t } = useTranslation();
  const segment = SEGMENTS.find((name) => name === route.params?.segment) ?? 'campaigns';
  return (
    <Screen
      header="large"
      title={t('common.tabs.Community')}
      scroll={false}
      banner={false}
      below={
        <Segmented
          options={SEGMENTS.map((value) => ({ value, label: t(`common.community.${value}`) }))}
          value={segment}
          onChange={(chosen) => navigation.setParams({ segment: chosen })}
        />
      }
    >
      {segment === 'campaigns' && <CampaignsSegment />}
      {segment === 'blog' && <BlogSegment />}
      {segment === 'activists' && <ActivistsSegment />}
    </Screen>
  );
}
