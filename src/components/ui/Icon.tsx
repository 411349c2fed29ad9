import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/theme';
import { Glyph } from '@/icons/Glyph';

export type IconName = keyof typeof Glyph.glyphMap;

export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Glyph name={name} size={size} color={useColors()[color]} aria-hidden />;
}
