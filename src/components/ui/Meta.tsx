import type { ColorName } from '@/constants/colors';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A small fact with its icon, such as a date or a count. */
export function Meta({
  icon,
  label,
  color = 'muted',
}: {
  icon: IconName;
  label: string;
  color?: ColorName;
}) {
  return (
    <Row gap={4} style={{ flexShrink: 1 }}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}
