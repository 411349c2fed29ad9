import type { PropsWithChildren } from 'react';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';

export function Disc({ tone, size, children }: PropsWithChildren<{ tone: Tone; size: number }>) {
  const backgroundColor = useColors()[TONES[tone].ground];
  return (
    <Stack
      align="center"
      justify="center"
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        overflow: 'hidden',
        backgroundColor,
      }}
    >
      {children}
    </Stack>
  );
}

export function IconDisc({
  icon,
  tone = 'brand',
  size = 48,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <Disc tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={TONES[tone].ink} />
    </Disc>
  );
}
