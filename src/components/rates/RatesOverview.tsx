import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayIn, HAVANA } from '@domain/common/time';
import {
  isStale,
  latestRate,
  type Currency,
  type InformalRates,
  type OfficialRates,
} from '@domain/rates/rates';
import { Callout } from '@/components/ui/Callout';
import { Meta } from '@/components/ui/Meta';
import { Text } from '@/components/ui/Text';
import { useRateWords } from '@/hooks/rates/useRateWords';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { Calculator } from './Calculator';
import { CurrencyCards } from './CurrencyCards';
import { OfficialRate } from './OfficialRate';
import { TrendCard } from './TrendCard';

export function RatesOverview({
  informal,
  official,
}: {
  informal: InformalRates;
  official?: OfficialRates;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRateWords();
  const now = useNow();
  const [currency, setCurrency] = useState<Currency>('USD');
  const rate = latestRate(informal, currency);
  const updated = t('rates.updated', { when: format.dayAndTime(informal.asOf) });
  const comparison = t(
    informal.lastDay === dayIn(HAVANA, now) ? 'rates.sinceYesterday' : 'rates.sinceDayBefore',
  );
  return (
    <>
      {isStale(informal, now) && (
        <Callout tone="accent" icon="clock-alert-outline" message={t('rates.stale')} />
      )}
      <Text
        variant="tag"
        color="brand"
      >{`${t('rates.informal')} · ${words.credit(informal)}`}</Text>
      <CurrencyCards rates={informal} value={currency} onChange={setCurrency} />
      <Meta icon="clock-outline" label={`${updated} · ${comparison}`} />
      <TrendCard rates={informal} currency={currency} />
      {rate && (
        <Calculator
          currency={currency}
          informalRate={rate.cup}
          officialRate={official?.quote[currency]}
        />
      )}
      {official && <OfficialRate rates={official} currency={currency} />}
      <Text variant="caption" color="muted">
        {t('rates.about')}
      </Text>
    </>
  );
}
