import { sql, type RawBuilder } from 'kysely';
import type { EntryOf } from '@/core/entries/entry';
import type { Period } from '@/core/time';
import {
  responseOf,
  type AnsweredMeal,
  type MealResponse,
  type MealSurroundings,
} from '@/core/trends/meals';
import type { Db } from '@/server/database/connect';
import { entriesOf, type EntryQuery } from '@/server/entries/read';
import { notFound } from '@/server/http/refusal';
import { readingsOf } from '@/server/trends/readings';

async function withResponses(
  db: Db,
  userId: string,
  entries: EntryQuery,
  now: Date,
): Promise<AnsweredMeal[]> {
  const afterMeal = (minutes: number): RawBuilder<string> =>
    sql`(meal.taken_at + make_interval(mins => ${minutes}))`;
  const readingsBetween = (first: number, last: number): RawBuilder<unknown> =>
    sql`${readingsOf(userId)} and taken_at between ${afterMeal(first)} and ${afterMeal(last)}`;

  const { rows } = await sql<EntryOf<'meal'> & MealSurroundings>`
    select meal.*,
      exists (
        select from entries
        where user_id = ${userId} and type = 'meal' and id <> meal.id
          and taken_at > ${afterMeal(-120)} and taken_at < ${afterMeal(120)}
      ) as has_other_meal,
      exists (select from ${readingsBetween(45, 75)}) as has_midway_reading,
      (select mgdl from ${readingsBetween(-30, 0)} order by taken_at desc limit 1) as before_mgdl,
      (select max(mgdl) from ${readingsBetween(1, 120)}) as peak_mgdl,
      (
        select mgdl from ${readingsBetween(105, 135)}
        order by abs(date_part('epoch', taken_at - ${afterMeal(120)})), taken_at limit 1
      ) as after_mgdl
    from ${entries.where('type', '=', 'meal')} as meal
    order by meal.taken_at
  `.execute(db);
  return rows.map((meal) => ({ meal, response: responseOf(meal, now) }));
}

/** Oldest first. */
export function answeredMeals(
  db: Db,
  userId: string,
  { from, to }: Period,
  now: Date,
): Promise<AnsweredMeal[]> {
  const entries = entriesOf(db, userId).where('takenAt', '>=', from).where('takenAt', '<', to);
  return withResponses(db, userId, entries, now);
}

export async function responseToMeal(
  db: Db,
  userId: string,
  id: string,
  now: Date,
): Promise<MealResponse> {
  const [found] = await withResponses(db, userId, entriesOf(db, userId).where('id', '=', id), now);
  if (!found) throw notFound('meal');
  return found.response;
}
