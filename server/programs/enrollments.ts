import type { Person } from '@/core/accounts/user';
import { isOngoing, type Enrollment, type EnrollmentState } from '@/core/programs/enrollment';
import { localDay } from '@/core/time';
import { lockUser } from '@/server/accounts/users';
import { requirePremium } from '@/server/billing/plan';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';
import { findProgram } from '@/server/programs/catalogue';
import { dropInvitation } from '@/server/programs/invitations';
import { listEnrollments } from '@/server/programs/progress';

/** Refuses what the member's plan does not cover, and says whether this will rest on Premium. */
async function checkPlan(
  trx: Db,
  userId: string,
  programId: string,
  now: Date,
): Promise<{ needsPremium: boolean }> {
  const program = await findProgram(trx, programId);
  if (program.premium) {
    await requirePremium(trx, userId, now, 'This program needs Premium.');
    return { needsPremium: true };
  }

  const otherFree = await trx
    .selectFrom('enrollments')
    .innerJoin('programs', 'programs.id', 'programId')
    .select('title')
    .where('userId', '=', userId)
    .where('programId', '<>', programId)
    .where('state', 'in', ['active', 'paused'])
    .where('needsPremium', '=', false)
    .executeTakeFirst();
  if (!otherFree) return { needsPremium: false };

  await requirePremium(
    trx,
    userId,
    now,
    `The free plan has one program at a time. Finish or leave “${otherFree.title}” first, or get Premium.`,
  );
  return { needsPremium: true };
}

export async function joinProgram(
  db: Db,
  member: Person,
  programId: string,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, member.id);
    const { needsPremium } = await checkPlan(trx, member.id, programId, now);
    const today = localDay(now, member.timezone);
    await trx
      .insertInto('enrollments')
      .values({
        userId: member.id,
        programId,
        state: 'active',
        startDate: today,
        markDate: today,
        markDay: 1,
        needsPremium,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await dropInvitation(trx, member.id, programId);
  });
}

async function lockOngoing(trx: Db, member: Person, id: string, now: Date): Promise<Enrollment> {
  await lockUser(trx, member.id);
  const enrollment = (await listEnrollments(trx, member, now)).find(
    (candidate) => candidate.id === id,
  );
  if (!enrollment) throw notFound('program');
  if (!isOngoing(enrollment)) throw new Refusal(409, 'finished', 'You have finished this program.');
  return enrollment;
}

export async function changeEnrollment(
  db: Db,
  member: Person,
  id: string,
  state: EnrollmentState,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { day, dayCount, programId } = await lockOngoing(trx, member, id, now);
    if (state === 'completed' && day < dayCount) {
      throw new Refusal(409, 'too_early', 'A program can be finished on its last day.');
    }
    const plan = state === 'active' ? await checkPlan(trx, member.id, programId, now) : {};
    await trx
      .updateTable('enrollments')
      .set({ state, markDate: localDay(now, member.timezone), markDay: day, ...plan })
      .where('id', '=', id)
      .execute();
  });
}

interface Tick {
  id: string;
  taskId: string;
  isDone: boolean;
}

export async function tickTask(
  db: Db,
  member: Person,
  { id, taskId, isDone }: Tick,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const enrollment = await lockOngoing(trx, member, id, now);
    if (enrollment.state === 'paused') {
      throw new Refusal(409, 'paused', 'Resume the program first.');
    }
    const { tasks } = await findProgram(trx, enrollment.programId);
    if (!tasks.some((task) => task.id === taskId && task.day <= enrollment.day)) {
      throw notFound('task');
    }

    const others = enrollment.completedTaskIds.filter((other) => other !== taskId);
    await trx
      .updateTable('enrollments')
      .set({ completedTaskIds: isDone ? [...others, taskId] : others })
      .where('id', '=', id)
      .execute();
  });
}
