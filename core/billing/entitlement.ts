import { z } from 'zod';
import { planSchema } from '@/core/accounts/user';
import { purchaseSchema, type Purchase } from '@/core/billing/purchase';
import type { Period } from '@/core/time';

const stateSchema = z.enum([...purchaseSchema.shape.status.options, 'granted', 'none']);
export type SubscriptionState = z.infer<typeof stateSchema>;

export const entitlementSchema = z.object({
  plan: planSchema,
  state: stateSchema,
  /** When this state ends or, if it gives no access, when access ended. */
  date: z.string().nullable(),
  /** Newest first. */
  purchases: z.array(purchaseSchema),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface BillingFacts {
  purchases: Purchase[];
  /** Premium given by an admin. */
  grants: Period[];
}

interface Standing {
  state: SubscriptionState;
  date: string;
}

const PREMIUM_STATES: SubscriptionState[] = ['active', 'cancelled', 'grace', 'granted'];

function accessEnd({ status, statedAt, expiresAt }: Purchase): string {
  return !PREMIUM_STATES.includes(status) && statedAt < expiresAt ? statedAt : expiresAt;
}

function newestFirst(a: Purchase, b: Purchase): number {
  return a.purchasedAt + a.id < b.purchasedAt + b.id ? 1 : -1;
}

/** A subscription is as good as its newest charge: earlier ones were renewed or replaced. */
function currentCharges(sorted: Purchase[]): Purchase[] {
  const charges = sorted.filter(({ status }) => status !== 'pending');
  return charges.filter(
    (charge) => charge === charges.find((other) => other.subscriptionId === charge.subscriptionId),
  );
}

/** The one place where a plan comes from. */
export function entitlementOf(facts: BillingFacts, now: Date): Entitlement {
  const purchases = [...facts.purchases].sort(newestFirst);
  const isAhead = (instant: string): boolean => instant > now.toISOString();
  const standings: Standing[] = [
    ...currentCharges(purchases).map((charge) => ({
      state: charge.status,
      date: accessEnd(charge),
    })),
    ...facts.grants.map(({ to }) => ({ state: 'granted' as const, date: to })),
  ].sort((a, b) => b.date.localeCompare(a.date));

  const premium = standings.find(
    ({ state, date }) => PREMIUM_STATES.includes(state) && isAhead(date),
  );
  if (premium) return { plan: 'premium', ...premium, purchases };

  const pending = purchases.find(
    ({ status, expiresAt }) => status === 'pending' && isAhead(expiresAt),
  );
  if (pending) return { plan: 'free', state: 'pending', date: pending.expiresAt, purchases };

  const [last] = standings;
  if (!last) return { plan: 'free', state: 'none', date: null, purchases };
  const state = PREMIUM_STATES.includes(last.state) ? 'expired' : last.state;
  return { plan: 'free', state, date: last.date, purchases };
}

/** How often the store will charge again, if it will. */
export function renewingPeriod({ state, purchases }: Entitlement): Purchase['period'] | undefined {
  if (state !== 'active' && state !== 'grace') return undefined;
  return purchases.find(({ status }) => status === state)?.period;
}

/** When the member had premium. The periods may overlap. */
export function premiumPeriods({ purchases, grants }: BillingFacts): Period[] {
  const charges = purchases.filter(({ status }) => status !== 'pending');
  return [
    ...grants,
    ...charges.map((charge) => ({ from: charge.purchasedAt, to: accessEnd(charge) })),
  ];
}
