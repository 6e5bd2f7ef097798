import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { isFinal, messageOf } from '@/api/http';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { CallError, type CallErrorReason } from '@/core/calls/state';

const LOOKS: Record<CallErrorReason | 'refused', Omit<EmptyStateProps, 'text'>> = {
  camera: {
    icon: 'videocam-off-outline',
    title: 'No camera or microphone',
    action: { label: 'Open settings', onPress: () => Linking.openSettings() },
  },
  dropped: { icon: 'cloud-offline-outline', title: 'The connection dropped' },
  ended: { icon: 'videocam-off-outline', title: 'The call has ended' },
  refused: { icon: 'time-outline', title: 'This call is not open' },
  unsupported: { icon: 'construct-outline', title: 'Video is not available' },
};

function explain(error: unknown): EmptyStateProps {
  if (error instanceof CallError) return { ...LOOKS[error.reason], text: error.message };
  return { ...LOOKS[isFinal(error) ? 'refused' : 'dropped'], text: messageOf(error) };
}

interface CallOverProps {
  title: string;
  error: unknown;
  onRejoin: () => void;
}

export function CallOver({ title, error, onRejoin }: CallOverProps): ReactNode {
  const canRejoin = !(error instanceof CallError && error.reason === 'unsupported');
  return (
    <Screen
      title={title}
      leave="close"
      footer={canRejoin && <Button label="Rejoin" icon="videocam" onPress={onRejoin} />}
    >
      <EmptyState {...explain(error)} tone="neutral" />
    </Screen>
  );
}
