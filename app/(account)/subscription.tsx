import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEntitlement } from '@/api/billing';
import { Benefits } from '@/components/billing/Benefits';
import { PlanCard } from '@/components/billing/PlanCard';
import { PurchaseHistory } from '@/components/billing/PurchaseHistory';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import type { SubscriptionState } from '@/core/billing/entitlement';

const PAYWALL_LABELS: Record<SubscriptionState, string | null> = {
  none: 'Get Premium',
  pending: null,
  active: 'Change plan',
  cancelled: 'Keep Premium',
  grace: 'Change plan',
  // The store is still trying to collect, so buying again could charge twice.
  onHold: null,
  expired: 'Get Premium',
  refunded: 'Get Premium',
  granted: null,
};

export default function SubscriptionRoute(): ReactNode {
  const entitlement = useEntitlement();
  const label = entitlement.data && PAYWALL_LABELS[entitlement.data.state];

  return (
    <Screen
      title="Your plan"
      footer={label && <Button label={label} onPress={() => router.push('/paywall')} />}
    >
      <Loaded query={entitlement}>
        {({ purchases }) => (
          <>
            <PlanCard />
            <Benefits />
            <PurchaseHistory purchases={purchases} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
