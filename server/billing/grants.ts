import { periodOfDays } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import { lockUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

/** Ended grants stay, because a premium program counts the days that they covered. */
export async function endGrant(db: Db, userId: string, now: Date): Promise<void> {
  const endsAt = now.toISOString();
  await db
    .updateTable('premiumGrants')
    .set({ endsAt })
    .where('userId', '=', userId)
    .where('endsAt', '>', endsAt)
    .execute();
}

/** Gives premium to the end of the member's own `lastDay`, in place of any earlier grant. */
export async function grantPremium(
  db: Db,
  member: UserRow,
  lastDay: string,
  now: Date,
): Promise<void> {
  const grant = {
    userId: member.id,
    startsAt: now.toISOString(),
    endsAt: periodOfDays(lastDay, lastDay, member.timezone).to,
  };
  if (grant.endsAt <= grant.startsAt) {
    throw new Refusal(400, 'invalid', 'That date has already passed.');
  }
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, member.id);
    await endGrant(trx, member.id, now);
    await trx.insertInto('premiumGrants').values(grant).execute();
  });
}
