import { type Entry, entrySchema } from '@/core/entries/entry';
import { type KeptFood, keptFoodSchema, type NamedMeal, namedMealSchema } from '@/core/foods/food';
import type { ShelfSpec } from '@/storage/accountStorage';

export const FOODS: ShelfSpec<KeptFood> = {
  name: 'foods',
  holds: 'copies',
  schema: keptFoodSchema,
};

export const MEALS: ShelfSpec<NamedMeal> = {
  name: 'meals',
  holds: 'copies',
  schema: namedMealSchema,
};

export const MEAL_ENTRIES: ShelfSpec<Entry> = {
  name: 'mealEntries',
  holds: 'copies',
  schema: entrySchema,
};
