import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/context/theme';

interface Props {
  questions: string[];
  onAsk(question: string): unknown;
}

export function Suggestions({ questions, onAsk }: Props) {
  const styles = useStyles();
  return (
    <Stack gap={8} align="flex-start">
      {questions.map((question) => (
        <Touchable key={question} style={styles.question} onPress={() => onAsk(question)}>
          <Text variant="label">{question}</Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  question: {
    minHeight: TOUCH_TARGET,
    maxWidth: '92%',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
