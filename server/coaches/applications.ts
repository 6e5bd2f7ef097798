import { sql } from 'kysely';
import type { Application, Approval, RosterCoach } from '@/core/coaches/coach';
import { lockUser } from '@/server/accounts/users';
import { clearCoachCalendar } from '@/server/consults/cancel';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';

export async function findApplication(
  db: Db,
  userId: string,
): Promise<(Application & { approval: Approval }) | null> {
  return (
    (await db
      .selectFrom('coachProfiles')
      .select(['specialty', 'bio', 'approval'])
      .where('userId', '=', userId)
      .executeTakeFirst()) ?? null
  );
}

/** An approved coach may reword the bio, but not claim a specialty that nobody has checked. */
export async function applyToCoach(
  db: Db,
  userId: string,
  application: Application,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const earlier = await findApplication(trx, userId);
    if (earlier?.approval === 'approved') {
      if (earlier.specialty !== application.specialty) {
        throw new Refusal(409, 'approved', 'An approved specialty cannot be changed.');
      }
      await trx
        .updateTable('coachProfiles')
        .set({ bio: application.bio })
        .where('userId', '=', userId)
        .execute();
      return;
    }
    const profile = { ...application, approval: 'waiting' as const, appliedAt: now.toISOString() };
    await trx
      .insertInto('coachProfiles')
      .values({ ...profile, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(profile))
      .execute();
  });
}

/** Applicants, coaches and admins, with the longest wait first. */
export function listRoster(db: Db): Promise<RosterCoach[]> {
  return db
    .selectFrom('users')
    .leftJoin('coachProfiles', 'userId', 'users.id')
    .select(['id', 'name', 'specialty', 'bio', 'approval'])
    .select(sql<boolean>`role <> 'member'`.as('canCoach'))
    .select(
      sql<number>`(select count(*) from assignments where coach_id = users.id)`.as('memberCount'),
    )
    .where((where) => where('role', '<>', 'member').or('approval', '=', 'waiting'))
    .orderBy('appliedAt')
    .execute();
}

/**
 * Takes away coach mode, and with it every assignment and the calendar. Their members wait for
 * another coach. Gives those who have lost a consult.
 */
export async function retireCoach(trx: Db, coachId: string, now: Date): Promise<string[]> {
  await trx
    .updateTable('coachProfiles')
    .set({ approval: 'declined' })
    .where('userId', '=', coachId)
    .execute();
  await trx
    .updateTable('users')
    .set({ role: 'member' })
    .where('id', '=', coachId)
    .where('role', '=', 'coach')
    .execute();
  await trx.deleteFrom('assignments').where('coachId', '=', coachId).execute();
  return clearCoachCalendar(trx, coachId, now);
}

/** Gives the members who have lost a consult. */
export async function decideApplication(
  db: Db,
  userId: string,
  isApproved: boolean,
  now: Date,
): Promise<string[]> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    if (!(await findApplication(trx, userId))) throw notFound('application');
    if (!isApproved) return retireCoach(trx, userId, now);
    await trx
      .updateTable('coachProfiles')
      .set({ approval: 'approved' })
      .where('userId', '=', userId)
      .execute();
    await trx
      .updateTable('users')
      .set({ role: 'coach' })
      .where('id', '=', userId)
      .where('role', '=', 'member')
      .execute();
    return [];
  });
}
