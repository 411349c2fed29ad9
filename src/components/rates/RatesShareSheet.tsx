import { useTranslation } from 'react-i18next';
import { newestRates, type InformalRates } from '@domain/rates/rates';
import { Row, Stack } from '@/components/ui/Layout';
import { ShareCardSheet } from '@/components/ui/ShareCardSheet';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { useRateWords } from '@/hooks/rates/useRateWords';
import { useFormat } from '@/hooks/useFormat';
import { ChangeArrow } from './ChangeArrow';

/** A picture travels far from the app, so it carries its own date and source. */
export function RatesShareSheet({ rates, onClose }: { rates: InformalRates; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const words = useRateWords();
  return (
    <ShareCardSheet
      title={t('rates.share')}
      fileName={`orillas-${rates.lastDay}.png`}
      onClose={onClose}
    >
      <Stack gap={2}>
        <Text variant="tag" color="accent">
          {format.fullDay(rates.lastDay)}
        </Text>
        <Text variant="title" serif color="white">
          {t('rates.title')}
        </Text>
      </Stack>
      <Stack gap={6}>
        {newestRates(rates).map(({ currency, rate }) => (
          <Row key={currency} style={styles.rate}>
            <Stack gap={0} grow>
              <Text variant="strong" color="white">
                1 {currency}
              </Text>
              {rate.change !== null && (
                <Row gap={4}>
                  <ChangeArrow change={rate.change} color="accent" />
                  <Text variant="caption" color="onGradientMuted">
                    {words.signed(rate.change)}
                  </Text>
                </Row>
              )}
            </Stack>
            <Text variant="display" color="white">
              {words.money(rate.cup)}
            </Text>
            <Text variant="caption" color="onGradientMuted">
              CUP
            </Text>
          </Row>
        ))}
      </Stack>
      <Text variant="caption" color="onGradientMuted">
        {t('rates.footnote', { credit: words.credit(rates) })}
      </Text>
    </ShareCardSheet>
  );
}

const useStyles = makeStyles((colors) => ({
  rate: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.glass,
  },
}));
