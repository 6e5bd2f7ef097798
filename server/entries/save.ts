import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { type BatchResult, checkBatch } from '@/core/entries/batch';
import type { Entry } from '@/core/entries/entry';
import { lockUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';
import { followEntryChanges } from '@/server/entries/effects';
import { entriesOf } from '@/server/entries/read';

function isUnchanged(stored: Entry | undefined, sent: Entry): boolean {
  return (
    stored?.takenAt === sent.takenAt &&
    isDeepStrictEqual(stored.value, sent.value) &&
    (stored.note ?? '') === (sent.note ?? '') &&
    (stored.photoUrl ?? '') === (sent.photoUrl ?? '')
  );
}

async function writeEntries(trx: Db, userId: string, entries: Entry[]): Promise<void> {
  await sql`
    insert into entries (user_id, id, type, taken_at, source, value, note, photo_url, device_record_id, origin)
    select ${userId}, sent.*
    from jsonb_to_recordset(${JSON.stringify(entries)}) as sent (
      id uuid, type text, "takenAt" timestamptz, source text, value jsonb,
      note text, "photoUrl" text, "deviceRecordId" text, origin text
    )
    on conflict (user_id, id) do update
    set type = excluded.type, taken_at = excluded.taken_at, value = excluded.value,
        note = excluded.note, photo_url = excluded.photo_url
  `.execute(trx);
}

/** The one way in for entries. A known id is an edit, or a duplicate when nothing differs. */
export async function saveEntries(
  db: Db,
  userId: string,
  candidates: unknown[],
  now: Date,
): Promise<BatchResult> {
  const { valid, rejected } = checkBatch(candidates, now);
  const sent = new Map(valid.map((entry) => [entry.id, entry]));

  const saved = await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const known = await entriesOf(trx, userId)
      .where(sql<boolean>`id = any(${[...sent.keys()]})`)
      .execute();
    const stored = new Map(known.map((entry) => [entry.id, entry]));
    const added = [...sent.values()].filter((entry) => !isUnchanged(stored.get(entry.id), entry));
    if (added.length === 0) return 0;

    await writeEntries(trx, userId, added);
    const removed = added.flatMap((entry) => stored.get(entry.id) ?? []);
    await followEntryChanges(trx, userId, { added, removed }, now);
    return added.length;
  });

  return { saved, duplicates: valid.length - saved, rejected };
}
