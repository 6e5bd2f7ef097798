import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag, type TagProps } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { PERIOD_LABELS, type Purchase, type StoreStatus } from '@/core/billing/purchase';
import { formatInZone } from '@/core/time';

const PAID: TagProps = { label: 'Paid', tone: 'success' };
const UNPAID: Partial<Record<StoreStatus, TagProps>> = {
  pending: { label: 'Not charged' },
  refunded: { label: 'Refunded', tone: 'info' },
};

export function PurchaseHistory({ purchases }: { purchases: Purchase[] }): ReactNode {
  const { timezone } = useMe();
  if (purchases.length === 0) return null;
  return (
    <>
      <Card title="Purchase history" isList>
        {purchases.map(({ id, subscriptionId, period, purchasedAt, status }) => (
          <ListRow
            key={subscriptionId + id}
            title={`${PERIOD_LABELS[period]} plan`}
            detail={formatInZone(purchasedAt, timezone, 'MMM d, yyyy')}
            trailing={<Tag {...(UNPAID[status] ?? PAID)} />}
          />
        ))}
      </Card>
      <Text variant="small" tone="neutral">
        To cancel or to update your payment, open Subscriptions in your phone’s app store.
      </Text>
    </>
  );
}
