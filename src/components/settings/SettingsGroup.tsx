import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack gap={8}>
      <Text variant="label" color="muted" role="heading" style={styles.title}>
        {title}
      </Text>
      <ListGroup>{children}</ListGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: 8, paddingHorizontal: 4 } });
