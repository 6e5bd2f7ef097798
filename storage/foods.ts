import { entrySchema, type Entry } from '@/core/entries/entry';
import { keptFoodSchema, namedMealSchema, type KeptFood, type NamedMeal } from '@/core/foods/food';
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
