import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountProvider } from '@/api/account';
import { BackgroundWork } from '@/components/navigation/BackgroundWork';
import { ThemedStack } from '@/components/navigation/ThemedStack';
import { useSession } from '@/context/session';
import * as community from '@/wiring/community/ui';
import * as devices from '@/wiring/devices/ui';
import * as logging from '@/wiring/logging/ui';

const TASK_ROUTE = /^(log|alert|paywall)|\/(new|edit)$/;

export default function AccountLayout(): ReactNode {
  const { session } = useSession();
  if (!session) return <Redirect href="/welcome" />;
  return (
    <AccountProvider key={session.token} session={session}>
      <logging.AccountWrapper>
        <devices.AccountWrapper>
          <community.AccountWrapper>
            <BackgroundWork />
            <ThemedStack isTask={(route) => TASK_ROUTE.test(route)} />
          </community.AccountWrapper>
        </devices.AccountWrapper>
      </logging.AccountWrapper>
    </AccountProvider>
  );
}
