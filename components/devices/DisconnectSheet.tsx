import type { ReactNode } from 'react';
import { useDisconnectDevices } from '@/api/devices';
import type { SyncedEntries } from '@/api/deviceSync';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/context/toasts';

export function DisconnectSheet({
  name,
  onClose,
}: {
  name: string;
  onClose: () => void;
}): ReactNode {
  const disconnect = useDisconnectDevices();
  const showToast = useShowToast();

  function onSuccess(): void {
    onClose();
    showToast({ text: `${name} is disconnected` });
  }

  const choice = (synced: SyncedEntries) => ({
    isDisabled: disconnect.isPending,
    isBusy: disconnect.isPending && disconnect.variables === synced,
    onPress: () => disconnect.mutate(synced, { onSuccess }),
  });

  return (
    <Sheet title={`Disconnect ${name}?`} onClose={onClose}>
      <Text tone="neutral">
        Evenkeel will stop reading from it. Keep what was synced, or remove it: connecting again
        brings back up to 90 days. What you logged or imported stays either way.
      </Text>
      <ErrorNotice error={disconnect.error} />
      <Column gap="sm">
        <Button label="Disconnect and keep entries" {...choice('keep')} />
        <Button
          label="Disconnect and remove them"
          variant="soft"
          tone="danger"
          {...choice('remove')}
        />
      </Column>
    </Sheet>
  );
}
