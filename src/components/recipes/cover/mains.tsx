import { Rect } from 'react-native-svg';
import { food } from '@/constants/food';
import { Chunk, Drumstick, Herbs, Lime, Onions, Pool, Rice, RoastSlice, Shrimp } from './pieces';
import { At, Bits, Heap, Stroke } from './strewn';
import { Board, Cazuela, Plate } from './tableware';

const sideOfRice = (
  <At x={-30} y={-24}>
    <Rice radius={34} />
  </At>
);

export const shreddedBeef = (
  <Plate>
    {sideOfRice}
    <At x={16} y={15}>
      <Pool color={food.tomato} radius={47} />
      <Bits color={food.beef} size={[24, 4, 4]} count={60} radius={37} />
      <Bits color={food.crust} size={[22, 2, -3]} count={26} radius={33} turn={2} />
      <Bits color={food.pepper} size={[18, 4, 8]} count={5} radius={32} turn={1} />
      <Bits color={food.herb} size={[16, 4, 8]} count={4} radius={32} turn={3.6} />
    </At>
  </Plate>
);

export const groundBeef = (
  <Plate>
    {sideOfRice}
    <At x={16} y={15}>
      <Pool color={food.clay} radius={46} />
      <Bits color={food.beef} size={[2, 5.5]} count={130} radius={42} />
      <Bits color={food.corn} size={[2, 7]} count={9} radius={37} turn={2} />
      <Bits color={food.olive} size={[3, 7]} count={6} radius={35} turn={5} />
      <Bits color={food.coffee} size={[2, 4]} count={8} radius={36} turn={3.4} />
    </At>
  </Plate>
);

export const crispyBeef = (
  <Plate>
    <Pool color={food.beefDark} radius={47} />
    <Bits color={food.beef} size={[26, 4, 5]} count={56} radius={47} />
    <Bits color={food.crust} size={[18, 2, -5]} count={30} radius={44} turn={2} />
    <Onions radius={36} />
    <Lime x={48} y={40} />
  </Plate>
);

export const roastPork = (
  <Board>
    <Rect x={-86} y={-44} width={104} height={84} rx={38} fill={food.beefDark} />
    <Rect x={-83} y={-43} width={98} height={76} rx={36} fill={food.crust} />
    <Stroke
      d="M-72-18L-36 24M-54-34L-10 18M-28-36L-4-8M-72 10L-36-34M-54 24L-10-30"
      color={food.caramel}
      width={3}
    />
    {[4, 26, 48].map((x) => (
      <At key={x} x={x} y={x / 12 - 2} turn={x / 3}>
        <RoastSlice />
      </At>
    ))}
    <Lime x={76} y={44} />
    <Herbs radius={58} />
  </Board>
);

export const porkChunks = (
  <Plate>
    <At scale={1.3}>
      <Heap count={10} radius={36}>
        <Chunk color={food.caramel} top={food.crust} />
      </Heap>
    </At>
    <Onions radius={40} />
    <Lime x={-50} y={40} />
  </Plate>
);

export const chickenStew = (
  <Cazuela broth={food.tomato}>
    <Heap count={7} radius={54} turn={2}>
      <Chunk color={food.custard} top={food.onion} />
    </Heap>
    <Heap count={3} radius={38} turn={0.4}>
      <Drumstick />
    </Heap>
    <Bits color={food.olive} size={[3, 7]} count={7} radius={60} turn={5} />
    <Herbs />
  </Cazuela>
);

export const shrimpCreole = (
  <Plate>
    <Pool color={food.tomato} radius={63} />
    <Bits color={food.herb} size={[12, 3.5, 5]} count={9} radius={54} turn={2} />
    <Heap count={8} radius={46}>
      <Shrimp />
    </Heap>
    <Herbs />
  </Plate>
);
