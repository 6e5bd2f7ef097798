import { sql } from 'kysely';
import { JOIN_EARLY_MINUTES } from '@/core/calls/room';
import { overlap, spanFrom } from '@/core/consults/hours';
import type { LiveSession, SessionPlan } from '@/core/liveSessions/session';
import { DAY_MS, MINUTE_MS, msBetween } from '@/core/time';
import { lockUser } from '@/server/accounts/users';
import { listBusyTimes } from '@/server/consults/slots';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';

const MAX_DAYS_AHEAD = 60;
const MAX_PLANNED = 20;

/** Those under way or to come, soonest first. */
export function listSessions(db: Db, readerId: string, now: Date): Promise<LiveSession[]> {
  const heldSeats = sql`call_seats where room_id = live_sessions.room_id and held_until > ${now}`;
  return db
    .selectFrom('liveSessions')
    .innerJoin('users', 'users.id', 'hostId')
    .selectAll('liveSessions')
    .select([
      'name as hostName',
      sql<number>`(select count(*) from ${heldSeats} and not is_host and user_id <> ${readerId})`.as(
        'seatsTaken',
      ),
      sql<boolean>`exists (select from ${heldSeats} and is_host)`.as('isHostPresent'),
    ])
    .where('end', '>', now.toISOString())
    .orderBy('start')
    .execute();
}

export async function scheduleSession(
  db: Db,
  hostId: string,
  { title, start, minutes, seats }: SessionPlan,
  now: Date,
): Promise<Pick<LiveSession, 'id' | 'roomId'>> {
  const lead = msBetween(now, start);
  // A host who picks "now" needs a moment to finish the form.
  if (lead < -JOIN_EARLY_MINUTES * MINUTE_MS || lead > MAX_DAYS_AHEAD * DAY_MS) {
    throw new Refusal(400, 'invalid', `Pick a start within the next ${MAX_DAYS_AHEAD} days.`);
  }

  const span = spanFrom(start, minutes);
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, hostId);
    const planned = await trx
      .selectFrom('liveSessions')
      .select('id')
      .where('hostId', '=', hostId)
      .where('end', '>', now.toISOString())
      .execute();
    if (planned.length >= MAX_PLANNED) {
      throw new Refusal(409, 'too_many', `You can have ${MAX_PLANNED} sessions planned at once.`);
    }
    if ((await listBusyTimes(trx, [hostId], now)).some((busy) => overlap(busy, span))) {
      throw new Refusal(409, 'busy', 'A consult or another session holds that time. Pick another.');
    }
    return trx
      .insertInto('liveSessions')
      .values({ hostId, title, seats, ...span })
      .returning(['id', 'roomId'])
      .executeTakeFirstOrThrow();
  });
}

export function cancelSession(db: Db, hostId: string, id: string): Promise<{ roomId: string }> {
  return db
    .deleteFrom('liveSessions')
    .where('id', '=', id)
    .where('hostId', '=', hostId)
    .returning('roomId')
    .executeTakeFirstOrThrow(() => notFound('session'));
}
