import { Disc } from '@/components/ui/IconDisc';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function NumberedSteps({ steps }: { steps: string[] }) {
  return (
    <Stack role="list">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap={12} align="flex-start">
          <Disc tone="brand" size={24}>
            <Text variant="tag" color="brand" allowFontScaling={false}>
              {index + 1}
            </Text>
          </Disc>
          <Text variant="small" grow>
            {step}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
