import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import { entryTypeSchema, type Entry, type EntryType } from '@/core/entries/entry';
import { atLocalTime, localDay, shiftDay } from '@/core/time';
import type { Db } from '@/server/database/connect';
import { entriesOf, NOT_FROM_A_SENSOR } from '@/server/entries/read';

/**
 * Entries rather than figures, so that the phone can count in what it has not sent yet.
 * They reach back to yesterday, where last night's sleep begins.
 */
export async function entriesForToday(
  db: Db,
  { id, timezone }: Person,
  now: Date,
): Promise<Entry[]> {
  const since = atLocalTime(shiftDay(localDay(now, timezone), -1), '00:00', timezone);
  const ofType = entriesOf(db, id).where('type', '=', sql<EntryType>`types.name`);

  const recent = ofType.where('takenAt', '>=', since).where(NOT_FROM_A_SENSOR);
  const latest = ofType.orderBy('takenAt', 'desc').limit(1);
  const latestWeight = entriesOf(db, id)
    .where('type', '=', 'vital')
    .where(sql<boolean>`value ->> 'kind' = 'weight'`)
    .orderBy('takenAt', 'desc')
    .limit(1);

  const { rows } = await sql<Entry>`
    select found.*
    from unnest(${entryTypeSchema.options}::text[]) as types (name)
    cross join lateral (${recent} union all ${latest}) as found
    union ${latestWeight}
  `.execute(db);
  return rows;
}
