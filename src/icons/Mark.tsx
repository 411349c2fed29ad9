import Svg, { G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/context/theme';

export function Mark({ size }: { size: number }) {
  const { navy, accent, white } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={11} fill={navy} />
      <Path d="M13 25a11 11 0 0 1 22 0z" fill={accent} />
      <G fill="none" stroke={white} strokeWidth={2.6} strokeLinecap="round">
        <Path d="M8 30.5q4-3 8 0t8 0t8 0t8 0" />
        <Path d="M16 37q4 3 8 0t8 0" opacity={0.7} />
      </G>
    </Svg>
  );
}
