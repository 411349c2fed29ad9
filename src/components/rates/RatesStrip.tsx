import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isStale, newestRates } from '@domain/rates/rates';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Bone } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useRateBoard } from '@/hooks/rates/useRateBoard';
import { useRateWords } from '@/hooks/rates/useRateWords';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { ChangeArrow } from './ChangeArrow';

const HEIGHT = 56;

export function RatesStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useRateWords();
  const now = useNow();
  const { data, isFetching } = useRateBoard();
  if (data === undefined && isFetching) return <Bone height={HEIGHT} />;
  if (!data?.informal) return null;

  const { informal } = data;
  const rates = newestRates(informal);
  const isOld = isStale(informal, now);
  const note = `${isOld ? t('rates.updated', { when: format.dayAndTime(informal.asOf) }) : t('rates.informal')} · ${words.credit(informal)}`;
  const spoken = rates.map(({ currency, rate }) => words.spoken(currency, rate));
  return (
    <Card
      aria-label={[t('rates.title'), ...spoken, note].join('. ')}
      onPress={() => navigation.navigate('Exchange')}
      gap={2}
      style={styles.strip}
    >
      <Stack gap={2} grow>
        <Row wrap gap={4} justify="space-between">
          {rates.map(({ currency, rate }) => (
            <Row key={currency} gap={3} style={styles.rate}>
              <Text variant="caption" color="muted">
                {currency}
              </Text>
              <Text variant="label">{words.money(rate.cup)}</Text>
              <ChangeArrow change={rate.change} />
            </Row>
          ))}
        </Row>
        <Text variant="caption" color={isOld ? 'accentText' : 'muted'}>
          {note}
        </Text>
      </Stack>
      <Icon name="chevron-right" size={20} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingRight: 8,
  },
  rate: { flexGrow: 1 },
});
