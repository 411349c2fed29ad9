import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '@/context/theme';
import { Card } from './Card';
import { Stack } from './Layout';

const PULSE = {
  animationName: { from: { opacity: 0.55 }, to: { opacity: 0.9 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Bone({ height, width = '100%' }: { height: number; width?: DimensionValue }) {
  const shape = { height, width, borderRadius: 8, backgroundColor: useColors().border };
  return <Animated.View style={[shape, !useReducedMotion() && PULSE]} />;
}

export function SkeletonCards({ count = 3, withCover }: { count?: number; withCover?: boolean }) {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} testID="skeleton">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          {withCover && <Bone height={110} />}
          <Bone height={12} width="35%" />
          <Bone height={18} />
          <Bone height={18} width="70%" />
        </Card>
      ))}
    </Stack>
  );
}
