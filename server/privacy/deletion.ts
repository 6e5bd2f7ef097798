import { retireCoach } from '@/server/coaches/applications';
import { leaveCommunity } from '@/server/community/leave';
import type { Db } from '@/server/database/connect';

/** Does at once whatever anyone could notice. The purge job removes the rest. */
export async function requestDeletion(db: Db, userId: string, now: Date): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('users')
      .set({
        deletedRequestedAt: now.toISOString(),
        role: 'member',
        name: '',
        sharesLogs: false,
        aiConsent: false,
      })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
    // Without these, the same person signs in to a new account, which can claim their purchases.
    await trx.deleteFrom('identities').where('userId', '=', userId).execute();
    await trx.deleteFrom('subscriptions').where('userId', '=', userId).execute();

    await trx.deleteFrom('assignments').where('memberId', '=', userId).execute();
    await retireCoach(trx, userId);
    await leaveCommunity(trx, userId, now);
  });
}
