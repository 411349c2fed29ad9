import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StoryCard } from '@/components/news/StoryCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { GUTTER } from '@/constants/layout';
import type { ScreenProps } from '@/navigation/route';
import { useSavedStories } from '@/state/news';

export function SavedStoriesScreen({ navigation }: ScreenProps<'SavedStories'>) {
  const { t } = useTranslation();
  const { stories } = useSavedStories();
  return (
    <Screen
      title={t('news.saved.title')}
      subtitle={t('news.saved.subtitle')}
      scroll={false}
      banner={false}
    >
      <FlashList
        data={stories}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.spaced}>
            <StoryCard story={item} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            tone="accent"
            title={t('news.saved.emptyTitle')}
            message={t('news.saved.emptyMessage')}
            action={{
              label: t('news.saved.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER }, spaced: { paddingBottom: 12 } });
