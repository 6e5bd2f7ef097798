import { z } from 'zod';
import { mealItemSchema, type MealItem } from '@/core/entries/values';
import { readDecimal, typedDecimal, zeroWhenEmpty } from '@/core/numbers';

const rules = mealItemSchema.shape;

export const typedItemSchema = z.object({
  name: rules.name,
  grams: zeroWhenEmpty(typedDecimal).pipe(rules.grams),
  carbsG: typedDecimal.pipe(rules.carbsG),
  kcal: zeroWhenEmpty(typedDecimal).pipe(rules.kcal),
});
export type TypedItem = z.input<typeof typedItemSchema>;

export function toTypedItem({ name, grams, carbsG, kcal }: MealItem): TypedItem {
  return { name, grams: String(grams || ''), carbsG: String(carbsG), kcal: String(kcal || '') };
}

/** For previews, where a field that is half typed counts as nothing. */
export function itemSoFar({ name, grams, carbsG, kcal }: TypedItem): MealItem {
  const read = (typed: string): number => readDecimal(typed) ?? 0;
  return { name, grams: read(grams), carbsG: read(carbsG), kcal: read(kcal) };
}
