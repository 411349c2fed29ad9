import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/theme';

export type IconName = keyof typeof Icons.glyphMap;

export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Icons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
