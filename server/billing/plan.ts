import { sql, type RawBuilder } from 'kysely';
import type { Plan } from '@/core/accounts/user';
import { entitlementOf, type BillingFacts, type Entitlement } from '@/core/billing/entitlement';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

export async function billingFacts(
  db: Db,
  userId: string,
  boughtSince: RawBuilder<string> | string = '-infinity',
): Promise<BillingFacts> {
  return {
    purchases: await db
      .selectFrom('purchases')
      .selectAll()
      .where('userId', '=', userId)
      .where('purchasedAt', '>=', boughtSince)
      .execute(),
    grants: await db
      .selectFrom('premiumGrants')
      .select(['startsAt as from', 'endsAt as to'])
      .where('userId', '=', userId)
      .execute(),
  };
}

export async function readEntitlement(db: Db, userId: string, now: Date): Promise<Entitlement> {
  return entitlementOf(await billingFacts(db, userId), now);
}

export async function planOf(db: Db, userId: string, now: Date): Promise<Plan> {
  // Years of earlier charges cannot change the plan, and nearly every screen asks for it.
  const oldestUnexpired = sql<string>`(
    select min(purchased_at) from purchases where user_id = ${userId} and expires_at > ${now}
  )`;
  return entitlementOf(await billingFacts(db, userId, oldestUnexpired), now).plan;
}

/** Every gate goes through here. */
export async function requirePremium(
  db: Db,
  userId: string,
  now: Date,
  reason: string,
): Promise<void> {
  if ((await planOf(db, userId, now)) === 'free') {
    throw new Refusal(403, 'premium_required', reason);
  }
}
