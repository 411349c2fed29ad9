import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { palettes } from '@/constants/colors';

const COLORS = [palettes.dark.accent, palettes.dark.brand, palettes.dark.white];

// Multiples of irrational numbers scatter evenly, and the same way at every render.
const PIECES = Array.from({ length: 36 }, (_, index) => ({
  place: {
    left: `${((index * 0.7548) % 1) * 98}%`,
    top: ((index * 0.5698) % 1) * 170,
    backgroundColor: COLORS[index % COLORS.length],
    transform: [{ translateY: 0 }, { rotate: `${index * 47}deg` }],
  } as const,
  fall: {
    animationName: { from: { opacity: 0, transform: [{ translateY: -220 }, { rotate: '0deg' }] } },
    animationDuration: 900 + ((index * 131) % 900),
    animationTimingFunction: 'ease-out' as const,
  },
}));

export function Confetti() {
  const isStill = useReducedMotion();
  return (
    <View aria-hidden style={styles.sky}>
      {PIECES.map(({ place, fall }, index) => (
        <Animated.View key={index} style={[styles.piece, place, !isStill && fall]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
