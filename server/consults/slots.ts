import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Coach, Specialty } from '@/core/coaches/coach';
import { soonestFirst, type HoursRange, type Span } from '@/core/consults/hours';
import { freeStarts, type Openings } from '@/core/consults/slots';
import type { Db } from '@/server/database/connect';

export function listBookableCoaches(
  db: Db,
  filter: { id?: string; specialty?: Specialty },
): Promise<(Coach & { timezone: string; hours: HoursRange[] })[]> {
  return db
    .selectFrom('coachProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'name', 'specialty', 'bio', 'timezone'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('coachHours')
          .select(['weekday', 'from', 'to'])
          .whereRef('coachId', '=', 'users.id'),
      ).as('hours'),
    )
    .where((where) => where.and({ ...filter, approval: 'approved' }))
    .orderBy('name')
    .execute();
}

/** When these people are taken from now on: coaching, being coached or hosting. */
export function listBusyTimes(
  db: Db,
  userIds: string[],
  now: Date,
): Promise<(Span & { userId: string })[]> {
  const consults = db.selectFrom('consults').where('end', '>', now.toISOString());
  const sessions = db.selectFrom('liveSessions').where('end', '>', now.toISOString());
  return consults
    .select(['coachId as userId', 'start', 'end'])
    .where('coachId', 'in', userIds)
    .where('holdsSlot', '=', true)
    .unionAll(
      consults
        .select(['memberId as userId', 'start', 'end'])
        .where('memberId', 'in', userIds)
        .where('cancelledBy', 'is', null),
    )
    .unionAll(sessions.select(['hostId as userId', 'start', 'end']).where('hostId', 'in', userIds))
    .execute();
}

/** The slots in which both a coach and this member are free, soonest first. */
export async function listOpenings(
  db: Db,
  memberId: string,
  specialty: Specialty | undefined,
  now: Date,
): Promise<Openings> {
  const coaches = (await listBookableCoaches(db, { specialty })).filter(
    ({ id }) => id !== memberId,
  );
  const busyTimes = await listBusyTimes(db, [memberId, ...coaches.map(({ id }) => id)], now);
  const slots = coaches.flatMap(({ id: coachId, hours, timezone }) => {
    const busy = busyTimes.filter(({ userId }) => userId === coachId || userId === memberId);
    return freeStarts(hours, timezone, busy, now).map((start) => ({ coachId, start }));
  });
  return { slots: soonestFirst(slots), coaches };
}
