import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SHADOW } from '@/constants/layout';
import { makeStyles } from '@/context/theme';

export function QuestionBubble({ text, onLayout }: { text: string } & Pick<ViewProps, 'onLayout'>) {
  return (
    <View style={useStyles().question} onLayout={onLayout}>
      <Text color="onBrand" selectable>
        {text}
      </Text>
    </View>
  );
}

export function AssistantBubble({ children }: PropsWithChildren) {
  return <View style={useStyles().assistant}>{children}</View>;
}

const TAIL = 4;

const useStyles = makeStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: TAIL,
    backgroundColor: colors.brand,
  },
  assistant: {
    width: '92%',
    gap: 8,
    padding: 14,
    borderRadius: RADIUS.card,
    borderBottomLeftRadius: TAIL,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
}));
