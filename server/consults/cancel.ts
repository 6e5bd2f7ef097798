import { cancellingFreesSlot, isActive, sideOf, type Consult } from '@/core/consults/consult';
import { lockUser } from '@/server/accounts/users';
import { findConsult, listConsults } from '@/server/consults/read';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';

async function markCancelled(
  db: Db,
  consult: Consult,
  userId: string,
  holdsSlot: boolean,
): Promise<void> {
  await db
    .updateTable('consults')
    .set({ cancelledBy: sideOf(consult, userId), holdsSlot })
    .where('id', '=', consult.id)
    .where('cancelledBy', 'is', null)
    .execute();
}

/** Gives the consult as it was. Cancelling again changes nothing. */
export async function cancelConsult(
  db: Db,
  userId: string,
  id: string,
  now: Date,
): Promise<Consult> {
  const consult = await findConsult(db, userId, { id }, now);
  if (!consult) throw notFound('consult');
  if (consult.state !== 'booked' && consult.state !== 'cancelled') {
    throw new Refusal(409, 'too_late', 'This consult can no longer be cancelled.');
  }
  await markCancelled(db, consult, userId, !cancellingFreesSlot(consult.start, now));
  return consult;
}

/** Cancels all that a user has to come on one side, frees the slots, and gives who to tell. */
export async function cancelConsultsAs(
  trx: Db,
  side: 'member' | 'coach',
  userId: string,
  now: Date,
): Promise<string[]> {
  await lockUser(trx, userId);
  const consults = (await listConsults(trx, userId, now)).filter(
    (consult) => sideOf(consult, userId) === side && isActive(consult, now),
  );
  for (const consult of consults) await markCancelled(trx, consult, userId, false);
  return consults.map(({ memberId, coachId }) => (side === 'coach' ? memberId : coachId));
}

/** For someone who no longer coaches. Gives the members who have lost a consult. */
export async function clearCoachCalendar(trx: Db, coachId: string, now: Date): Promise<string[]> {
  const memberIds = await cancelConsultsAs(trx, 'coach', coachId, now);
  await trx.deleteFrom('coachHours').where('coachId', '=', coachId).execute();
  await trx
    .deleteFrom('liveSessions')
    .where('hostId', '=', coachId)
    .where('end', '>', now.toISOString())
    .execute();
  return memberIds;
}
