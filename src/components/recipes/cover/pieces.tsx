import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { food } from '@/constants/food';
import { At, Bits, Stroke } from './strewn';

const edge = { stroke: food.shadow, strokeOpacity: 0.22, strokeWidth: 1.2 };

/** An uneven round of sauce, or the body of a mound. */
export function Pool({ color, radius }: { color: string; radius: number }) {
  return (
    <At scale={radius / 50}>
      <Path
        d="M0-50C16-54 26-42 37-35S52-14 50 2 46 28 34 37 14 52-2 50-26 46-36 35-53 14-50-2-45-27-35-36-14-47 0-50Z"
        fill={color}
      />
    </At>
  );
}

export function Rice({ radius }: { radius: number }) {
  return (
    <>
      <Pool color={food.cream} radius={radius} />
      <Bits
        color={food.rice}
        size={[5, 3]}
        count={Math.round(radius ** 2 / 11)}
        radius={radius - 2}
      />
    </>
  );
}

export function Herbs({ radius = 46 }: { radius?: number }) {
  return (
    <Bits
      color={food.herb}
      size={[2.5, 2.4]}
      count={Math.round(radius / 3)}
      radius={radius}
      turn={4}
    />
  );
}

export function Onions({ radius }: { radius: number }) {
  return <Bits color={food.onion} size={[22, 3, 16]} count={7} radius={radius} turn={1} />;
}

export function Lime({ x, y }: { x: number; y: number }) {
  return (
    <At x={x} y={y}>
      <Circle r={13} fill={food.lime} stroke={food.herb} strokeWidth={3} />
      <Stroke d="M-10 0H10M-5-9L5 9M5-9L-5 9" color={food.rice} width={1.2} />
    </At>
  );
}

export function Chunk({ color, top }: { color: string; top: string }) {
  return (
    <>
      <Path d="M-12-8Q-2-14 10-11Q15-2 12 9Q0 14-10 11Q-15 2-12-8Z" fill={color} {...edge} />
      <Stroke d="M-6-4L6-6M-5 2L3 1" color={top} width={3} />
    </>
  );
}

export function CornWheel() {
  return (
    <>
      <Circle r={15} fill={food.golden} {...edge} />
      <Circle
        r={10.5}
        fill={food.cream}
        stroke={food.corn}
        strokeWidth={8}
        strokeDasharray="4.5 1"
      />
    </>
  );
}

export function Drumstick() {
  return (
    <>
      <Stroke d="M12 0H30M32-3v6" color={food.onion} width={7} />
      <Path d="M18-5C6-8 0-17-13-16S-30-8-30 0-26 15-13 16 6 8 18 5Z" fill={food.crust} {...edge} />
      <Stroke d="M-22-4Q-16-11-5-8" color={food.golden} width={4} />
      <Stroke d="M-16 3l4 6M-7 1l4 6" color={food.caramel} width={2} />
    </>
  );
}

export function Shrimp() {
  return (
    <>
      <Path d="M6 10L18 4 15 11 19 17Z" fill={food.carrot} {...edge} />
      <Path
        d="M11-15C-8-22-21-8-17 4S0 17 9 12C0 10-6 6-5 0S4-4 10-3Q16-8 11-15Z"
        fill={food.shrimp}
        {...edge}
      />
      <Stroke d="M1-15V-6M-11-10L-5-4M-15 2L-7 1M-8 11L-3 7" color={food.onion} width={1.6} />
    </>
  );
}

export function Toston() {
  return (
    <>
      <Pool color={food.crust} radius={25} />
      <Pool color={food.corn} radius={22} />
      <Stroke d="M12-3l8-2M-12 5l-7 3M3 12l1 8M-6-11l-4-7" color={food.golden} width={2} />
      <Bits color={food.caramel} size={[1, 1.2]} count={6} radius={6} />
    </>
  );
}

export function Fritter({ length }: { length: number }) {
  return (
    <>
      <Rect
        x={-length / 2}
        y={-13}
        width={length}
        height={26}
        rx={13}
        fill={food.crust}
        {...edge}
      />
      <Stroke d={`M${11 - length / 2}-3H${length / 2 - 12}`} color={food.golden} width={14} />
      <Bits color={food.custard} size={[0.5, 1.4]} count={9} radius={11} />
    </>
  );
}

export function Yuca() {
  return (
    <>
      <Rect x={-26} y={-11} width={52} height={22} rx={7} fill={food.rice} {...edge} />
      <Stroke d="M-20-3H14M-10 4H20" color={food.cream} width={2.5} />
    </>
  );
}

export function RoastSlice() {
  return (
    <>
      <Ellipse rx={19} ry={38} fill={food.caramel} {...edge} />
      <Ellipse cx={3} rx={15} ry={33} fill={food.pork} />
      <Stroke d="M6-20Q12 0 6 20M0-10Q3 0 0 12" color={food.cream} width={1.6} />
    </>
  );
}

export function GuavaShell() {
  return (
    <>
      <Ellipse rx={21} ry={17} fill={food.guava} {...edge} />
      <Ellipse rx={13} ry={9} fill={food.shadow} opacity={0.25} />
      <Stroke d="M-14-8Q-8-14 2-13" color={food.ham} width={2} />
    </>
  );
}

export function Cinnamon() {
  return (
    <>
      <Bits color={food.crust} size={[0.3, 1.2]} count={70} radius={30} />
      <Stroke d="M8-4L52-38" color={food.caramel} width={9} />
      <Stroke d="M9-5L51-37" color={food.beefDark} width={1.5} />
    </>
  );
}
