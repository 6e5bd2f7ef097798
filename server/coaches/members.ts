import { sql } from 'kysely';
import { MAX_LISTED_FLAGS, type CoachedMember, type MemberDetail } from '@/core/coaches/member';
import { LOW_BELOW_MGDL, VERY_LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import type { UserRow } from '@/server/accounts/tables';
import { planOf } from '@/server/billing/plan';
import type { Db } from '@/server/database/connect';

/** Counts no more open flags than the member's page lists, so that years of them cost nothing. */
export async function listCoachedMembers(db: Db, coachId: string): Promise<CoachedMember[]> {
  const openFlags = sql`flags where user_id = users.id and seen_at is null`;
  const { rows } = await sql<CoachedMember>`
    select users.id, users.name, latest.value as last_glucose, latest.taken_at as last_glucose_at,
           open.count as open_flags,
           case when open.lowest < ${LOW_BELOW_MGDL} then open.lowest
             else (select max(mgdl) from ${openFlags}) end as worst_mgdl
    from assignments
    join users on users.id = assignments.member_id and users.shares_logs
    left join lateral (
      select value, taken_at from entries
      where user_id = users.id and type = 'glucose'
      order by taken_at desc limit 1
    ) as latest on true
    cross join lateral (
      select count(*), min(mgdl) as lowest
      from (select mgdl from ${openFlags} order by mgdl limit ${MAX_LISTED_FLAGS}) as counted
    ) as open
    where assignments.coach_id = ${coachId}
    order by open.lowest < ${VERY_LOW_BELOW_MGDL} desc nulls last,
             open.lowest < ${LOW_BELOW_MGDL} desc, users.name, users.id
  `.execute(db);
  return rows;
}

export async function describeMember(db: Db, member: UserRow, now: Date): Promise<MemberDetail> {
  const flags = await db
    .selectFrom('flags')
    .select(['id', 'mgdl', 'firstAt', 'lastAt'])
    .where('userId', '=', member.id)
    .where('seenAt', 'is', null)

    // Spelled as in its index, so that only the listed flags are read.
    .orderBy(sql`mgdl < ${sql.lit(VERY_LOW_BELOW_MGDL)}`, 'desc')
    .orderBy(sql`side = 'low'`, 'desc')
    .orderBy('lastAt', 'desc')
    .limit(MAX_LISTED_FLAGS)
    .execute();
  return { ...member, flags, plan: await planOf(db, member.id, now) };
}

/** By id, so that a flag raised while the coach was reading stays open. */
export async function markFlagsSeen(
  db: Db,
  memberId: string,
  flagIds: string[],
  now: Date,
): Promise<void> {
  await db
    .updateTable('flags')
    .set({ seenAt: now.toISOString() })
    .where('userId', '=', memberId)
    .where('id', 'in', flagIds)
    .execute();
}
