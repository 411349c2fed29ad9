import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface Props {
  picture: ReactNode;
  name: string;
  detail: string;
  action?: ReactNode;
}

export function ProfileHeading({ picture, name, detail, action }: Props) {
  return (
    <Row gap={12} style={styles.heading}>
      {picture}
      <Stack gap={2} grow>
        <Text variant="heading" color="white" role="heading" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="small" color="onGradientMuted">
          {detail}
        </Text>
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 20, paddingRight: 10 } });
