import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Stack } from './Layout';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the button that says no, where "Cancel" could be read as yes. */
  dismiss?: string;
  isDestructive?: boolean;
}

const useQuestion = create<(Question & { answer(isYes: boolean): void }) | null>(() => null);

/** Asks before something that cannot be taken back. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (isYes: boolean) => {
      useQuestion.setState(null, true);
      resolve(isYes);
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useQuestion();
  if (!question) return null;
  const {
    title,
    message,
    action,
    dismiss = t('common.cancel'),
    isDestructive = true,
    answer,
  } = question;
  return (
    <Sheet title={title} subtitle={message} onClose={() => answer(false)}>
      <Stack gap={8}>
        <Button
          variant={isDestructive ? 'danger' : 'brand'}
          label={action}
          onPress={() => answer(true)}
        />
        <Button variant="ghost" label={dismiss} onPress={() => answer(false)} />
      </Stack>
    </Sheet>
  );
}
