import { randomUUID } from 'node:crypto';
import { foodSchema, scaleItem, type Food } from '@/core/foods/food';
import { STAPLES } from '@/core/foods/staples';
import type { Cast } from '@/dev/seed/cast';
import type { Db } from '@/server/database/connect';
import { keepFood, keepMeal } from '@/server/foods/library';

function staples(...names: string[]): Food[] {
  return STAPLES.filter(({ name }) => names.includes(name)).map((food) => foodSchema.parse(food));
}

export async function seedFoods(db: Db, { maya, priya }: Cast): Promise<void> {
  const recipe = { name: 'Overnight oats', portion: '1 jar', grams: 260, carbsG: 38, kcal: 310 };
  const items = staples('Greek yogurt', 'Raspberries', 'Walnuts').map((food) => scaleItem(food, 1));
  for (const { id } of [maya, priya]) {
    await keepFood(db, id, { ...recipe, id: randomUUID(), isOwn: true, isPinned: true });
    for (const food of staples('Roti', 'Apple')) {
      await keepFood(db, id, { ...food, id: randomUUID(), isOwn: false, isPinned: true });
    }
    await keepMeal(db, id, { id: randomUUID(), name: 'Usual breakfast', items });
  }
}
