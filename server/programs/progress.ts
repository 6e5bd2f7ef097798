import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import { entitlementOf, premiumPeriods } from '@/core/billing/entitlement';
import { isOngoing, programDay, type Enrollment } from '@/core/programs/enrollment';
import { DAYS_A_WEEK, type Task } from '@/core/programs/program';
import { localDay } from '@/core/time';
import { billingFacts } from '@/server/billing/plan';
import type { Db } from '@/server/database/connect';

/** Newest first. The day, and a pause for want of Premium, are derived here and never stored. */
export async function listEnrollments(db: Db, member: Person, now: Date): Promise<Enrollment[]> {
  const rows = await db
    .selectFrom('enrollments')
    .innerJoin('programs', 'programs.id', 'programId')
    .selectAll('enrollments')
    .select(['title', 'weeks'])
    // The tasks are large, and only those of an active program are needed.
    .select(sql<Task[]>`case when state = 'active' then tasks else '[]' end`.as('tasks'))
    .where('userId', '=', member.id)
    .where('state', '<>', 'left')
    .orderBy('startDate', 'desc')
    .orderBy('title')
    .execute();
  if (rows.length === 0) return [];

  const facts = await billingFacts(db, member.id);
  const isFree = entitlementOf(facts, now).plan === 'free';
  const calendar = {
    today: localDay(now, member.timezone),
    zone: member.timezone,
    premium: premiumPeriods(facts),
  };

  return rows.map((row) => {
    const dayCount = row.weeks * DAYS_A_WEEK;
    const day = Math.min(programDay(row, calendar), dayCount);
    const waitsForPremium = isFree && row.needsPremium && isOngoing(row);
    const state = waitsForPremium ? 'paused' : row.state;
    const todaysTasks = state === 'active' ? row.tasks.filter((task) => task.day === day) : [];
    return { ...row, state, waitsForPremium, day, dayCount, todaysTasks };
  });
}
