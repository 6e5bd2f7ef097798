import type { Purchase } from '@/core/billing/purchase';

/** The server's half of a store adapter. docs/billing.md says what it must do. */
export interface PurchaseVerifier {
  /** Null for a proof that the store did not issue. Throws when the store cannot be asked. */
  verify(proof: string): Promise<Purchase | null>;
}
