import { entitlementOf } from '@/core/billing/entitlement';
import { supersedes, type Purchase } from '@/core/billing/purchase';
import { lockUser } from '@/server/accounts/users';
import type { PurchaseVerifier } from '@/server/billing/verifier';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

/** A false proof is dropped, so that it cannot cost the true ones sent with it. */
export async function verifyProofs(
  verifier: PurchaseVerifier | null,
  proofs: string[],
): Promise<Purchase[]> {
  if (proofs.length === 0) return [];
  if (!verifier) {
    throw new Refusal(422, 'purchases_unavailable', 'This server does not accept store purchases.');
  }

  const verdicts = await Promise.all(
    [...new Set(proofs)].map((proof) => verifier.verify(proof)),
  ).catch(() => {
    throw new Refusal(503, 'store_unreachable', 'The store cannot be reached. Please try again.');
  });
  const purchases = verdicts.filter((purchase) => purchase !== null);
  if (purchases.length === 0) {
    throw new Refusal(422, 'false_proof', 'The store does not recognise that purchase.');
  }
  return purchases;
}

/** A subscription belongs to the first account that reports it. */
async function claimSubscription(trx: Db, userId: string, id: string): Promise<boolean> {
  await trx
    .insertInto('subscriptions')
    .values({ id, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const owner = await trx
    .selectFrom('subscriptions')
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return owner.userId === userId;
}

async function keepNewestWord(trx: Db, userId: string, purchase: Purchase): Promise<void> {
  const known = await trx
    .selectFrom('purchases')
    .selectAll()
    .where('subscriptionId', '=', purchase.subscriptionId)
    .where('id', '=', purchase.id)
    .executeTakeFirst();
  if (known && !supersedes(purchase, known)) return;
  await trx
    .insertInto('purchases')
    .values({ ...purchase, userId })
    .onConflict((conflict) => conflict.columns(['subscriptionId', 'id']).doUpdateSet(purchase))
    .execute();
}

export async function storePurchases(
  db: Db,
  userId: string,
  purchases: Purchase[],
  now: Date,
): Promise<void> {
  const ofOtherAccounts: Purchase[] = [];
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    for (const purchase of purchases) {
      if (await claimSubscription(trx, userId, purchase.subscriptionId)) {
        await keepNewestWord(trx, userId, purchase);
      } else ofOtherAccounts.push(purchase);
    }
  });

  // Another account's subscription that has ended must not stop this one from buying its own.
  if (entitlementOf({ purchases: ofOtherAccounts, grants: [] }, now).plan === 'premium') {
    throw new Refusal(
      409,
      'owned_elsewhere',
      'This store subscription belongs to another Evenkeel account. Sign in to that account to use it.',
    );
  }
}
