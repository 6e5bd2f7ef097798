import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEntitlement } from '@/api/billing';
import { Benefits } from '@/components/billing/Benefits';
import { PlanCard } from '@/components/billing/PlanCard';
import { PurchaseHistory } from '@/components/billing/PurchaseHistory';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';

export default function SubscriptionRoute(): ReactNode {
  const entitlement = useEntitlement();
  const canBuy = entitlement.data && !['granted', 'pending'].includes(entitlement.data.state);
  const label = entitlement.data?.plan === 'premium' ? 'Change plan' : 'Get Premium';
  return (
    <Screen
      title="Your plan"
      footer={canBuy && <Button label={label} onPress={() => router.push('/paywall')} />}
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
