import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/theme';

const SIZE = 136;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 61, strokeWidth: 12, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

export function ScoreRing({
  score,
  total,
  color,
}: {
  score: number;
  total: number;
  color: ColorName;
}) {
  const colors = useColors();
  return (
    <Stack align="center" justify="center" aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[(AROUND * score) / total, AROUND]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Text variant="display" allowFontScaling={false}>
        {score}/{total}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ ring: { width: SIZE, height: SIZE } });
