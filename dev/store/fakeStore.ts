import { addMonths } from 'date-fns/addMonths';
import type { Purchase, StoreStatus } from '@/core/billing/purchase';
import { DAY_MS, shiftInstant, toInstant } from '@/core/time';
import { proofOf } from '@/dev/store/proofs';
import type { Billing, PurchaseResult, StorePlan } from '@/services/billing';

const PLANS: StorePlan[] = [
  { id: 'monthly', period: 'month', price: '$9.99' },
  { id: 'yearly', period: 'year', price: '$79.99' },
];
const MONTHS = { month: 1, year: 12 };
const GRACE_MS = 16 * DAY_MS;
const APPROVAL_WINDOW_MS = 3 * DAY_MS;
const LISTED_CHARGES = 24;

/** One store account's charges, oldest first. */
export interface Ledger {
  read(): Promise<Purchase[]>;
  write(charges: Purchase[]): Promise<void>;
}

export interface FakeStore extends Billing {
  /** How the next purchases end. */
  setOutcome(outcome: PurchaseResult['outcome']): void;
  setReachable(isReachable: boolean): void;
  // Each of the rest happens at the store, to the newest charge. The app learns of it on its next open.
  approve(): Promise<void>;
  renew(): Promise<void>;
  cancel(): Promise<void>;
  failPayment(): Promise<void>;
  putOnHold(): Promise<void>;
  lapse(): Promise<void>;
  refund(): Promise<void>;
}

export function createFakeStore(ledger: Ledger, now: () => Date, newId: () => string): FakeStore {
  let outcome: PurchaseResult['outcome'] = 'purchased';
  let isReachable = true;

  async function ask(): Promise<Purchase[]> {
    if (!isReachable) throw new Error('The store is unreachable');
    return ledger.read();
  }

  async function record(charge: Omit<Purchase, 'statedAt'>): Promise<Purchase> {
    const stated = { ...charge, statedAt: toInstant(now()) };
    const others = (await ledger.read()).filter(({ id }) => id !== charge.id);
    await ledger.write([...others, stated]);
    return stated;
  }

  function paidFrom(
    start: Date | string,
    period: Purchase['period'],
  ): Pick<Purchase, 'status' | 'purchasedAt' | 'expiresAt'> {
    return {
      status: 'active',
      purchasedAt: toInstant(now()),
      expiresAt: toInstant(addMonths(start, MONTHS[period])),
    };
  }

  async function nextChargeId(): Promise<string> {
    return String((await ledger.read()).length + 1).padStart(6, '0');
  }

  function isRunning({ status, expiresAt }: Purchase): boolean {
    return ['active', 'cancelled', 'grace'].includes(status) && expiresAt > toInstant(now());
  }

  async function purchase(planId: string): Promise<PurchaseResult> {
    const newest = (await ask()).at(-1);
    const period = PLANS.find(({ id }) => id === planId)?.period;
    if (!period) return { outcome: 'failed' };
    if (outcome === 'cancelled' || outcome === 'failed') return { outcome };

    const running = newest && isRunning(newest) ? newest : undefined;
    if (running?.period === period) {
      return {
        outcome: 'purchased',
        proof: proofOf(await record({ ...running, status: 'active' })),
      };
    }

    const charge = {
      id: await nextChargeId(),
      subscriptionId: running?.subscriptionId ?? newId(),
      period,
      ...paidFrom(now(), period),
    };
    if (outcome === 'purchased') return { outcome, proof: proofOf(await record(charge)) };
    return {
      outcome,
      proof: proofOf(
        await record({
          ...charge,
          status: 'pending',
          expiresAt: shiftInstant(now(), APPROVAL_WINDOW_MS),
        }),
      ),
    };
  }

  async function listProofs(): Promise<string[]> {
    return (await ask()).slice(-LISTED_CHARGES).map(proofOf);
  }

  async function restate(change: (newest: Purchase) => Partial<Purchase>): Promise<void> {
    const newest = (await ledger.read()).at(-1);
    if (newest) await record({ ...newest, ...change(newest) });
  }

  const become = (status: StoreStatus) => (): Promise<void> => restate(() => ({ status }));

  return {
    getPlans: () => ask().then(() => PLANS),
    purchase,
    restore: listProofs,
    entitlement: listProofs,
    setOutcome: (next) => {
      outcome = next;
    },
    setReachable: (next) => {
      isReachable = next;
    },
    approve: () => restate(({ period }) => paidFrom(now(), period)),
    renew: async () => {
      const id = await nextChargeId();
      await restate(({ expiresAt, period }) => ({ id, ...paidFrom(expiresAt, period) }));
    },
    failPayment: () =>
      restate(({ expiresAt }) => ({
        status: 'grace',
        expiresAt: shiftInstant(expiresAt, GRACE_MS),
      })),
    cancel: become('cancelled'),
    putOnHold: become('onHold'),
    lapse: become('expired'),
    refund: become('refunded'),
  };
}
