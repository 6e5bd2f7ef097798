import { sql, type RawBuilder } from 'kysely';
import type { Person } from '@/core/accounts/user';
import { DAY_MS, MINUTE_MS, toInstant, type Period } from '@/core/time';
import { SLOT_MINUTES, type Slot, type TypicalDay } from '@/core/trends/glucose';
import { offsetAt } from '@/core/zones';
import type { Db } from '@/server/database/connect';
import { readingsIn } from '@/server/trends/readings';

/** A half hour says nothing typical with fewer readings, or unless they reach into a third day. */
const MIN_READINGS = 5;
const MIN_REACH = '36 hours';

/** Clocks change on a quarter of an hour. */
const QUARTER_MS = 15 * MINUTE_MS;

/** PostgreSQL is never given a zone's name, since it lacks some and reads others its own way. */
function offsetOfReading({ from, to }: Period, zone: string): RawBuilder<unknown> {
  const starts: string[] = [];
  const offsets: number[] = [];
  let time = Math.floor(Date.parse(from) / QUARTER_MS) * QUARTER_MS;
  while (time < Date.parse(to)) {
    const offset = offsetAt(time, zone);
    if (offset !== offsets.at(-1)) {
      starts.push(toInstant(time));
      offsets.push(offset);
    }
    time += offsetAt(time + DAY_MS, zone) === offset ? DAY_MS : QUARTER_MS;
  }
  const intervals = offsets.map((ms) => `${ms} ms`);
  return sql`(${intervals}::interval[])[width_bucket(taken_at, ${starts}::timestamptz[])]`;
}

export async function typicalDay(
  db: Db,
  { id, timezone }: Person,
  period: Period,
): Promise<TypicalDay> {
  const { rows: slots } = await sql<Slot>`
    with slots as (
      select floor(date_part('epoch', (taken_at at time zone ${offsetOfReading(period, timezone)})::time) / ${SLOT_MINUTES * 60})::int as slot,
             array_agg(mgdl) as levels
      from ${readingsIn(id, period)}
      group by slot
      having count(*) >= ${MIN_READINGS} and max(taken_at) - min(taken_at) > ${MIN_REACH}
    )
    select slot * ${SLOT_MINUTES} as minute,
           cuts[1] as p5, cuts[2] as p25, cuts[3] as median, cuts[4] as p75, cuts[5] as p95
    from slots cross join lateral (
      select percentile_cont(array[0.05, 0.25, 0.5, 0.75, 0.95]) within group (order by mgdl) as cuts
      from unnest(levels) as mgdl
    ) as percentiles
    order by slot
  `.execute(db);
  return { slots };
}
