import { z } from 'zod';
import { instantSchema } from '@/core/time';

/** In the order of a subscription's life, which settles two statements made at one instant. */
const storeStatusSchema = z.enum([
  'pending',
  'active',
  'cancelled',
  'grace',
  'onHold',
  'expired',
  'refunded',
]);
export type StoreStatus = z.infer<typeof storeStatusSchema>;

/** What the store says of one charge. A renewal or a change of plan is another charge. */
export const purchaseSchema = z.object({
  id: z.string(),
  /** The same through renewals and changes of plan. */
  subscriptionId: z.string(),
  period: z.enum(['month', 'year']),
  status: storeStatusSchema,
  purchasedAt: instantSchema,
  /** When access ends, grace included. For a pending purchase, when the request lapses. */
  expiresAt: instantSchema,
  /** When the store said so. */
  statedAt: instantSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const PERIOD_LABELS: Record<Purchase['period'], string> = {
  month: 'Monthly',
  year: 'Yearly',
};

function weightOf({ status, statedAt, expiresAt }: Purchase): string {
  return [
    Number(status === 'refunded'),
    statedAt,
    storeStatusSchema.options.indexOf(status),
    expiresAt,
  ].join();
}

/** Proofs arrive in any order. A refund is final, and otherwise the store's newest word stands. */
export function supersedes(statement: Purchase, known: Purchase): boolean {
  return weightOf(statement) > weightOf(known);
}
