import { entriesOfType, type EntryOf } from '@/core/entries/entry';
import { alertFor } from '@/core/glucose/alerts';
import type { Db } from '@/server/database/connect';
import type { EntryChanges } from '@/server/entries/changes';
import { updateEpisodeFlags } from '@/server/flags/episodes';

type Reading = EntryOf<'glucose'>;

/** Leaves out a reading whose time and figure are also among `others`: its note was edited. */
function without(readings: Reading[], others: Reading[]): Reading[] {
  const factsOf = ({ id, takenAt, value }: Reading): string => `${id} ${takenAt} ${value.mgdl}`;
  const same = new Set(others.map(factsOf));
  return readings.filter((reading) => !same.has(factsOf(reading)));
}

/** Each low or high entered by hand has a flag, for as long as that reading stands. */
async function updateFlagsByHand(trx: Db, userId: string, changes: EntryChanges): Promise<void> {
  const isByHand = (reading: Reading): boolean => reading.source !== 'device';
  const added = entriesOfType(changes.added, 'glucose').filter(isByHand);
  const removed = entriesOfType(changes.removed, 'glucose').filter(isByHand);

  const withdrawn = without(removed, added).map((reading) => reading.id);
  if (withdrawn.length > 0) {
    await trx
      .deleteFrom('flags')
      .where('userId', '=', userId)
      .where('entryId', 'in', withdrawn)
      .execute();
  }

  const raised = without(added, removed).flatMap(({ id, takenAt, value }) => {
    const side = alertFor(value.mgdl);
    if (!side) return [];
    return { userId, entryId: id, side, mgdl: value.mgdl, firstAt: takenAt, lastAt: takenAt };
  });
  if (raised.length > 0) await trx.insertInto('flags').values(raised).execute();
}

export async function updateFlags(
  trx: Db,
  userId: string,
  changes: EntryChanges,
  now: Date,
): Promise<void> {
  await updateFlagsByHand(trx, userId, changes);
  await updateEpisodeFlags(trx, userId, 'low', changes, now);
  await updateEpisodeFlags(trx, userId, 'high', changes, now);
}
