import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LotteryDay, Region, Slot } from '@domain/lottery/draws';
import { drawStatus, drawTime } from '@domain/lottery/schedule';
import { Gradient } from '@/components/ui/Gradient';
import { IconDisc } from '@/components/ui/IconDisc';
import { Stack } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { GUTTER, RADIUS } from '@/constants/layout';
import { useFormat } from '@/hooks/useFormat';
import { DrawNumbers } from './DrawNumbers';

export const DRAW_CARD_HEIGHT = 330;

interface Props {
  results: LotteryDay;
  slot: Slot;
  region: Region;
  now: number;
}

export function DrawCard({ results, slot, region, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const draw = results[slot];
  const heldAt = drawTime(results.day, slot);
  const status = drawStatus(draw, heldAt, now);
  return (
    <Gradient style={styles.card}>
      <Meta
        icon={slot === 'midday' ? 'white-balance-sunny' : 'weather-night'}
        label={t(`lottery.heldAt.${slot}`)}
        color="onGradientMuted"
      />
      {draw ? (
        <DrawNumbers draw={draw} region={region} />
      ) : (
        <IconDisc icon="clock-outline" tone="solid" size={72} />
      )}
      {status !== 'complete' && (
        <Stack gap={4}>
          <Text variant="subheading" color="white" center>
            {t(`lottery.${status}.title`)}
          </Text>
          <Text variant="small" color="onGradientMuted" center>
            {t(`lottery.${status}.message`, { when: format.dayAndTime(heldAt) })}
          </Text>
        </Stack>
      )}
      {draw && results.isSample && (
        <Pill tone="accent" icon="flask-outline" label={t('lottery.sample')} />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: DRAW_CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 20,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.card,
  },
});
