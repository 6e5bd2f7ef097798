import { z } from 'zod';
import { carbsOf } from '@/core/entries/describe';
import { mealItemSchema, mealValueSchema, type MealItem } from '@/core/entries/values';
import { roundTo, sum } from '@/core/numbers';
import { freeText, requiredText } from '@/core/text';
import { formatCount } from '@/core/wording';

/** A food, with the figures of its usual portion. */
export const foodSchema = mealItemSchema.extend({
  /** The portion in words, such as "1 cup". It may be empty. */
  portion: freeText(40),
});
export type Food = z.infer<typeof foodSchema> & { synonyms?: string[] };

/** A food kept with an account: the member's own, or a copy of one that they pinned. */
export const keptFoodSchema = foodSchema.extend({
  id: z.string(),
  isOwn: z.boolean(),
  isPinned: z.boolean(),
});
export type KeptFood = z.infer<typeof keptFoodSchema>;

export const namedMealSchema = mealValueSchema.extend({
  id: z.string(),
  name: requiredText(80, 'Name the meal.'),
});
export type NamedMeal = z.infer<typeof namedMealSchema>;

export function scaleItem({ name, grams, carbsG, kcal }: MealItem, factor: number): MealItem {
  return {
    name,
    grams: roundTo(grams * factor, 1),
    carbsG: roundTo(carbsG * factor, 1),
    kcal: Math.round(kcal * factor),
  };
}

export function nameItems(items: MealItem[]): string {
  return items.map((item) => item.name).join(', ');
}

export function describeItems(items: MealItem[]): string {
  const carbs = `${formatCount(carbsOf(items))} g carbs`;
  const kcal = sum(items.map((item) => item.kcal));
  return kcal > 0 ? `${carbs} · ${formatCount(kcal)} kcal` : carbs;
}

export function foodKey({ name }: MealItem): string {
  return name.toLowerCase();
}

export function firstOfEach<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const firsts = new Map<string, Item>();
  for (const item of items) if (!firsts.has(keyOf(item))) firsts.set(keyOf(item), item);
  return [...firsts.values()];
}
