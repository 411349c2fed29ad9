import { useTranslation } from 'react-i18next';
import { percentOfGoal, type Campaign } from '@domain/campaigns/campaign';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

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
