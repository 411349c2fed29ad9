import { View } from 'react-native';
import type { CalendarButtonProps } from './CalendarButton';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
} as const;

export function CalendarButton({ label, onChange, children, ...days }: CalendarButtonProps) {
  return (
    <View>
      {children}
      <input
        {...days}
        type="date"
        aria-label={label}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        // A browser lets a typed date pass its limits.
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        style={COVER}
      />
    </View>
  );
}
