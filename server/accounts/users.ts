import { sql } from 'kysely';
import type { Identity } from '@/server/accounts/identity';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';
import { notFound } from '@/server/http/refusal';

export function findOrCreateUser(
  db: Db,
  { issuer, subject }: Identity,
  now: Date,
): Promise<UserRow> {
  return db.transaction().execute(async (trx) => {
    // Two first sign-ins at once must make one account.
    await sql`select pg_advisory_xact_lock(hashtext(${issuer}), hashtext(${subject}))`.execute(trx);
    const known = await trx
      .selectFrom('identities')
      .innerJoin('users', 'users.id', 'identities.userId')
      .selectAll('users')
      .where('issuer', '=', issuer)
      .where('subject', '=', subject)
      .executeTakeFirst();
    if (known) return known;

    const user = await trx
      .insertInto('users')
      .values({ createdAt: now.toISOString() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await trx.insertInto('identities').values({ issuer, subject, userId: user.id }).execute();
    return user;
  });
}

/**
 * Makes other transactions that lock this user wait, so that a check and its write stay together.
 * Refuses once the account is deleted, so that a request under way cannot bring any of it back.
 */
export async function lockUser(trx: Db, userId: string): Promise<void> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('account'));
}
