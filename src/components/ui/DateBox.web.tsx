import { View } from 'react-native';
import { FONT } from '@/constants/typography';
import { useColors, useScheme } from '@/context/theme';
import type { DateBoxProps } from './DateBox';
import { Field, useInputStyles } from './Field';

export function DateBox({ value, onChange, min, max, ...field }: DateBoxProps) {
  const styles = useInputStyles();
  const look = {
    flex: 1,
    minWidth: 0,
    height: 46,
    border: 0,
    outline: 0,
    background: 'none',
    font: `16px ${FONT.regular}`,
    color: useColors().text,
    colorScheme: useScheme(),
  };
  return (
    <Field {...field}>
      <View style={[styles.box, !!field.error && styles.wrong]}>
        <input
          type="date"
          aria-label={field.label}
          value={value ?? ''}
          min={min}
          max={max}
          onChange={({ target }) => target.value && onChange(target.value)}
          style={look}
        />
      </View>
    </Field>
  );
}
