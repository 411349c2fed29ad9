import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysEndingOn } from '@domain/common/time';
import {
  RANGES,
  rateHistory,
  trendOf,
  type Currency,
  type InformalRates,
  type Range,
} from '@domain/rates/rates';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Chart } from '@/components/ui/Chart';
import { DayRanges } from '@/components/ui/DayRanges';
import { Text } from '@/components/ui/Text';
import { useRateWords } from '@/hooks/rates/useRateWords';
import { useFormat } from '@/hooks/useFormat';

export function TrendCard({ rates, currency }: { rates: InformalRates; currency: Currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRateWords();
  const [range, setRange] = useState<Range>(30);
  const history = rateHistory(rates, currency, range);
  const values = new Map(history.map(({ day, cup }) => [day, cup]));
  const trend = trendOf(history);
  const summary =
    trend &&
    t('rates.trend', {
      low: words.money(trend.low),
      high: words.money(trend.high),
      change: words.signed(trend.change),
    });
  return (
    <Card gap={8}>
      <DayRanges ranges={RANGES} value={range} onChange={setRange} />
      {summary ? (
        <>
          <Chart
            key={`${currency} ${range}`}
            kind="line"
            unit="CUP"
            points={daysEndingOn(rates.lastDay, range).map((day) => ({
              label: format.pattern(day, t('rates.axisDay')),
              value: values.get(day) ?? null,
            }))}
            summary={`${currency}, ${t('common.days', { count: range })}. ${summary}`}
          />
          <Text variant="caption" color="muted" center>
            {summary}
          </Text>
        </>
      ) : (
        <Callout icon="chart-line" message={t('rates.tooFewDays', { currency })} />
      )}
    </Card>
  );
}
