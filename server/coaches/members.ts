import { sql } from 'kysely';
import type { CoachedMember } from '@/core/coaches/coach';
import { LOW_BELOW_MGDL, VERY_LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import type { Db } from '@/server/database/connect';

/** Most urgent first: an open flag below 54, then below 70, then above 250, then the rest. */
export async function listCoachedMembers(db: Db, coachId: string): Promise<CoachedMember[]> {
  const { rows } = await sql<CoachedMember>`
    select users.id, users.name, latest.value as last_glucose, latest.taken_at as last_glucose_at,
           open.count as open_flags,
           case when open.lowest < ${LOW_BELOW_MGDL} then open.lowest else open.highest end as worst_mgdl
    from assignments
    join users on users.id = assignments.member_id and users.shares_logs
    left join lateral (
      select value, taken_at from entries
      where user_id = users.id and type = 'glucose'
      order by taken_at desc limit 1
    ) as latest on true
    cross join lateral (
      select count(*), min(mgdl) as lowest, max(mgdl) as highest from flags
      where user_id = users.id and seen_at is null
    ) as open
    where assignments.coach_id = ${coachId}
    order by
      case when open.lowest < ${VERY_LOW_BELOW_MGDL} then 1
           when open.lowest < ${LOW_BELOW_MGDL} then 2
           when open.count > 0 then 3
           else 4 end,
      users.name, users.id
  `.execute(db);
  return rows;
}
