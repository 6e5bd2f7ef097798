import { lockUser } from '@/server/accounts/users';
import { retireCoach } from '@/server/coaches/applications';
import { leaveCommunity } from '@/server/community/leave';
import { cancelConsultsAs } from '@/server/consults/cancel';
import type { Db } from '@/server/database/connect';

/**
 * Does at once whatever anyone could notice. The purge job removes the rest.
 * Gives those who have lost a consult.
 */
export async function requestDeletion(db: Db, userId: string, now: Date): Promise<string[]> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
    // Without these, the same person signs in to a new account, which can claim their purchases.
    await trx.deleteFrom('identities').where('userId', '=', userId).execute();
    await trx.deleteFrom('subscriptions').where('userId', '=', userId).execute();

    await trx.deleteFrom('assignments').where('memberId', '=', userId).execute();
    const coachIds = await cancelConsultsAs(trx, 'member', userId, now);
    const memberIds = await retireCoach(trx, userId, now);
    await leaveCommunity(trx, userId, now);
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
    return [...coachIds, ...memberIds];
  });
}
