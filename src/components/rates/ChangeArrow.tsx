import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/colors';

/** Neither green nor red: a rise helps whoever sells and hurts whoever buys. */
export function ChangeArrow({
  change,
  color = 'brand',
}: {
  change: number | null;
  color?: ColorName;
}) {
  return change ? (
    <Icon name={change > 0 ? 'triangle' : 'triangle-down'} size={9} color={color} />
  ) : null;
}
