import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import { newestFirst, type EntryType } from '@/core/entries/entry';
import type { HistoryItem, SensorDay } from '@/core/entries/history';
import { IN_RANGE_UP_TO_MGDL, LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import { localDay, periodOfDays } from '@/core/time';
import type { Db } from '@/server/database/connect';
import { entriesOf, newestEntries } from '@/server/entries/read';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';

/** Hops from each day's newest reading to the one before that day, so it reads only its own page. */
async function sensorDays(
  db: Db,
  { id, timezone }: Person,
  { cursor, limit }: PageQuery,
): Promise<SensorDay[]> {
  const cursorDay = cursor && localDay(cursor.at, timezone);
  const before = cursorDay ? periodOfDays(cursorDay, cursorDay, timezone).to : 'infinity';
  const readings = sql`entries where user_id = ${id} and type = 'glucose' and source = 'device'`;
  const newest = sql`select id, taken_at, least(taken_at, date_trunc('day', taken_at, ${timezone})) as day_start from ${readings}`;

  const { rows } = await sql<SensorDay>`
    with recursive days as (
      (${newest} and taken_at < ${before} order by taken_at desc, id desc limit 1)
      union all
      select earlier.* from days cross join lateral (
        ${newest} and taken_at < days.day_start order by taken_at desc, id desc limit 1
      ) as earlier
    ),
    page as (
      select * from days
      where ${cursor ? sql`(taken_at, id) < (${cursor.at}, ${cursor.id})` : sql`true`}
      limit ${limit}
    )
    select 'sensorDay' as type, page.id, page.taken_at, figures.*
    from page cross join lateral (
      select count(*), min(mgdl) as lowest, max(mgdl) as highest, avg(mgdl) as mean_mgdl,
             100 * avg((mgdl between ${LOW_BELOW_MGDL} and ${IN_RANGE_UP_TO_MGDL})::int) as in_range_percent
      from ${readings} and taken_at between page.day_start and page.taken_at
    ) as figures
    order by page.taken_at desc
  `.execute(db);
  return rows;
}

/** Entries newest first, with each day's device glucose readings folded into one item. */
export async function listHistory(
  db: Db,
  person: Person,
  { type, cursor, limit }: PageQuery & { type?: EntryType },
): Promise<Page<HistoryItem>> {
  const withOneMore = { cursor, limit: limit + 1 };
  const days = !type || type === 'glucose' ? await sensorDays(db, person, withOneMore) : [];

  const loneIds = days.filter((day) => day.count === 1).map((day) => day.id);
  const loneReadings = await entriesOf(db, person.id)
    .where(sql<boolean>`id = any(${loneIds})`)
    .execute();
  const others = await newestEntries(
    db,
    entriesOf(db, person.id).where(sql<boolean>`not (type = 'glucose' and source = 'device')`),
    // Nothing older than a full page of sensor days can be on this page.
    { ...withOneMore, type, from: days[limit]?.takenAt },
  );

  const items = [...days.filter((day) => day.count > 1), ...loneReadings, ...others];
  return toPage(items.sort(newestFirst), limit, (item) => ({ at: item.takenAt, id: item.id }));
}
