import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isFinal, messageOf } from '@/api/http';
import { EmptyState } from '@/components/ui/EmptyState';
import { space } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import { useIsOnline } from '@/context/connection';

export function Spinner(): ReactNode {
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={tones.accent.strong}
      style={styles.spinner}
    />
  );
}

export interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A read's loading, offline and error states. Older data stays up, unless the server now refuses it. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined && !isFinal(query.error)) return children(query.data);

  const retry = { label: 'Try again', onPress: () => query.refetch() };
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="You're offline"
        text="This will load when you are back online."
        action={retry}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This did not load"
        text={messageOf(query.error)}
        action={retry}
      />
    );
  }
  return <Spinner />;
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
