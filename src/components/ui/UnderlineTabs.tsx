import { ScrollView } from 'react-native';
import { GUTTER, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import type { Picking } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** It runs through the screen's gutters, which four tabs need on a small phone. */
export function UnderlineTabs<Value>({ options, value, onChange }: Picking<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'brand' : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
