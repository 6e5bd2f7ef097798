import { sql, type RawBuilder } from 'kysely';
import { ECHO_WITHIN_MS, type MaybeEcho } from '@/core/devices/echoes';
import type { Entry } from '@/core/entries/entry';
import { HOUR_MS, toInstant } from '@/core/time';
import type { Db } from '@/server/database/connect';

/** Of a deleted entry, only the ids can be relied on. */
export type KnownEntry = Entry & { state: 'shown' | 'echo' | 'deleted' };

export const ENTRY_COLUMNS = sql`id, type, taken_at, source, value, note, photo_url, device_record_id, origin`;
export const HIDDEN_COLUMNS = sql`id, type, taken_at, 'device' as source, value, null as note, null as photo_url, device_record_id, origin`;

/**
 * During a first sync, PostgreSQL's statistics still say that this member has no rows, and it
 * would scan them all for each batch. The subquery makes it plan for an average member.
 */
export function ownedBy(userId: string): RawBuilder<boolean> {
  return sql`user_id = (select ${userId}::uuid)`;
}

/** What we hold under each entry's device record id, or else its id, by its place in `sent`. */
export async function findKnown(
  trx: Db,
  userId: string,
  sent: Entry[],
): Promise<Map<number, KnownEntry>> {
  const shown = sql`select ${ENTRY_COLUMNS}, 'shown' as state from entries where ${ownedBy(userId)}`;
  const hidden = sql`
    select ${HIDDEN_COLUMNS}, case when echo_of is null then 'deleted' else 'echo' end
    from hidden_entries where ${ownedBy(userId)}
      and exists (select from hidden_entries where user_id = ${userId})`;
  const { rows } = await sql<KnownEntry & { place: number }>`
    select sent.place::int - 1 as place, found.*
    from unnest(
      ${sent.map((entry) => entry.id)}::uuid[],
      ${sent.map((entry) => entry.deviceRecordId)}::text[]
    ) with ordinality as sent (entry_id, record_id, place)
    cross join lateral (
      ${shown} and device_record_id = sent.record_id
      union all ${hidden} and device_record_id = sent.record_id
      union all ${shown} and id = sent.entry_id
      union all ${hidden} and id = sent.entry_id
      limit 1
    ) as found
  `.execute(trx);
  return new Map(rows.map((row) => [row.place, row]));
}

interface Stretch {
  type: string;
  first: number;
  last: number;
}

/** A batch is mostly one unbroken run, but a stray old record must not pull in the months between. */
function stretchesOf(entries: Entry[]): Stretch[] {
  const moments = entries
    .map(({ type, takenAt }) => ({ type, time: Date.parse(takenAt) }))
    .sort((a, b) => a.time - b.time);
  const stretches: Stretch[] = [];
  for (const { type, time } of moments) {
    const stretch = stretches.findLast((each) => each.type === type);
    if (stretch && time - stretch.last <= HOUR_MS) stretch.last = time;
    else stretches.push({ type, first: time, last: time });
  }
  return stretches;
}

/** The device entries, shown or hidden, that `arrivals` could echo, and the echoes of those. */
export async function findNeighbours(
  trx: Db,
  userId: string,
  arrivals: Entry[],
): Promise<MaybeEcho[]> {
  const around = stretchesOf(arrivals).map(({ type, first, last }) => ({
    kind: type,
    since: toInstant(first - 2 * ECHO_WITHIN_MS),
    until: toInstant(last + 2 * ECHO_WITHIN_MS),
  }));
  const isNear = sql`${ownedBy(userId)} and type = kind and taken_at between since and until`;
  const { rows } = await sql<MaybeEcho>`
    select found.*
    from jsonb_to_recordset(${JSON.stringify(around)})
      as around (kind text, since timestamptz, until timestamptz)
    cross join lateral (
      select ${ENTRY_COLUMNS}, null as echo_of from entries where ${isNear} and source = 'device'
      union all
      select ${HIDDEN_COLUMNS}, echo_of from hidden_entries where ${isNear}
      order by taken_at
    ) as found
  `.execute(trx);
  return rows;
}
