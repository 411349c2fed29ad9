import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Recipe } from '@domain/recipes/recipe';
import { SERVINGS } from '@domain/recipes/scaling';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { useRecipeWording } from '@/hooks/recipes/useRecipeWording';
import { setProgress, useProgress } from '@/state/cooking';

/** The servings, and the ingredients for them to tick off. */
export function Ingredients({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const wording = useRecipeWording();
  const { servings, ticked } = useProgress(recipe);
  const serve = (more: number) => setProgress(recipe, { servings: servings + more });
  return (
    <Stack gap={4}>
      <Card inset style={styles.servings}>
        <IconButton
          icon="minus"
          variant="filled"
          label={t('recipes.fewer')}
          disabled={servings <= SERVINGS.min}
          onPress={() => serve(-1)}
        />
        <Text variant="strong" aria-live="polite" center grow>
          {t('recipes.servings', { count: servings })}
        </Text>
        <IconButton
          icon="plus"
          variant="filled"
          label={t('recipes.more')}
          disabled={servings >= SERVINGS.max}
          onPress={() => serve(1)}
        />
      </Card>
      {servings !== recipe.servings && (
        <Text variant="caption" color="muted">
          {t('recipes.timesAreFor', { count: recipe.servings })}
        </Text>
      )}
      {recipe.ingredients.map((item, index) => {
        const { amount, name } = wording.ingredient(item, servings / recipe.servings);
        const isTicked = ticked.includes(index);
        const toggled = isTicked ? ticked.filter((other) => other !== index) : [...ticked, index];
        const color = isTicked ? 'muted' : 'text';
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-checked={isTicked}
            onPress={() => setProgress(recipe, { ticked: toggled })}
            style={styles.ingredient}
          >
            <Icon
              name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={24}
              color={isTicked ? 'success' : 'fieldBorder'}
            />
            <Stack gap={2} grow>
              <Text color={color} style={isTicked && styles.ticked}>
                {amount ? (
                  <Text variant="strong" color={color}>
                    {amount}{' '}
                  </Text>
                ) : null}
                {name}
              </Text>
              {item.substitute && (
                <Text variant="small" color="muted">
                  <Text variant="label" color="accentText">
                    {t('recipes.substitute')}{' '}
                  </Text>
                  {item.substitute[wording.language]}
                </Text>
              )}
            </Stack>
          </Touchable>
        );
      })}
      {ticked.length > 0 && (
        <Button
          compact
          variant="ghost"
          label={t('recipes.untick')}
          onPress={() => setProgress(recipe, { ticked: [] })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  servings: { flexDirection: 'row', alignItems: 'center', padding: 6, borderRadius: RADIUS.pill },
  ingredient: { flexDirection: 'row', gap: 12, paddingVertical: 10 },
  ticked: { textDecorationLine: 'line-through' },
});
