import { Icon, type IconName } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';

interface Props {
  title: string;
  color: ColorName;
  points: [icon: IconName, text: string][];
}

export function Points({ title, color, points }: Props) {
  return (
    <Stack>
      <SectionHeading>{title}</SectionHeading>
      {points.map(([icon, text]) => (
        <Row key={icon} gap={12} align="flex-start">
          <Icon name={icon} size={20} color={color} />
          <Text variant="small" grow>
            {text}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
