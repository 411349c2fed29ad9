import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { useRoom } from '@/hooks/useRoom';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  badge?: ReactNode;
  onPress(): unknown;
}

export function Tile({ icon, tone, title, detail, badge, onPress }: Props) {
  const { isNarrow } = useRoom();
  return (
    <Card onPress={onPress} style={[styles.tile, isNarrow && styles.alone]}>
      <Row align="flex-start" justify="space-between">
        <IconDisc icon={icon} tone={tone} />
        {badge}
      </Row>
      <Stack gap={4}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Stack>
    </Card>
  );
}

export function TileGrid({ children }: PropsWithChildren) {
  return (
    <Row wrap gap={12} align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  alone: { flexBasis: '100%' },
});
