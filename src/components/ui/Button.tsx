import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/context/theme';
import type { WriteState } from '@/hooks/useWrite';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'accent' | 'brand' | 'outline' | 'ghost' | 'danger' | 'glass';

const LOOKS: Record<Variant, { ink: ColorName; ground?: ColorName; edge?: ColorName }> = {
  accent: { ink: 'onAccent', ground: 'accent' },
  brand: { ink: 'onBrand', ground: 'brand' },
  outline: { ink: 'brand', ground: 'card', edge: 'border' },
  ghost: { ink: 'brand' },
  danger: { ink: 'danger', ground: 'card', edge: 'border' },
  glass: { ink: 'white', ground: 'glass' },
};

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: Variant;
  icon?: IconName;
  compact?: boolean;
  grow?: boolean;
  /** The write it starts. Offline, the button is dimmed and a tap says why. */
  write?: Partial<WriteState>;
}

export function Button({
  label,
  variant = 'brand',
  icon,
  compact,
  grow,
  write,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const isOff = disabled || write?.isOffline;
  const look = LOOKS[variant];
  const { ink, ground, edge }: typeof look = isOff
    ? { ink: 'muted', ground: look.ground && 'border' }
    : look;
  return (
    <Touchable
      {...props}
      disabled={disabled || write?.isBusy}
      aria-busy={write?.isBusy}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        ground && { backgroundColor: colors[ground] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        style,
      ]}
    >
      {write?.isBusy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH_TARGET },
  // As wide as its label at least, so that a row that wraps stacks a pair that does not fit.
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '40%', paddingHorizontal: 12 },
});
