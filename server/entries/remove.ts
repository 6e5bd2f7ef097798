import { lockUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';
import { followEntryChanges } from '@/server/entries/effects';
import { findEntry } from '@/server/entries/read';

export async function deleteEntry(db: Db, userId: string, id: string, now: Date): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const entry = await findEntry(trx, userId, id);
    await trx.deleteFrom('entries').where('userId', '=', userId).where('id', '=', id).execute();
    await followEntryChanges(trx, userId, { added: [], removed: [entry] }, now);
  });
}
