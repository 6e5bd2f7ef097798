import type { ColumnType } from 'kysely';
import type { MealItem } from '@/core/entries/values';
import type { KeptFood } from '@/core/foods/food';

export interface FoodTables {
  foods: KeptFood & { userId: string };
  meals: {
    userId: string;
    id: string;
    name: string;
    items: ColumnType<MealItem[], string, string>;
  };
}
