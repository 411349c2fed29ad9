import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { byTopic, searchGuides } from '@domain/assistants/browsing';
import { ASSISTANTS } from '@domain/assistants/guide';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SearchBox } from '@/components/ui/TextBox';
import { useGuides } from '@/hooks/assistants/useGuides';
import { useWording } from '@/hooks/assistants/useWording';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/route';

export function GuidesScreen({ navigation, route }: ScreenProps<'Guides'>) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { names } = useWording();
  const { read, written } = useGuides();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const assistant = ASSISTANTS.find((known) => known === route.params?.assistant) ?? 'migration';
  const topics = useMemo(
    () =>
      byTopic(
        search
          ? searchGuides(written, search, language)
          : written.filter(({ assistants }) => assistants.includes(assistant)),
      ),
    [written, search, language, assistant],
  );
  return (
    <Screen
      title={t('assistants.guides.title')}
      read={read}
      below={
        <>
          <SearchBox label={t('assistants.guides.search')} value={typed} onChangeText={setTyped} />
          {!search && (
            <Chips
              options={ASSISTANTS.map((value) => ({ value, label: names[value] }))}
              value={assistant}
              onChange={(chosen) => navigation.setParams({ assistant: chosen })}
            />
          )}
        </>
      }
    >
      {topics.map(([topic, guides]) => (
        <Stack key={topic.es} gap={8}>
          <Text variant="label" color="muted" role="heading">
            {topic[language]}
          </Text>
          <ListGroup>
            {guides.map((guide) => (
              <ListRow
                key={guide.id}
                title={guide[language].question}
                onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
              />
            ))}
          </ListGroup>
        </Stack>
      ))}
      {topics.length === 0 && (
        <EmptyState
          icon="text-box-search-outline"
          title={t('assistants.guides.noneTitle')}
          message={t('assistants.guides.noneMessage')}
          action={{ label: t('common.seeAll'), onPress: () => setTyped('') }}
        />
      )}
    </Screen>
  );
}
