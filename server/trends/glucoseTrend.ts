import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import { glucoseContextSchema } from '@/core/entries/values';
import {
  atLocalTime,
  DAY_MS,
  daysOfPeriod,
  msBetween,
  shiftInstant,
  type Period,
} from '@/core/time';
import type { ContextMean, GlucoseTrend, Slice } from '@/core/trends/glucose';
import {
  gmiOf,
  SENSOR_GAP_MS,
  SENSOR_LEAD_IN_MS,
  sensorUseOf,
  type Run,
} from '@/core/trends/sensor';
import type { Db } from '@/server/database/connect';
import { glucoseFigures } from '@/server/trends/glucose';
import { readingsIn, readingsOf, spansBetween } from '@/server/trends/readings';

const SLICED_BY_DAY_ABOVE_MS = 8 * DAY_MS;

/** Slices follow the member's clock. Each is one short scan of the index, so nothing is sorted. */
async function slicesOf(
  db: Db,
  { id, timezone }: Person,
  { from, to }: Period,
  hours: number,
): Promise<Slice[]> {
  const clockTimes = Array.from(
    { length: 24 / hours },
    (_, place) => `${String(place * hours).padStart(2, '0')}:00`,
  );
  const cuts = daysOfPeriod({ from, to }, timezone)
    .flatMap((day) => clockTimes.map((time) => atLocalTime(day, time, timezone)))
    .filter((cut) => cut > from && cut < to);
  const { rows } = await sql<Slice>`
    select place, figures.* from ${spansBetween([from, ...new Set(cuts.sort()), to])}
    cross join lateral (
      select min(taken_at) + (max(taken_at) - min(taken_at)) / 2 as at,
             min(mgdl) as lowest, round(avg(mgdl)) as mean, max(mgdl) as highest
      from ${readingsOf(id)} and taken_at >= start and taken_at < finish
      having count(*) > 0
    ) as figures
    order by place
  `.execute(db);
  return rows;
}

async function deviceRuns(db: Db, userId: string, period: Period): Promise<Run[]> {
  const readings = sql`${readingsIn(userId, period)} and source = 'device'`;
  const { rows } = await sql<Run>`
    with numbered as (
      select taken_at, lead(taken_at) over by_time as next_at, row_number() over by_time as place
      from ${readings}
      window by_time as (order by taken_at rows current row)
    )
    select coalesce(lag(next_at) over by_time, (select min(taken_at) from ${readings})) as first_at,
           taken_at as last_at,
           place - lag(place, 1, 0::bigint) over by_time as count
    from numbered
    where next_at is null or next_at - taken_at > ${`${SENSOR_GAP_MS} ms`}
    window by_time as (order by taken_at)
    order by taken_at
  `.execute(db);
  return rows;
}

async function meansByContext(db: Db, userId: string, period: Period): Promise<ContextMean[]> {
  const { rows } = await sql<ContextMean>`
    select value ->> 'context' as context, count(*), avg(mgdl) as mean_mgdl
    from ${readingsIn(userId, period)}
    group by context
    order by array_position(${glucoseContextSchema.options}::text[], value ->> 'context')
  `.execute(db);
  return rows;
}

export async function glucoseTrend(
  db: Db,
  person: Person,
  period: Period,
  now: Date,
): Promise<GlucoseTrend> {
  const sliceHours = msBetween(period.from, period.to) > SLICED_BY_DAY_ABOVE_MS ? 24 : 2;
  const [runs, figures, slices] = await Promise.all([
    deviceRuns(db, person.id, { ...period, from: shiftInstant(period.from, -SENSOR_LEAD_IN_MS) }),
    glucoseFigures(db, person.id, period),
    slicesOf(db, person, period, sliceHours),
  ]);
  const sensor = sensorUseOf(runs, period, now);
  const byContext = sensor ? [] : await meansByContext(db, person.id, period);
  return {
    ...figures,
    gmiPercent: gmiOf(figures.meanMgdl, sensor),
    sensor,
    byContext,
    sliceHours,
    slices,
  };
}
