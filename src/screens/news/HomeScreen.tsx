import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TOPICS, type Topic } from '@domain/news/story';
import { InboxBell } from '@/components/inbox/InboxBell';
import { Feed } from '@/components/news/Feed';
import { Chips, FilterBar } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { refreshOpenFeed } from '@/hooks/news/heldStories';
import { Mark } from '@/icons/Mark';
import type { TabParams } from '@/navigation/Tabs';

export function HomeScreen({ navigation }: BottomTabScreenProps<TabParams, 'Home'>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [topic, setTopic] = useState<Topic | null>(null);
  const [visit, setVisit] = useState(0);

  // Tapping the tab or the chip that is already chosen goes back to the top and refreshes.
  const startOver = useCallback(() => {
    setVisit((count) => count + 1);
    refreshOpenFeed();
  }, []);
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && startOver()),
    [navigation, startOver],
  );

  return (
    <Screen
      header="large"
      scroll={false}
      banner={false}
      title={
        <Row gap={10}>
          <Mark size={32} />
          <Text role="heading" variant="display" serif color="brand" maxFontSizeMultiplier={1.2}>
            Orillas
          </Text>
        </Row>
      }
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t('news.search.title')}
            onPress={() => navigate('NewsSearch')}
          />
          <IconButton
            icon="bookmark-outline"
            label={t('news.saved.title')}
            onPress={() => navigate('SavedStories')}
          />
          <InboxBell />
        </>
      }
    >
      <FilterBar>
        <Chips
          options={[null, ...TOPICS].map((value) => ({
            value,
            label: t(`news.topics.${value ?? 'all'}`),
          }))}
          value={topic}
          onChange={(chosen) => (chosen === topic ? startOver() : setTopic(chosen))}
        />
      </FilterBar>
      <Feed key={`${topic} ${visit}`} topic={topic} />
    </Screen>
  );
}
