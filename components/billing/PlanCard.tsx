import type { ReactNode } from 'react';
import { useEntitlement } from '@/api/billing';
import { useMe } from '@/api/me';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { describeEntitlement } from '@/core/billing/describe';

export function PlanCard({ onPress }: { onPress?: () => void }): ReactNode {
  const { plan, timezone } = useMe();
  const { data: entitlement } = useEntitlement();
  const words = entitlement && describeEntitlement(entitlement, timezone);
  const isPremium = plan === 'premium';
  return (
    <Card isList>
      <ListRow
        icon={isPremium ? 'star' : 'star-outline'}
        tone={isPremium ? 'warning' : 'neutral'}
        title={words?.title ?? (isPremium ? 'Premium' : 'Free plan')}
        detail={words?.text}
        onPress={onPress}
      />
    </Card>
  );
}
