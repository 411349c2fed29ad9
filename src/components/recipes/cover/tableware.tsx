import type { PropsWithChildren } from 'react';
import { Circle, Ellipse, Rect } from 'react-native-svg';
import { food } from '@/constants/food';
import { Stroke } from './strewn';

const shadow = { fill: food.shadow, opacity: 0.2 };

export function Plate({ children }: PropsWithChildren) {
  return (
    <>
      <Circle cx={4} cy={6} r={84} {...shadow} />
      <Circle r={84} fill={food.china} />
      <Circle r={78} fill="none" stroke={food.chinaRim} strokeWidth={2} />
      <Circle r={66} fill={food.chinaWell} />
      {children}
    </>
  );
}

export function Cazuela({ broth, children }: PropsWithChildren<{ broth: string }>) {
  return (
    <>
      <Circle cx={4} cy={7} r={82} {...shadow} />
      <Rect x={-98} y={-17} width={196} height={34} rx={13} fill={food.clayDark} />
      <Circle r={82} fill={food.clay} />
      <Circle r={73} fill={food.clayDark} />
      <Circle r={68} fill={broth} />
      {children}
    </>
  );
}

export function Board({ children }: PropsWithChildren) {
  return (
    <>
      <Rect x={-96} y={-64} width={200} height={140} rx={18} {...shadow} />
      <Rect x={90} y={-15} width={46} height={30} rx={14} fill={food.wood} />
      <Rect x={-100} y={-70} width={200} height={140} rx={18} fill={food.wood} />
      <Stroke d="M-86-52H20M40-44H86M-80 54H-10M14 58H80M121 0h1" color={food.woodDark} width={3} />
      {children}
    </>
  );
}

/** A plate seen from the side, for what is known by its profile. */
export function Saucer({ children }: PropsWithChildren) {
  return (
    <>
      <Ellipse cx={4} cy={40} rx={94} ry={38} {...shadow} />
      <Ellipse cy={32} rx={94} ry={38} fill={food.china} />
      <Ellipse cy={32} rx={87} ry={33} fill="none" stroke={food.chinaRim} strokeWidth={2} />
      <Ellipse cy={33} rx={68} ry={24} fill={food.chinaWell} />
      {children}
    </>
  );
}

export function Spoon() {
  return (
    <>
      <Stroke d="M104-20V62" color={food.steel} width={7} />
      <Ellipse cx={104} cy={-38} rx={13} ry={20} fill={food.steel} />
      <Ellipse cx={103} cy={-39} rx={8} ry={14} fill={food.chinaWell} />
    </>
  );
}
