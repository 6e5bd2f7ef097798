import {
  BOOK_AHEAD_HOURS,
  CONSULT_MINUTES,
  isTooSoonToBook,
  type Booking,
  type Consult,
} from '@/core/consults/consult';
import { overlap, spanFrom } from '@/core/consults/hours';
import { freeStarts } from '@/core/consults/slots';
import { lockUser } from '@/server/accounts/users';
import { requirePremium } from '@/server/billing/plan';
import { assignCoach } from '@/server/coaches/assignments';
import { findConsult } from '@/server/consults/read';
import { listBookableCoaches, listBusyTimes } from '@/server/consults/slots';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';

async function requireFreeSlot(
  trx: Db,
  memberId: string,
  { coachId, start }: Booking,
  now: Date,
): Promise<void> {
  if (isTooSoonToBook(start, now)) {
    throw new Refusal(409, 'too_soon', `Book at least ${BOOK_AHEAD_HOURS} hours ahead.`);
  }

  const [coach] = await listBookableCoaches(trx, { id: coachId });
  if (!coach || coach.id === memberId) throw notFound('coach');
  if (!freeStarts(coach.hours, coach.timezone, [], now).includes(start)) {
    throw new Refusal(409, 'not_offered', `${coach.name} does not offer that time. Pick another.`);
  }

  const busy = await listBusyTimes(trx, [memberId, coachId], now);
  const clashes = busy.filter((span) => overlap(span, spanFrom(start, CONSULT_MINUTES)));
  if (clashes.some(({ userId }) => userId === memberId)) {
    throw new Refusal(409, 'already_booked', 'You already have a consult at that time.');
  }
  if (clashes.length > 0) throw new Refusal(409, 'slot_gone', 'That time has gone. Pick another.');
}

export async function bookConsult(
  db: Db,
  memberId: string,
  booking: Booking,
  now: Date,
): Promise<Consult> {
  const { coachId, start, shareLogs } = booking;
  await requirePremium(db, memberId, now, 'Consults are part of Premium.');
  return db.transaction().execute(async (trx) => {
    // In one order, so that two coaches who book each other cannot deadlock.
    for (const userId of [memberId, coachId].sort()) await lockUser(trx, userId);
    await requireFreeSlot(trx, memberId, booking, now);
    const { id } = await trx
      .insertInto('consults')
      .values({ memberId, coachId, ...spanFrom(start, CONSULT_MINUTES) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await assignCoach(trx, memberId, coachId, now);
    if (shareLogs) {
      await trx.updateTable('users').set({ sharesLogs: true }).where('id', '=', memberId).execute();
    }
    const consult = await findConsult(trx, memberId, { id }, now);
    if (!consult) throw notFound('consult');
    return consult;
  });
}
