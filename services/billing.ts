import type { Purchase } from '@/core/billing/purchase';

export interface StorePlan {
  id: string;
  period: Purchase['period'];
  /** As the store words it, in the member's currency. */
  price: string;
}

/** A pending purchase has a proof only where the store issues one before it is approved. */
export type PurchaseResult =
  | { outcome: 'purchased' | 'pending'; proof: string }
  | { outcome: 'pending' | 'cancelled' | 'failed' };

/** The phone's half of a store adapter. docs/billing.md says what it must do. */
export interface Billing {
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Asks the store afresh, which may ask the member to sign in to it. */
  restore(): Promise<string[]>;
  /** The proofs that this phone knows of. It never shows a dialog. */
  entitlement(): Promise<string[]>;
}
