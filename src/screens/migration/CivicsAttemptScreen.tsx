import { useTranslation } from 'react-i18next';
import { QuizResult } from '@/components/migration/QuizResult';
import { ReadView } from '@/components/ui/ReadView';
import { Screen } from '@/components/ui/Screen';
import { useQuizHistory } from '@/hooks/migration/useQuizHistory';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/route';

export function CivicsAttemptScreen({ route }: ScreenProps<'CivicsAttempt'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const history = useQuizHistory();
  const attempt = history.data?.find(({ id }) => id === route.params.attemptId);
  if (!attempt) {
    return (
      <Screen title={t('migration.history.title')} read={history}>
        <ReadView read={{ ...history, data: history.data && null }} />
      </Screen>
    );
  }
  return (
    <QuizResult
      title={t('migration.history.attempt', { day: format.day(attempt.takenAt) })}
      mode="test"
      outcome={attempt}
    />
  );
}
