import type { HoursRange } from '@/core/consults/hours';
import { lockUser } from '@/server/accounts/users';
import { listBookableCoaches } from '@/server/consults/slots';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

export function readHours(db: Db, coachId: string): Promise<HoursRange[]> {
  return db
    .selectFrom('coachHours')
    .select(['weekday', 'from', 'to'])
    .where('coachId', '=', coachId)
    .orderBy('from')
    .execute();
}

/** Consults that are already booked stay. */
export async function publishHours(db: Db, coachId: string, hours: HoursRange[]): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, coachId);
    const [coach] = await listBookableCoaches(trx, { id: coachId });
    if (!coach) {
      throw new Refusal(
        403,
        'not_approved',
        'Only a coach with an approved specialty can be booked.',
      );
    }
    await trx.deleteFrom('coachHours').where('coachId', '=', coachId).execute();
    if (hours.length > 0) {
      await trx
        .insertInto('coachHours')
        .values(hours.map((range) => ({ ...range, coachId })))
        .execute();
    }
  });
}
