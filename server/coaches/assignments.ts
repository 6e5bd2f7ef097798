import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import type { MyCoach } from '@/core/coaches/coach';
import type { Db } from '@/server/database/connect';
import { notFound } from '@/server/http/refusal';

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
    // Passes over a coach who is being retired at this moment.
    .forShare()
    .executeTakeFirst();
  if (coach) await assignCoach(db, memberId, coach.userId, now);
}

export async function endAssignment(db: Db, memberId: string, coachId: string): Promise<void> {
  await db
    .deleteFrom('assignments')
    .where('memberId', '=', memberId)
    .where('coachId', '=', coachId)
    .returning('coachId')
    .executeTakeFirstOrThrow(() => notFound('coach'));
}

export function listCoachesOf(db: Db, memberId: string): Promise<MyCoach[]> {
  return db
    .selectFrom('assignments')
    .innerJoin('users', 'users.id', 'coachId')
    .leftJoin('coachProfiles', 'userId', 'coachId')
    .select(['id', 'name', 'specialty', 'bio', 'isNew'])
    .where('memberId', '=', memberId)
    .orderBy('name')
    .execute();
}

const MAX_LISTED_WAITING = 50;

/** The oldest accounts first. */
export function listWaitingMembers(db: Db): Promise<Pick<Person, 'id' | 'name'>[]> {
  return db
    .selectFrom('users')
    .leftJoin('assignments', 'memberId', 'users.id')
    .select(['id', 'name'])
    .where('sharesLogs', '=', true)
    .where('coachId', 'is', null)
    .orderBy('createdAt')
    .limit(MAX_LISTED_WAITING)
    .execute();
}
