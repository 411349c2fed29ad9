import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  /** From 0 to 1. Say the same in words beside it: screen readers skip the bar. */
  value: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ value, color = 'accent', height = 8 }: Props) {
  const colors = useColors();
  const shape = { height, borderRadius: RADIUS.pill };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colors.border, overflow: 'hidden' }]}>
      <Animated.View
        style={{
          ...shape,
          width: `${Math.min(1, value) * 100}%`,
          minWidth: value > 0 ? height : 0,
          backgroundColor: colors[color],
          transitionProperty: 'width',
          transitionDuration: useReducedMotion() ? 0 : 400,
        }}
      />
    </View>
  );
}

/** Where a flow stands. `step` counts from 1. */
export function Steps({ step, total, name }: { step: number; total: number; name?: string }) {
  const { t } = useTranslation();
  return (
    <Stack gap={8}>
      <Row gap={6}>
        {Array.from({ length: total }, (_, index) => (
          <Stack key={index} grow>
            <ProgressBar value={index < step ? 1 : 0} height={4} />
          </Stack>
        ))}
      </Row>
      <Text variant="caption" color="muted">
        {[t('common.step', { step, total }), name].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}
