import { entriesOfType, type Entry } from '@/core/entries/entry';
import type { MealItem } from '@/core/entries/values';
import { firstOfEach, foodKey, type Food } from '@/core/foods/food';

/** Each combination of foods once, as it was last eaten. `entries` are newest first. */
export function recentMeals(entries: Entry[]): MealItem[][] {
  const meals = entriesOfType(entries, 'meal').map((entry) => entry.value.items);
  return firstOfEach(meals, (items) => items.map(foodKey).sort().join());
}

export function recentFoods(meals: MealItem[][]): Food[] {
  return firstOfEach(meals.flat(), foodKey).map((item) => ({ ...item, portion: '' }));
}
