import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountProvider } from '@/api/account';
import { DeviceSyncing } from '@/components/devices/DeviceSyncing';
import { BackgroundWork } from '@/components/navigation/BackgroundWork';
import { ThemedStack } from '@/components/navigation/ThemedStack';
import { useSession } from '@/context/session';

const TASK_ROUTE = /^(log|alert|paywall)|\/(new|edit)$/;

export default function AccountLayout(): ReactNode {
  const { session } = useSession();
  if (!session) return <Redirect href="/welcome" />;
  return (
    <AccountProvider key={session.token} session={session}>
      <DeviceSyncing>
        <BackgroundWork />
        <ThemedStack isTask={(route) => TASK_ROUTE.test(route)} />
      </DeviceSyncing>
    </AccountProvider>
  );
}
