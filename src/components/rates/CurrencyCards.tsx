import { useTranslation } from 'react-i18next';
import {
  CURRENCIES,
  latestRate,
  type Currency,
  type InformalRates,
  type LatestRate,
} from '@domain/rates/rates';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { useRateWords } from '@/hooks/rates/useRateWords';
import { useFormat } from '@/hooks/useFormat';
import { ChangeArrow } from './ChangeArrow';

interface Props {
  rates: InformalRates;
  value: Currency;
  onChange(currency: Currency): void;
}

export function CurrencyCards({ rates, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const words = useRateWords();

  function noteOn(rate: LatestRate | null): string {
    if (!rate) return t('rates.noFigure');
    return rate.change === null ? format.day(rate.day) : words.signed(rate.change);
  }

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('rates.informal')}>
      {CURRENCIES.map((currency) => {
        const rate = latestRate(rates, currency);
        const [pesos, centavos] = rate ? words.money(rate.cup).split(/(?=[.,]\d\d$)/) : ['–'];
        return (
          <Touchable
            key={currency}
            role="radio"
            aria-checked={currency === value}
            aria-label={words.spoken(currency, rate)}
            onPress={() => onChange(currency)}
            style={[styles.card, currency === value && styles.chosen]}
          >
            <Text variant="label">
              {currency}
              <Text variant="caption" color="muted">
                /CUP
              </Text>
            </Text>
            <Text variant="title">
              {pesos}
              <Text variant="label">{centavos}</Text>
            </Text>
            <Row gap={4}>
              <ChangeArrow change={rate?.change ?? null} />
              <Text variant="caption">{noteOn(rate)}</Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 2,
    paddingVertical: 12,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
