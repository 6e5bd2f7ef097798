import type { Profile, User } from '@/core/accounts/user';
import type { UserRow } from '@/server/accounts/tables';
import { lockUser } from '@/server/accounts/users';
import { planOf } from '@/server/billing/plan';
import { assignFirstCoach, hasCoach } from '@/server/coaches/assignments';
import type { Db } from '@/server/database/connect';

export async function describeUser(db: Db, user: UserRow, now: Date): Promise<User> {
  return {
    ...user,
    onboarded: user.name !== '' && user.conditions.length > 0,
    plan: await planOf(db, user.id, now),
    hasCoach: await hasCoach(db, user.id),
  };
}

export async function updateProfile(
  db: Db,
  user: UserRow,
  changes: Partial<Profile>,
  now: Date,
): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return user;
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, user.id);
    const updated = await trx
      .updateTable('users')
      .set(changes)
      .where('id', '=', user.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (changes.sharesLogs) await assignFirstCoach(trx, user.id, now);
    return updated;
  });
}
