import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Pill({
  label,
  tone = 'brand',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { ink, ground } = TONES[tone];
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="tag" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.pill },
});
