import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** Paragraphs, with the numbered steps hanging from their numbers. */
export function AnswerText({ text }: { text: string }) {
  return (
    <Stack gap={8}>
      {text.split('\n').map((line, index) => {
        const [, number, step] = /^(\d+\.) (.*)/.exec(line) ?? [];
        return number ? (
          <Row key={index} gap={6} align="baseline">
            <Text variant="strong" color="brand">
              {number}
            </Text>
            <Text grow selectable>
              {step}
            </Text>
          </Row>
        ) : (
          <Text key={index} selectable>
            {line}
          </Text>
        );
      })}
    </Stack>
  );
}
