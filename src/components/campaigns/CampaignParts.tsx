import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import {
  isPublic,
  percentOfGoal,
  type Campaign,
  type CampaignStatus,
} from '@domain/campaigns/campaign';
import type { WithId } from '@domain/common/stored';
import { StoredPicture } from '@/components/files/StoredPicture';
import { Row, Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useFormat } from '@/hooks/useFormat';

export interface OfCampaign {
  campaign: WithId<Campaign>;
}

const STATUS_LOOKS = {
  pending: { tone: 'accent', icon: 'clock-outline' },
  active: { tone: 'success', icon: 'circle-medium' },
  achieved: { tone: 'success', icon: 'flag-checkered' },
  closed: { tone: 'neutral', icon: 'lock-outline' },
  rejected: { tone: 'danger', icon: 'close' },
} as const;

export function StatusPill({ status }: { status: CampaignStatus }) {
  const { t } = useTranslation();
  return <Pill {...STATUS_LOOKS[status]} label={t(`campaigns.status.${status}`)} />;
}

const COVER_SHAPES = {
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.control },
  card: { aspectRatio: 2.6 },
  hero: { aspectRatio: 1.9 },
} satisfies Record<string, ViewStyle>;

/** Its drawing comes from the title, so the preview shows the one that will be published. */
export function CampaignCover({
  campaign,
  shape,
}: {
  campaign: Campaign;
  shape: keyof typeof COVER_SHAPES;
}) {
  return (
    <StoredPicture
      fileId={campaign.coverId}
      seed={campaign.title}
      size={shape === 'hero' ? 'large' : 'small'}
      isPrivate={!isPublic(campaign)}
      underDataSaver={shape === 'hero' ? 'offer' : 'hide'}
      // Only an opened campaign loads its large cover, so on disk it would tell which.
      cachePolicy={shape === 'hero' ? 'memory' : 'disk'}
      style={COVER_SHAPES[shape]}
    />
  );
}

export function CampaignProgress({ campaign, isLarge }: { campaign: Campaign; isLarge?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { signatureCount, goal, status } = campaign;
  const ended = status === 'achieved' ? 'success' : status === 'closed' ? 'muted' : undefined;
  return (
    <Stack gap={8} style={!isLarge && { flexDirection: 'column-reverse' }}>
      <Row align="baseline">
        <Text variant="small" color="muted" grow style={isLarge && { lineHeight: 34 }}>
          <Text variant={isLarge ? 'display' : 'label'}>{format.number(signatureCount)}</Text>{' '}
          {t('campaigns.ofGoal', { goal })}
        </Text>
        <Text variant={isLarge ? 'strong' : 'label'} color={ended ?? 'accentText'}>
          {format.percent(percentOfGoal(campaign))}
        </Text>
      </Row>
      <ProgressBar value={signatureCount / goal} color={ended} height={isLarge ? 10 : 8} />
    </Stack>
  );
}
