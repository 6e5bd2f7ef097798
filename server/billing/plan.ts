import type { Plan } from '@/core/accounts/user';
import { entitlementOf, type BillingFacts, type Entitlement } from '@/core/billing/entitlement';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

export async function billingFacts(db: Db, userId: string): Promise<BillingFacts> {
  return {
    purchases: await db.selectFrom('purchases').selectAll().where('userId', '=', userId).execute(),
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
  return (await readEntitlement(db, userId, now)).plan;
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
