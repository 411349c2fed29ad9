import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FEWEST_TO_NAME_COUNTRY } from '@domain/campaigns/tally';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { OfCampaign } from './props';

export function CountryShares({ campaign: { countries, signatureCount } }: OfCampaign) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap={8}>
      <Text variant="strong" role="heading">
        {t('campaigns.countries.title')}
      </Text>
      {countries.map(({ code, count }) => (
        <Row key={code}>
          <Text variant="small" style={styles.country}>
            {code ? format.country(code) : t('campaigns.countries.others')}
          </Text>
          <Stack grow>
            <ProgressBar value={count / signatureCount} color="brand" height={6} />
          </Stack>
          <Text variant="caption" color="muted" style={styles.count}>
            {format.number(count)}
          </Text>
        </Row>
      ))}
      <Text variant="caption" color="muted">
        {t('campaigns.countries.folded', { fewest: FEWEST_TO_NAME_COUNTRY })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  country: { width: 112 },
  count: { minWidth: 40, textAlign: 'right' },
});
