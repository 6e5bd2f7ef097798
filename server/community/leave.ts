import { lockUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';

/** Takes a member off every board and feed at once. Deleting their user row removes the rest. */
export async function leaveCommunity(trx: Db, userId: string, now: Date): Promise<void> {
  await lockUser(trx, userId);
  await trx.deleteFrom('cases').where('memberId', '=', userId).execute();
  await trx.deleteFrom('participations').where('userId', '=', userId).execute();
  await trx.deleteFrom('circleMembers').where('userId', '=', userId).execute();
  await trx.deleteFrom('blocks').where('blockedId', '=', userId).execute();
  await trx.deleteFrom('communityProfiles').where('userId', '=', userId).execute();
  await trx
    .updateTable('posts')
    .set({ deletedAt: now.toISOString(), text: '' })
    .where('authorId', '=', userId)
    .execute();
  // What they reported may still be dangerous, so the report stays, with nothing of theirs in it.
  await trx
    .updateTable('reports')
    .set({ reporterId: null, note: '' })
    .where('reporterId', '=', userId)
    .execute();
}
