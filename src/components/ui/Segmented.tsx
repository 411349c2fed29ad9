import { View } from 'react-native';
import { RADIUS, SHADOW, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import type { Picking } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four views of one thing. It belongs on a card-coloured ground. */
export function Segmented<Value>({ options, value, onChange }: Picking<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'brand' : 'muted'} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // Segments are as wide as their words, so large text moves one down rather than splitting it.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 3,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
    borderColor: colors.border,
  },
}));
