import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CIVICS_BANKS } from '@content/civics';
import { hasPassed, type QuizAttempt } from '@domain/migration/attempts';
import { rulesOf, type Quiz } from '@domain/migration/quiz';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useQuizStart } from '@/hooks/migration/useQuizStart';
import { CivicsCard } from './CivicsCard';
import { CivicsSource } from './CivicsSource';
import { ScoreRing } from './ScoreRing';

interface Props {
  title: string;
  mode: Quiz['mode'];
  outcome: Omit<QuizAttempt, 'takenAt'>;
  /** The option chosen for a question, where that is still known. */
  chosenFor?(number: number): number | undefined;
}

/** The score of a finished quiz, then its mistakes to go over and practise. */
export function QuizResult({
  title,
  mode,
  outcome,
  chosenFor,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const start = useQuizStart(outcome);
  const { version, score, total, missed } = outcome;
  const grade = hasPassed(outcome) ? 'passed' : 'failed';
  const verdict = mode === 'test' ? grade : 'practised';
  const hasMistakes = missed.length > 0;
  return (
    <Screen
      title={title}
      leading="close"
      banner={false}
      footer={
        <>
          {hasMistakes && (
            <Button
              variant="accent"
              label={t('migration.result.practise', { count: missed.length })}
              onPress={() => start.practice(missed)}
            />
          )}
          <Button
            variant={hasMistakes ? 'ghost' : 'accent'}
            compact={hasMistakes}
            label={t('migration.result.again')}
            onPress={start.test}
          />
        </>
      }
    >
      <Card style={styles.score}>
        <ScoreRing
          score={score}
          total={total}
          color={verdict === 'passed' || !hasMistakes ? 'success' : 'accent'}
        />
        <Stack gap={4}>
          <Text variant="title" role="heading" center>
            {t(`migration.result.verdicts.${verdict}`)}
          </Text>
          <Text color="muted" center>
            {t(`migration.result.summaries.${mode}`, {
              score,
              total,
              toPass: rulesOf(outcome).toPass,
            })}
          </Text>
        </Stack>
      </Card>
      {children}
      {hasMistakes && <SectionHeading>{t('migration.result.review')}</SectionHeading>}
      {CIVICS_BANKS[version]
        .filter(({ number }) => missed.includes(number))
        .map((item) => (
          <CivicsCard key={item.id} item={item} chosen={chosenFor?.(item.number)} />
        ))}
      <CivicsSource version={version} />
    </Screen>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'center', paddingVertical: 24 } });
