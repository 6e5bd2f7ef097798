import { updateChallengeTotals } from '@/server/challenges/steps';
import type { Db } from '@/server/database/connect';
import type { EntryChanges } from '@/server/entries/changes';
import { updateFlags } from '@/server/flags/update';
import { deletePhotosOfRemovedEntries } from '@/server/photos/store';

/** All that depends on entries, brought up to date in the transaction that changed them. */
export async function followEntryChanges(
  trx: Db,
  userId: string,
  changes: EntryChanges,
  now: Date,
): Promise<void> {
  await updateFlags(trx, userId, changes, now);
  await updateChallengeTotals(trx, userId, changes, now);
  await deletePhotosOfRemovedEntries(trx, userId, changes);
}
