import { sql, type SelectQueryBuilder } from 'kysely';
import {
  entryTypeSchema,
  type Entry,
  type EntrySource,
  type EntryType,
} from '@/core/entries/entry';
import type { Period } from '@/core/time';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';
import { notFound } from '@/server/http/refusal';

export type EntryQuery = SelectQueryBuilder<Tables, 'entries', Entry>;

/** Spelled as in its index, so that PostgreSQL uses it. */
export const NOT_FROM_A_SENSOR = sql<boolean>`not (type = 'glucose' and source = 'device')`;

/** Every read of whole entries starts here, so none can forget whose they are. */
export function entriesOf(db: Db, userId: string): EntryQuery {
  return db
    .selectFrom('entries')
    .select([
      'id',
      'type',
      'takenAt',
      'source',
      'value',
      'note',
      'photoUrl',
      'deviceRecordId',
      'origin',
    ])
    .where('userId', '=', userId)
    .$castTo<Entry>();
}

export function findEntry(db: Db, userId: string, id: string): Promise<Entry> {
  return entriesOf(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('entry'));
}

/** Oldest first. */
export function entriesInPeriod(
  db: Db,
  userId: string,
  types: EntryType[],
  { from, to }: Period,
): Promise<Entry[]> {
  return entriesOf(db, userId)
    .where('type', 'in', types)
    .where('takenAt', '>=', from)
    .where('takenAt', '<', to)
    .orderBy('takenAt')
    .execute();
}

interface HistoryFilter extends PageQuery, Partial<Period> {
  type?: EntryType;
  source?: EntrySource;
}

export async function newestEntries(
  db: Db,
  entries: EntryQuery,
  filter: HistoryFilter,
): Promise<Entry[]> {
  const { type, source, from, to, cursor, limit } = filter;

  // The index is ordered by time within a type, so a page is merged from the newest of each type.
  let newestOfType = entries.where('type', '=', sql<EntryType>`wanted.name`);
  if (source) newestOfType = newestOfType.where('source', '=', source);
  if (from) newestOfType = newestOfType.where('takenAt', '>=', from);
  if (to) newestOfType = newestOfType.where('takenAt', '<', to);
  if (cursor) {
    newestOfType = newestOfType
      .where('takenAt', '<=', cursor.at)
      .where(sql<boolean>`(taken_at, id) < (${cursor.at}, ${cursor.id})`);
  }

  const { rows } = await sql<Entry>`
    select newest.*
    from unnest(${type ? [type] : entryTypeSchema.options}::text[]) as wanted (name)
    cross join lateral ${newestOfType
      .orderBy('takenAt', 'desc')
      .orderBy('id', 'desc')
      .limit(limit)} as newest
    order by taken_at desc, id desc
    limit ${limit}
  `.execute(db);
  return rows;
}

export async function listEntries(
  db: Db,
  userId: string,
  filter: HistoryFilter,
): Promise<Page<Entry>> {
  const { limit } = filter;
  const rows = await newestEntries(db, entriesOf(db, userId), { ...filter, limit: limit + 1 });
  return toPage(rows, limit, (entry) => ({ at: entry.takenAt, id: entry.id }));
}
