import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sum } from '@domain/common/numbers';
import { Card } from '@/components/ui/Card';
import { Chart } from '@/components/ui/Chart';
import { DayRanges } from '@/components/ui/DayRanges';
import { Row } from '@/components/ui/Layout';
import { ReadView } from '@/components/ui/ReadView';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSignaturesByDay } from '@/hooks/campaigns/useMyCampaigns';
import { useFormat } from '@/hooks/useFormat';
import type { OfCampaign } from './props';

const RANGES = [7, 30, 90];

export function SignatureChart({ campaign }: OfCampaign) {
  const { t } = useTranslation();
  const format = useFormat();
  const [range, setRange] = useState(7);
  return (
    <ReadView
      read={useSignaturesByDay(campaign.id)}
      skeleton={<SkeletonCards count={1} withCover />}
    >
      {(days) => {
        const points = days.slice(-range).map(({ day, count }) => ({
          label: range === 7 ? format.pattern(day, 'EEE') : format.day(day),
          value: count,
        }));
        const total = t('campaigns.signatures', { count: sum(points.map(({ value }) => value)) });
        return (
          <Card>
            <Row wrap justify="space-between">
              <Text variant="strong" role="heading">
                {t('campaigns.manage.byDay')}
              </Text>
              <Text variant="small" color="muted">
                {total}
              </Text>
            </Row>
            <DayRanges ranges={RANGES} value={range} onChange={setRange} />
            <Chart
              kind="bars"
              points={points}
              unit={t('campaigns.tabs.names')}
              summary={`${t('common.days', { count: range })}: ${total}`}
            />
          </Card>
        );
      }}
    </ReadView>
  );
}
