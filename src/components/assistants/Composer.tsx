import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { check } from '@domain/api/problem';
import type { Assistant } from '@domain/assistants/guide';
import { questionText } from '@domain/assistants/thread';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Input } from '@/components/ui/TextBox';
import type { Chat } from '@/hooks/assistants/useChat';
import { explain } from '@/locales';
import { draftFor, keepDraft } from '@/state/assistants';

const ONE_LINE = 24;

export function Composer({ assistant, chat }: { assistant: Assistant; chat: Chat }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(() => draftFor(assistant));
  const { value: question, problems } = check(questionText, typed);
  const error = problems?.[0].reason === 'tooLong' ? explain(problems[0]) : undefined;

  async function send() {
    if (chat.isAnswering || !(await chat.allow()) || !question) return;
    // The box empties now, but the draft stays until the answer has come.
    keepDraft(assistant, question);
    setTyped('');
    Keyboard.dismiss();
    await chat.ask(question);
  }

  return (
    <Field label="" error={error}>
      <Row align="flex-end">
        <Input
          label={t('assistants.chat.question')}
          placeholder={t('assistants.chat.placeholder')}
          multiline
          // A phone's box grows with its text; a browser's has to be told.
          numberOfLines={Platform.select({ web: typed.length > ONE_LINE ? 3 : 1 })}
          enterKeyHint="send"
          blurOnSubmit
          onSubmitEditing={send}
          isWrong={!!error}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            keepDraft(assistant, text);
          }}
          boxStyle={styles.box}
          style={styles.text}
        />
        <IconButton
          variant="filled"
          icon={chat.isAnswering ? 'stop' : 'send'}
          label={t(chat.isAnswering ? 'assistants.chat.stop' : 'assistants.chat.send')}
          onPress={chat.isAnswering ? chat.stop : send}
          style={[styles.send, chat.isOffline && styles.offline]}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, borderRadius: 24 },
  text: { maxHeight: 140 },
  send: { width: 48, height: 48 },
  offline: { opacity: 0.5 },
});
