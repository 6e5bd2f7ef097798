import { sql } from 'kysely';
import type { Db } from '@/server/database/connect';

export async function hasCoach(db: Db, memberId: string): Promise<boolean> {
  const assignment = await db
    .selectFrom('assignments')
    .select('coachId')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return assignment !== undefined;
}

export async function assignCoach(
  db: Db,
  memberId: string,
  coachId: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('assignments')
    .values({ memberId, coachId, assignedAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** So that flags reach someone: the doctor with the fewest members, or else such a nutritionist. */
export async function assignFirstCoach(db: Db, memberId: string, now: Date): Promise<void> {
  if (await hasCoach(db, memberId)) return;
  const coach = await db
    .selectFrom('coachProfiles')
    .select('userId')
    .where('approval', '=', 'approved')
    .where('specialty', 'in', ['doctor', 'nutrition'])
    .where('userId', '<>', memberId)
    .orderBy(sql`specialty = 'doctor'`, 'desc')
    .orderBy(sql`(select count(*) from assignments where coach_id = user_id)`)
    .limit(1)
    .executeTakeFirst();
  if (coach) await assignCoach(db, memberId, coach.userId, now);
}
