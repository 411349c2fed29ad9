import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

/** Two or three headline figures side by side. */
export function Stats({ figures }: { figures: { label: string; value: string }[] }) {
  return (
    <Row wrap align="stretch">
      {figures.map(({ label, value }) => (
        <Card key={label} gap={2} style={styles.figure} testID={`stat ${label}`}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '30%', padding: 12 } });
