import { sql } from 'kysely';
import { randomAlias } from '@/server/community/aliases';
import type { ProfileRow } from '@/server/community/tables';
import type { Db } from '@/server/database/connect';

/** A member gets an alias the first time that one is needed. */
export async function ensureProfile(db: Db, userId: string): Promise<ProfileRow> {
  const profile = await db
    .selectFrom('communityProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (profile) return profile;
  // If the alias is taken nothing is inserted, and the next round draws another.
  await db
    .insertInto('communityProfiles')
    .values({ userId, name: randomAlias() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return ensureProfile(db, userId);
}

export async function acceptTerms(db: Db, userId: string, now: Date): Promise<void> {
  const { termsAcceptedAt } = await ensureProfile(db, userId);
  if (termsAcceptedAt) return;
  await db
    .updateTable('communityProfiles')
    .set({ termsAcceptedAt: now.toISOString() })
    .where('userId', '=', userId)
    .execute();
}

/** False if someone else has the name. */
export async function claimName(
  trx: Db,
  userId: string,
  claim: Pick<ProfileRow, 'name' | 'isAlias'>,
): Promise<boolean> {
  // Of two people who ask for one name at once, the second must see that it is taken.
  await sql`select pg_advisory_xact_lock(hashtext(lower(${claim.name})))`.execute(trx);
  const holder = await trx
    .selectFrom('communityProfiles')
    .select('userId')
    .where(sql<boolean>`lower(name) = lower(${claim.name})`)
    .executeTakeFirst();
  if (holder && holder.userId !== userId) return false;
  await trx.updateTable('communityProfiles').set(claim).where('userId', '=', userId).execute();
  return true;
}

export async function giveNewAlias(trx: Db, userId: string): Promise<void> {
  const isClaimed = await claimName(trx, userId, { name: randomAlias(), isAlias: true });
  if (!isClaimed) await giveNewAlias(trx, userId);
}
