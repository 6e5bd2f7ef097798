import { sql } from 'kysely';
import { separateEchoes, type MaybeEcho } from '@/core/devices/echoes';
import type { Entry } from '@/core/entries/entry';
import type { Db } from '@/server/database/connect';
import { ENTRY_COLUMNS, findNeighbours, HIDDEN_COLUMNS, ownedBy } from '@/server/entries/known';

async function insertEntries(trx: Db, userId: string, entries: Entry[]): Promise<void> {
  if (entries.length === 0) return;
  await sql`
    insert into entries (user_id, ${ENTRY_COLUMNS})
    select ${userId}, sent.*
    from jsonb_to_recordset(${JSON.stringify(entries)}) as sent (
      id uuid, type text, "takenAt" timestamptz, source text, value jsonb,
      note text, "photoUrl" text, "deviceRecordId" text, origin text
    )
  `.execute(trx);
}

async function insertEchoes(trx: Db, userId: string, echoes: MaybeEcho[]): Promise<void> {
  if (echoes.length === 0) return;
  await sql`
    insert into hidden_entries (user_id, id, echo_of, type, taken_at, value, device_record_id, origin)
    select ${userId}, sent.*
    from jsonb_to_recordset(${JSON.stringify(echoes)}) as sent (
      id uuid, "echoOf" uuid, type text, "takenAt" timestamptz, value jsonb,
      "deviceRecordId" text, origin text
    )
  `.execute(trx);
}

async function setEchoesAside(trx: Db, userId: string, records: Entry[]): Promise<Entry[]> {
  if (records.length === 0) return [];
  const neighbours = await findNeighbours(trx, userId, records);
  const { fresh, echoes } = separateEchoes(records, neighbours);
  await insertEchoes(trx, userId, echoes);
  return fresh;
}

/** Stores entries whose ids are free, and gives those that will show: all but the echoes. */
export async function placeEntries(trx: Db, userId: string, entries: Entry[]): Promise<Entry[]> {
  const byHand = entries.filter((entry) => entry.source !== 'device');
  const records = entries.filter((entry) => entry.source === 'device');
  const shown = [...byHand, ...(await setEchoesAside(trx, userId, records))];
  await insertEntries(trx, userId, shown);
  return shown;
}

/**
 * Takes out the entries and echoes with these ids. `orphans` are other origins' echoes of what was
 * removed: those origins still hold the reading, so they are to be placed again.
 */
export async function takeOutEntries(
  trx: Db,
  userId: string,
  ids: string[],
): Promise<{ removed: Entry[]; orphans: Entry[] }> {
  if (ids.length === 0) return { removed: [], orphans: [] };
  await sql`
    delete from hidden_entries where ${ownedBy(userId)} and echo_of is not null and id = any(${ids})
  `.execute(trx);
  const { rows: removed } = await sql<Entry>`
    delete from entries where ${ownedBy(userId)} and id = any(${ids}) returning ${ENTRY_COLUMNS}
  `.execute(trx);
  const { rows: orphans } = await sql<Entry>`
    delete from hidden_entries
    where ${ownedBy(userId)} and echo_of = any(${removed.map((entry) => entry.id)})
    returning ${HIDDEN_COLUMNS}
  `.execute(trx);
  return { removed, orphans };
}
