import { sql } from 'kysely';
import { dueNudges, fixedTipFor, NUDGE_TIME, type Nudge } from '@/core/aiCoach/nudge';
import { atLocalTime } from '@/core/time';
import { isReported } from '@/server/aiCoach/reports';
import type { Db } from '@/server/database/connect';

/** A week's worth, with its summary. */
const LISTED_NUDGES = 8;

/** Gives every member what is due, as a fixed tip. It never waits for the AI. */
export async function deliverNudges(db: Db, now: Date): Promise<void> {
  const zones = await db.selectFrom('users').select('timezone').distinct().execute();
  for (const { timezone } of zones) {
    for (const slot of dueNudges(now, timezone)) {
      // Someone who joined since Sunday has no week to sum up.
      const joinedBy = slot.kind === 'summary' ? atLocalTime(slot.date, NUDGE_TIME, timezone) : now;
      await sql`
        insert into nudges (user_id, date, kind, text, created_at, ask_ai_at)
        select id, ${slot.date}, ${slot.kind}, ${fixedTipFor(slot)}, ${now}, ${now}
        from users
        where timezone = ${timezone} and created_at <= ${joinedBy}
          and role = 'member' and name <> '' and deleted_requested_at is null
          and not exists (
            select from nudges where user_id = users.id and date = ${slot.date} and kind = ${slot.kind}
          )
        order by id
        on conflict do nothing
      `.execute(db);
    }
  }
}

/** Newest first. */
export function listNudges(db: Db, userId: string): Promise<Nudge[]> {
  return db
    .selectFrom('nudges')
    .select(['id', 'date', 'kind', 'text', 'isFixed', 'createdAt', 'readAt', isReported('nudges')])
    .where('userId', '=', userId)
    .orderBy('date', 'desc')
    .orderBy('kind')
    .limit(LISTED_NUDGES)
    .execute();
}

export async function markNudgesRead(db: Db, userId: string, now: Date): Promise<void> {
  await db
    .updateTable('nudges')
    .set({ readAt: now.toISOString() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();
}
