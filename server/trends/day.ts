import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import type { Entry } from '@/core/entries/entry';
import { periodOfDays, type Period } from '@/core/time';
import type { CurvePoint, DayDetail } from '@/core/trends/day';
import type { Db } from '@/server/database/connect';
import { entriesOf, NOT_FROM_A_SENSOR } from '@/server/entries/read';
import { glucoseTrend } from '@/server/trends/glucoseTrend';
import { answeredMeals } from '@/server/trends/meals';
import { readingsIn } from '@/server/trends/readings';

async function sensorCurve(db: Db, userId: string, period: Period): Promise<CurvePoint[]> {
  const { rows } = await sql<CurvePoint>`
    with binned as (
      select taken_at, value, mgdl, date_bin('5 minutes', taken_at, ${period.from}) as bin
      from ${readingsIn(userId, period)} and source = 'device'
    )
    (select distinct on (bin) taken_at, value from binned order by bin, mgdl, taken_at)
    union
    (select distinct on (bin) taken_at, value from binned order by bin, mgdl desc, taken_at)
    order by taken_at
  `.execute(db);
  return rows;
}

/** A device's step total is for the whole day, so it has no place on the curve. */
function hasItsOwnTime({ type, source, value }: Entry): boolean {
  return !(type === 'activity' && source === 'device' && value.minutes === 0);
}

async function markedEntries(
  db: Db,
  userId: string,
  { from, to }: Period,
  hasSensor: boolean,
): Promise<Entry[]> {
  let entries = entriesOf(db, userId)
    .where('type', 'in', ['glucose', 'meal', 'activity', 'medicine'])
    .where('takenAt', '>=', from)
    .where('takenAt', '<', to);
  if (hasSensor) {
    entries = entries.where(NOT_FROM_A_SENSOR);
  }
  return (await entries.orderBy('takenAt').execute()).filter(hasItsOwnTime);
}

export async function dayDetail(
  db: Db,
  person: Person,
  day: string,
  now: Date,
): Promise<DayDetail> {
  const period = periodOfDays(day, day, person.timezone);
  const glucose = await glucoseTrend(db, person, period, now);
  const hasSensor = glucose.sensor !== null;
  const [curve, entries, meals] = await Promise.all([
    hasSensor ? sensorCurve(db, person.id, period) : [],
    markedEntries(db, person.id, period, hasSensor),
    answeredMeals(db, person.id, period, now),
  ]);
  const responses = Object.fromEntries(meals.map(({ meal, response }) => [meal.id, response]));
  return { day, glucose, curve, entries, responses };
}
