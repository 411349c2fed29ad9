import { useTranslation } from 'react-i18next';
import type { Ingredient, Recipe } from '@domain/recipes/recipe';
import { asFraction, inPounds, scaledAmount, type Amount } from '@domain/recipes/scaling';
import { useFormat } from '@/hooks/useFormat';

export function useRecipeWording() {
  const { t } = useTranslation();
  const { language, number } = useFormat();

  function measure(amount: Amount): string {
    const { quantity, unit } = amount;
    if (unit === 'piece') return asFraction(quantity);
    if (unit === 'g' || unit === 'ml') {
      const pounds = inPounds(amount);
      return `${number(quantity)} ${unit}${pounds ? ` (${asFraction(pounds)} lb)` : ''}`;
    }
    return `${asFraction(quantity)} ${t(`recipes.units.${unit}`, { count: Math.ceil(quantity) })}`;
  }

  return {
    language,
    /** An English title is the Cuban name, then what the dish is in brackets. */
    titleOf({ title }: Recipe): { name: string; gloss?: string } {
      const [name = '', gloss] = title[language].split(/ \(|\)$/);
      return { name, gloss };
    },
    duration(total: number): string {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
    },
    /** "1½ tazas" and "de arroz". What is added to taste has only the second part. */
    ingredient(item: Ingredient, factor: number): { amount?: string; name: string } {
      const amount = scaledAmount(item, factor);
      const name = item.name[language];
      if (!amount) return { name: t('recipes.toTaste', { name }) };
      const counted = (amount.quantity > 1 && item.plural?.[language]) || name;
      return {
        amount: measure(amount),
        name: amount.unit === 'piece' ? counted : t('recipes.measureOf', { name }),
      };
    },
  };
}
