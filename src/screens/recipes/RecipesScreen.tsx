import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { recipes } from '@content/recipes';
import { COURSES, type Course } from '@domain/recipes/recipe';
import { findRecipes } from '@domain/recipes/search';
import { RecipeCard } from '@/components/recipes/RecipeCard';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/TextBox';
import { GUTTER } from '@/constants/layout';

export function RecipesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [course, setCourse] = useState<Course | null>(null);
  const found = findRecipes(recipes, course, search);

  function showAll() {
    setSearch('');
    setCourse(null);
  }

  return (
    <Screen
      title={t('recipes.title')}
      subtitle={t('recipes.count', { count: found.length })}
      banner={false}
      scroll={false}
      below={
        <>
          <SearchBox label={t('recipes.search')} value={search} onChangeText={setSearch} />
          <Chips
            options={[null, ...COURSES].map((value) => ({
              value,
              label: t(`recipes.courses.${value ?? 'all'}`),
            }))}
            value={course}
            onChange={setCourse}
          />
        </>
      }
    >
      <FlatList
        key={course}
        data={found}
        numColumns={2}
        initialNumToRender={4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <RecipeCard recipe={item} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="pot-steam-outline"
            tone="danger"
            title={t('recipes.none')}
            message={t('recipes.noneHelp')}
            action={{ label: t('recipes.showAll'), onPress: showAll }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { padding: GUTTER - 6 },
  cell: { width: '50%', padding: 6 },
});
