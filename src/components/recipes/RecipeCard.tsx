import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@domain/recipes/recipe';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Meta } from '@/components/ui/Meta';
import { Text } from '@/components/ui/Text';
import { useRecipeWording } from '@/hooks/recipes/useRecipeWording';
import { FoodCover } from './FoodCover';

export function RecipeCard({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  const { titleOf, duration } = useRecipeWording();
  const { name, gloss } = titleOf(recipe);
  return (
    <Card
      flush
      style={styles.card}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
    >
      <View style={styles.cover}>
        <FoodCover recipe={recipe} />
      </View>
      <Stack gap={6} justify="space-between" style={styles.words}>
        <Stack gap={0}>
          <Text variant="strong" serif>
            {name}
          </Text>
          {gloss ? <Text variant="caption">{gloss}</Text> : null}
        </Stack>
        <Meta icon="clock-outline" label={duration(recipe.minutes)} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { aspectRatio: 1.35 },
  words: { flexGrow: 1, padding: 12 },
});
