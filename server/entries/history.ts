import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import { newestFirst, type EntryType } from '@/core/entries/entry';
import type { HistoryItem, SensorDay } from '@/core/entries/history';
import { IN_RANGE_UP_TO_MGDL, LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import { atLocalTime, eachDay, localDay, shiftDay } from '@/core/time';
import type { Db } from '@/server/database/connect';
import { entriesOf, newestEntries, NOT_FROM_A_SENSOR } from '@/server/entries/read';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';
import { readingsOf, spansBetween } from '@/server/trends/readings';

/** The figures of each day between `midnights` that has readings, newest first. */
async function foldDays(db: Db, userId: string, midnights: string[]): Promise<SensorDay[]> {
  const readings = sql`${readingsOf(userId)} and source = 'device' and taken_at >= start and taken_at < finish`;
  const { rows } = await sql<SensorDay>`
    select 'sensorDay' as type, newest.*, figures.* from ${spansBetween(midnights)}
    cross join lateral (
      select id, taken_at from ${readings} order by taken_at desc, id desc limit 1
    ) as newest
    cross join lateral (
      select count(*), min(mgdl) as lowest, max(mgdl) as highest, avg(mgdl) as mean_mgdl,
             100 * avg((mgdl between ${LOW_BELOW_MGDL} and ${IN_RANGE_UP_TO_MGDL})::int) as in_range_percent
      from ${readings}
    ) as figures
    order by place desc
  `.execute(db);
  return rows;
}

/** Folds a page's worth of days at a time, and hops over any stretch without readings. */
async function sensorDays(
  db: Db,
  { id, timezone }: Person,
  { cursor, limit }: PageQuery,
): Promise<SensorDay[]> {
  const startOf = (day: string): string => atLocalTime(day, '00:00', timezone);
  const isDue = (day: SensorDay): boolean =>
    !cursor || day.takenAt + day.id < cursor.at + cursor.id;
  const found: SensorDay[] = [];
  let before = cursor ? startOf(shiftDay(localDay(cursor.at, timezone), 1)) : 'infinity';

  while (found.length < limit) {
    const { rows } = await sql<{ takenAt: string }>`
      select taken_at from ${readingsOf(id)} and source = 'device' and taken_at < ${before}
      order by taken_at desc limit 1
    `.execute(db);
    if (!rows[0]) break;
    const lastDay = localDay(rows[0].takenAt, timezone);
    const firstDay = shiftDay(lastDay, -limit);
    const midnights = eachDay(firstDay, shiftDay(lastDay, 1)).map(startOf);
    found.push(...(await foldDays(db, id, midnights)).filter(isDue));
    before = startOf(firstDay);
  }
  return found.slice(0, limit);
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
    entriesOf(db, person.id).where(NOT_FROM_A_SENSOR),
    // Nothing older than a full page of sensor days can be on this page.
    { ...withOneMore, type, from: days[limit]?.takenAt },
  );

  const items = [...days.filter((day) => day.count > 1), ...loneReadings, ...others];
  return toPage(items.sort(newestFirst), limit, (item) => ({ at: item.takenAt, id: item.id }));
}
