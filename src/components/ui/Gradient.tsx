import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { GRADIENT } from '@/constants/colors';
import { Ground } from './IconButton';

/** The brand's navy ground. Text on it is `white` or `onGradientMuted`. */
export function Gradient({ children, ...props }: ViewProps) {
  return (
    <LinearGradient colors={GRADIENT} start={{ x: 0.2, y: 0 }} end={{ x: 0.8, y: 1 }} {...props}>
      <Ground value="gradient">{children}</Ground>
    </LinearGradient>
  );
}
