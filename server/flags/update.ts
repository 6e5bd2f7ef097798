import { entriesOfType } from '@/core/entries/entry';
import { alertFor } from '@/core/glucose/alerts';
import type { Db } from '@/server/database/connect';
import type { EntryChanges } from '@/server/entries/changes';

/** Each low or high entered by hand has a flag, for as long as that reading stands. */
export async function updateFlags(
  trx: Db,
  userId: string,
  { added, removed }: EntryChanges,
  _now: Date,
): Promise<void> {
  const withdrawn = entriesOfType(removed, 'glucose').map((reading) => reading.id);
  if (withdrawn.length > 0) {
    await trx
      .deleteFrom('flags')
      .where('userId', '=', userId)
      .where('entryId', 'in', withdrawn)
      .execute();
  }

  const raised = entriesOfType(added, 'glucose').flatMap(({ id, source, takenAt, value }) => {
    const side = alertFor(value.mgdl);
    if (!side || source === 'device') return [];
    return { userId, entryId: id, side, mgdl: value.mgdl, firstAt: takenAt, lastAt: takenAt };
  });
  if (raised.length > 0) await trx.insertInto('flags').values(raised).execute();
}
