import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';

export function RefusedPermission(
  props: Pick<EmptyStateProps, 'icon' | 'title' | 'text'>,
): ReactNode {
  return (
    <Card>
      <EmptyState
        {...props}
        tone="neutral"
        action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
      />
    </Card>
  );
}
