import { useTranslation } from 'react-i18next';
import type { Currency, OfficialRates } from '@domain/rates/rates';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useRateWords } from '@/hooks/rates/useRateWords';
import { useFormat } from '@/hooks/useFormat';

export function OfficialRate({ rates, currency }: { rates: OfficialRates; currency: Currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { money } = useRateWords();
  const cup = rates.quote[currency];
  const source = t(rates.isSample ? 'rates.sample' : 'rates.official.source');
  return (
    <ListGroup>
      <ListRow
        icon="bank-outline"
        title={t('rates.official.title', { currency })}
        detail={
          cup ? `${format.day(rates.day)} · ${source}` : t('rates.official.none', { currency })
        }
        trailing={
          cup ? (
            <Stack gap={0} align="flex-end">
              <Text variant="subheading">{money(cup)}</Text>
              <Text variant="caption" color="muted">
                CUP
              </Text>
            </Stack>
          ) : null
        }
      />
    </ListGroup>
  );
}
