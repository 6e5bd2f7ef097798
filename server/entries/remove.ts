import { sql, type RawBuilder } from 'kysely';
import { FILE_RECORD_PREFIX } from '@/core/devices/imports';
import { PART_MARK } from '@/core/devices/records';
import { inBatches } from '@/core/entries/batch';
import type { Entry } from '@/core/entries/entry';
import { lockUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';
import { followEntryChanges } from '@/server/entries/effects';
import { ownedBy } from '@/server/entries/known';
import { entriesOf } from '@/server/entries/read';
import { placeEntries, takeOutEntries } from '@/server/entries/write';
import { notFound } from '@/server/http/refusal';

/** Enough to know a device's reading again, whichever origin brings it. */
function traceOf({ deviceRecordId, origin, type, takenAt, value }: Entry): object {
  return { deviceRecordId, origin, type, takenAt, value: JSON.stringify(value) };
}

/** The member's own deletion, which no later save, sync or import undoes. */
export async function deleteEntry(db: Db, userId: string, id: string, now: Date): Promise<void> {
  const wasThere = await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const entry = await entriesOf(trx, userId).where('id', '=', id).executeTakeFirst();
    // An unknown id is remembered too, since its save may still be on the way.
    await trx
      .insertInto('hiddenEntries')
      .values({ userId, id, ...(entry?.source === 'device' && traceOf(entry)) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (!entry) return false;

    await trx.deleteFrom('entries').where('userId', '=', userId).where('id', '=', id).execute();
    await followEntryChanges(trx, userId, { added: [], removed: [entry] }, now);
    return true;
  });
  if (!wasThere) throw notFound('entry');
}

/** Leaves no trace, so the same records can be synced again. Gives how many entries went. */
async function withdraw(
  trx: Db,
  userId: string,
  idQuery: RawBuilder<{ id: string }>,
  now: Date,
): Promise<number> {
  await lockUser(trx, userId);
  const { rows } = await idQuery.execute(trx);
  let count = 0;
  for (const ids of inBatches(rows.map((row) => row.id))) {
    const { removed, orphans } = await takeOutEntries(trx, userId, ids);
    const added = await placeEntries(trx, userId, orphans);
    await followEntryChanges(trx, userId, { added, removed }, now);
    count += removed.length;
  }
  return count;
}

function deviceRecordsOf(userId: string): RawBuilder<unknown> {
  return sql`(
    select id, device_record_id, taken_at from entries where ${ownedBy(userId)} and source = 'device'
    union all
    select id, device_record_id, taken_at from hidden_entries where ${ownedBy(userId)}
  ) as records`;
}

/** Follows deletions made on the health platform. */
export function removeDeviceRecords(
  db: Db,
  userId: string,
  recordIds: string[],
  now: Date,
): Promise<number> {
  // Parts are numbered, and ':' sorts just after the digits. The offset keeps this a look-up per id.
  const ids = sql<{ id: string }>`
    select found.id
    from unnest(${recordIds}::text[]) as gone (record_id)
    cross join lateral (
      select id from ${deviceRecordsOf(userId)}
      where device_record_id between record_id and record_id || ${`${PART_MARK}:`}
        and (device_record_id = record_id or starts_with(device_record_id, record_id || ${PART_MARK}))
      offset 0
    ) as found`;
  return db.transaction().execute((trx) => withdraw(trx, userId, ids, now));
}

/** Removes every device entry that did not come from a file. Call it inside a transaction. */
export function removeSyncedEntries(trx: Db, userId: string, now: Date): Promise<number> {
  const ids = sql<{ id: string }>`
    select id from ${deviceRecordsOf(userId)}
    where not starts_with(coalesce(device_record_id, ''), ${FILE_RECORD_PREFIX})
    order by taken_at`;
  return withdraw(trx, userId, ids, now);
}
