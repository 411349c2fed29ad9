import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MEMORY_NOTES, MEMORY_SOURCES } from '@content/memoryLaw/law';
import { MEMORY_QUESTIONS } from '@content/memoryLaw/questions';
import {
  memoryResult,
  remainingQuestions,
  type MemoryAnswers,
  type MemoryChoice,
} from '@domain/migration/memoryLaw';
import { MemoryOutcome } from '@/components/migration/MemoryOutcome';
import { OfficialSource } from '@/components/migration/OfficialSource';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Choices } from '@/components/ui/Choices';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useStepBack } from '@/hooks/useStepBack';
import { useMemoryAnswers } from '@/state/memoryLaw';

export function MemoryLawScreen() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const given = useMemoryAnswers((stored) => stored.given);
  const [picked, setPicked] = useState<MemoryChoice>();
  const answers: MemoryAnswers = Object.fromEntries(given);
  const remaining = remainingQuestions(answers);
  const [question] = remaining;

  function goBackTo(position: number) {
    setPicked(given[position]?.[1]);
    useMemoryAnswers.setState({ given: given.slice(0, position) });
  }

  useStepBack(given.length > 0, () => goBackTo(given.length - 1));

  function goOn() {
    if (question && picked) useMemoryAnswers.setState({ given: [...given, [question, picked]] });
    setPicked(undefined);
  }

  const frame = { title: t('migration.memory.title'), leading: 'close', banner: false } as const;
  const previous = given.length > 0 && (
    <Button
      grow
      variant="outline"
      label={t('migration.memory.previous')}
      onPress={() => goBackTo(given.length - 1)}
    />
  );

  if (!question) {
    return (
      <Screen
        {...frame}
        footer={
          <Row align="stretch">
            {previous}
            <Button
              grow
              label={t('migration.memory.restart')}
              onPress={() => useMemoryAnswers.setState({ given: [] })}
            />
          </Row>
        }
      >
        <MemoryOutcome result={memoryResult(answers)} />
      </Screen>
    );
  }

  const { title, help, choices } = MEMORY_QUESTIONS[question];
  const options = Object.entries(choices).map(([value, label]) => ({
    value: value as MemoryChoice,
    label: label[language],
  }));
  return (
    <Screen
      {...frame}
      key={question}
      surface="card"
      footer={
        <Row align="stretch">
          {previous}
          <Button grow label={t('common.continue')} disabled={!picked} onPress={goOn} />
        </Row>
      }
    >
      {question === 'deadline' && (
        <Callout
          tone="accent"
          icon="calendar-remove-outline"
          title={t('migration.memory.closed')}
          message={MEMORY_NOTES.closed[language]}
        />
      )}
      <Stack gap={8}>
        <ProgressBar
          value={(given.length + 1) / (given.length + remaining.length + 1)}
          height={4}
        />
        <Text variant="caption" color="muted">
          {t('migration.memory.position', { position: given.length + 1 })}
        </Text>
      </Stack>
      <Text variant="heading" role="heading">
        {title[language]}
      </Text>
      <Text variant="small" color="muted">
        {help[language]}
      </Text>
      <Choices label={title[language]} options={options} value={picked} onChange={setPicked} />
      <OfficialSource name={t('migration.memory.law')} source={MEMORY_SOURCES.law} />
    </Screen>
  );
}
