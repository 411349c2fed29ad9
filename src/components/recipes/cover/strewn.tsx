import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { food } from '@/constants/food';

interface Spread {
  count: number;
  radius: number;
  /** Turns the whole pattern, so that layers of one dish do not line up. */
  turn?: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Places that cover a disc evenly and in no visible order, like a sunflower's seeds. */
function places({ count, radius, turn = 0 }: Spread) {
  return Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const bearing = index * GOLDEN_ANGLE + turn;
    return {
      x: distance * Math.cos(bearing),
      y: distance * Math.sin(bearing),
      angle: index * index * 0.7 + index + turn,
    };
  });
}

interface BitsProps extends Spread {
  color: string;
  /** Length and width of each bit, and how much it curls. */
  size: readonly [number, number, number?];
}

/** Grains, beans, shreds or herbs: any number of them as one path, which keeps lists smooth. */
export function Bits({ color, size: [length, width, curl = 0], ...spread }: BitsProps) {
  const d = places(spread)
    .map(({ x, y, angle }) => {
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const point = (along: number, across: number) =>
        `${(x + along * cos - across * sin).toFixed(1)} ${(y + along * sin + across * cos).toFixed(1)}`;
      return `M${point(-length / 2, 0)}Q${point(0, curl)} ${point(length / 2, 0)}`;
    })
    .join('');
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={d} stroke={food.shadow} strokeOpacity={0.16} strokeWidth={width + 1.5} />
      <Path d={d} stroke={color} strokeWidth={width} />
    </G>
  );
}

/** Copies of one drawn piece. */
export function Heap({ children, ...spread }: Spread & { children: ReactNode }) {
  return places(spread)
    .reverse()
    .map(({ x, y, angle }) => (
      <At key={angle} x={x} y={y} turn={(angle * 180) / Math.PI}>
        {children}
      </At>
    ));
}

interface AtProps {
  x?: number;
  y?: number;
  turn?: number;
  scale?: number;
  children: ReactNode;
}

export function At({ x = 0, y = 0, turn = 0, scale = 1, children }: AtProps) {
  return <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${scale})`}>{children}</G>;
}

export function Stroke({ d, color, width }: { d: string; color: string; width: number }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
