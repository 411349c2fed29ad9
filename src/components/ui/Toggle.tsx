import { View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Switching {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** A list row that is one switch from edge to edge. */
export function ToggleRow({ value, onChange, ...row }: Switching & ListRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

export function Checkbox({ label, value, onChange }: Switching & { label: string }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={value ? 'brand' : 'fieldBorder'}
      />
      <Text variant="small" grow>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.success },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.white },
  checkbox: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
}));
