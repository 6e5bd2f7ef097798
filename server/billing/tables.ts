import type { Generated } from 'kysely';
import type { Purchase } from '@/core/billing/purchase';

export interface BillingTables {
  subscriptions: { id: string; userId: string };
  purchases: Purchase & { userId: string };
  premiumGrants: { id: Generated<string>; userId: string; startsAt: string; endsAt: string };
}
