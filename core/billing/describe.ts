import type { Entitlement, SubscriptionState } from '@/core/billing/entitlement';
import { formatInZone, shiftInstant } from '@/core/time';

interface StateWords {
  title: string;
  text: string;
}

export function describeEntitlement({ state, date }: Entitlement, zone: string): StateWords {
  // Access that ends at midnight has the day before as its last.
  const day = date && formatInZone(shiftInstant(date, -1), zone, 'MMMM d, yyyy');
  const words: Record<SubscriptionState, StateWords> = {
    none: { title: 'Free plan', text: 'Logging, alerts and trends are always free.' },
    pending: {
      title: 'Waiting for approval',
      text: 'Premium starts once your store approves the purchase. You have not been charged yet.',
    },
    active: { title: 'Premium', text: `Renews on ${day}.` },
    cancelled: {
      title: 'Premium, not renewing',
      text: `You cancelled, and keep Premium until ${day}.`,
    },
    grace: {
      title: 'Premium, payment needed',
      text: `Your last payment failed. Update it in your store by ${day} to keep Premium.`,
    },
    onHold: {
      title: 'Premium is on hold',
      text: `It stopped on ${day} because a payment failed. Update it in your store to carry on.`,
    },
    expired: {
      title: 'Premium has ended',
      text: `It ended on ${day}. Your logs, chats and program progress are all kept.`,
    },
    refunded: {
      title: 'Premium was refunded',
      text: `You have been on the free plan since ${day}.`,
    },
    granted: { title: 'Premium', text: `Provided for you through ${day}, at no charge.` },
  };
  return words[state];
}
