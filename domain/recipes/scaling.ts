import type { Ingredient, Unit } from './recipe';

export const SERVINGS = { min: 1, max: 24 } as const;

export interface Amount {
  quantity: number;
  unit: Unit;
}

const TEASPOONS_IN = { cup: 48, tbsp: 3, tsp: 1 } as const;
const GRAMS_A_POUND = 454;
const FRACTIONS: [number, string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
];

/** The amount for `factor` times the servings, as a cook can measure it. Null is "to taste". */
export function scaledAmount(
  { quantity, unit }: Pick<Ingredient, 'quantity' | 'unit'>,
  factor: number,
): Amount | null {
  if (quantity === null || unit === null) return null;
  if (factor === 1) return { quantity, unit };
  const exact = quantity * factor;
  switch (unit) {
    case 'g':
    case 'ml':
      return { unit, quantity: nearest(exact, exact < 250 ? 5 : 25) };
    case 'piece':
      return { unit, quantity: nearest(exact, pieceStep(exact)) };
    default:
      return inSpoonsOrCups(exact * TEASPOONS_IN[unit]);
  }
}

/** Cuban markets sell by the pound. Null where that would be too rough a measure. */
export function inPounds({ quantity, unit }: Amount): number | null {
  return unit === 'g' && quantity >= 400 ? nearest(quantity / GRAMS_A_POUND, 1 / 4) : null;
}

/** 1.5 as "1½". */
export function asFraction(quantity: number): string {
  const whole = Math.floor(quantity);
  const fraction = FRACTIONS.find(([value]) => Math.abs(quantity - whole - value) < 0.01);
  return fraction ? `${whole || ''}${fraction[1]}` : String(quantity);
}

function pieceStep(pieces: number): number {
  if (pieces < 1) return 1 / 4;
  return pieces < 3 ? 1 / 2 : 1;
}

function inSpoonsOrCups(teaspoons: number): Amount {
  const cups = teaspoons / TEASPOONS_IN.cup;
  const measuredCups = nearest(cups, 1 / 4, 1 / 3);
  // Between the marks of a measuring cup, small amounts are truer in spoons.
  if (cups >= 1 || Math.abs(measuredCups - cups) <= cups / 10)
    return { unit: 'cup', quantity: measuredCups };
  const tablespoons = teaspoons / TEASPOONS_IN.tbsp;
  const measuredSpoons = Math.max(1, nearest(tablespoons, 1 / 2));
  if (Math.abs(measuredSpoons - tablespoons) <= tablespoons / 10)
    return { unit: 'tbsp', quantity: measuredSpoons };
  return { unit: 'tsp', quantity: nearest(teaspoons, teaspoons < 1 / 4 ? 1 / 8 : 1 / 4) };
}

/** The closest multiple of any of the steps, and never zero. */
function nearest(value: number, ...steps: number[]): number {
  return steps
    .map((step) => Math.max(1, Math.round(value / step)) * step)
    .reduce((best, next) => (Math.abs(next - value) < Math.abs(best - value) ? next : best));
}
