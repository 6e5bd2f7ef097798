import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Shell } from '@/components/navigation/Shell';
import { ThemedStack } from '@/components/navigation/ThemedStack';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { AppearanceProvider } from '@/context/appearance';
import { useWatchConnection } from '@/context/connection';
import { SessionProvider } from '@/context/session';

export default function RootLayout(): ReactNode {
  useWatchConnection();
  return (
    <AppearanceProvider>
      <SessionProvider>
        <Shell>
          <ThemedStack />
        </Shell>
      </SessionProvider>
    </AppearanceProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <Shell>
        <Screen title="Evenkeel" leave="none">
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="Something went wrong"
            text="Everything you have saved is safe."
            action={{ label: 'Try again', onPress: retry }}
          />
        </Screen>
      </Shell>
    </AppearanceProvider>
  );
}
