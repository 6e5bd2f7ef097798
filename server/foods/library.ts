import type { KeptFood, NamedMeal } from '@/core/foods/food';
import type { Db } from '@/server/database/connect';
import type { FoodTables } from '@/server/foods/tables';
import { Refusal } from '@/server/http/refusal';

/** Each list is sent whole, and kept on the phone. */
const MAX_KEPT = 500;

async function requireRoom(
  db: Db,
  table: keyof FoodTables,
  userId: string,
  id: string,
): Promise<void> {
  const { others } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('others'))
    .where('userId', '=', userId)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  if (others >= MAX_KEPT) {
    throw new Refusal(409, 'too_many', `You can keep ${MAX_KEPT} ${table}. Remove one first.`);
  }
}

export async function keepFood(db: Db, userId: string, food: KeptFood): Promise<void> {
  await requireRoom(db, 'foods', userId, food.id);
  await db
    .insertInto('foods')
    .values({ ...food, userId })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(food))
    .execute();
}

export async function keepMeal(db: Db, userId: string, meal: NamedMeal): Promise<void> {
  await requireRoom(db, 'meals', userId, meal.id);
  const row = { ...meal, items: JSON.stringify(meal.items) };
  await db
    .insertInto('meals')
    .values({ ...row, userId })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(row))
    .execute();
}
