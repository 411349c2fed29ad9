import { use, useRef, type PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { COLUMN_WIDTH, GUTTER, RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles, useColors } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Ground } from './IconButton';
import { Row } from './Layout';
import type { Picking } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Look = [ink: ColorName, ground: ColorName];
const ON_CARD: [Look, Look] = [
  ['text', 'card'],
  ['onBrand', 'brand'],
];
const ON_GRADIENT: [Look, Look] = [
  ['white', 'glass'],
  ['navy', 'white'],
];

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress(): unknown;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  const colors = useColors();
  const [ink, ground] = (use(Ground) === 'gradient' ? ON_GRADIENT : ON_CARD)[isSelected ? 1 : 0];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap={6}
        style={[
          styles.chip,
          { backgroundColor: colors[ground] },
          ground === 'card' && styles.edged,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A row of filters that scrolls sideways, through the gutter to the screen's edges. */
export function Chips<Value>({
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<Picking<Value>>) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  // A link can choose a chip that lies past the edge.
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hidden = layout.x + layout.width + 3 * GUTTER - Math.min(width, COLUMN_WIDTH);
    if (hidden > 0) strip.current?.scrollTo({ x: hidden, animated: false });
  }
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row role="radiogroup">
        {options.map((option) => (
          <View
            key={String(option.value)}
            onLayout={(event) => option.value === value && reveal(event)}
          >
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </Row>
      {children}
    </ScrollView>
  );
}

/** Continues the header's ground, for filters that belong to the content under it. */
export function FilterBar({ children }: PropsWithChildren) {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  edged: { borderColor: colors.border },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER, alignItems: 'center' },
  bar: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
