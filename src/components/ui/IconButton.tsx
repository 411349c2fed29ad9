import { createContext, use } from 'react';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import type { ColorName } from '@/constants/colors';
import { makeStyles } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** What lies behind a control. A header sets it, so its buttons and chips dress themselves. */
export const Ground = createContext<'plain' | 'gradient' | 'picture'>('plain');

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  variant?: 'outline' | 'filled' | 'glass';
}

export function IconButton({ icon, label, color, variant, style, ...props }: Props) {
  const styles = useStyles();
  const ground = use(Ground);
  const ink = ground === 'gradient' || variant === 'glass' ? 'white' : 'text';
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        ground === 'picture' && styles.onPicture,
        variant && styles[variant],
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color ?? (variant === 'filled' ? 'onBrand' : ink)} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  onPicture: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  outline: {
    width: 50,
    height: 50,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: { backgroundColor: colors.brand },
  glass: { backgroundColor: colors.glass },
  disabled: { opacity: 0.4 },
}));
