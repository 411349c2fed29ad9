import { useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  chosen?: string;
  placeholder: string;
  icon: IconName;
  onPress(): unknown;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, error, chosen, placeholder, icon, onPress }: Props) {
  const styles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${chosen ?? placeholder}`}
      onPress={onPress}
      style={[styles.box, !!error && styles.wrong]}
    >
      <Text color={chosen ? 'text' : 'muted'} numberOfLines={2} grow>
        {chosen ?? placeholder}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}
