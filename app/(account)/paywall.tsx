import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { Benefits } from '@/components/billing/Benefits';
import { Paywall } from '@/components/billing/Paywall';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/services';
import { accountCode } from '@/core/accounts/directory';

export default function PaywallRoute(): ReactNode {
  const { billing } = useServices();
  const me = useMe();
  if (billing) return <Paywall billing={billing} />;
  return (
    <Screen title="Get Premium" leave="close">
      <OfflineNotice text="Changes to your plan show when you reconnect." />
      <Notice
        title="Purchases are unavailable"
        text={`Your clinic can turn Premium on for you. Give them your account code, ${accountCode(me.id)}.`}
      />
      <Benefits />
    </Screen>
  );
}
