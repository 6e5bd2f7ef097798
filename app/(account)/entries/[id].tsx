import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEntry } from '@/api/entries';
import { DeviceEntry } from '@/components/history/DeviceEntry';
import { EditEntry } from '@/components/history/EditEntry';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';

export default function EntryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useEntry(id);
  if (entry.data?.source === 'device') return <DeviceEntry entry={entry.data} />;
  if (entry.data) return <EditEntry entry={entry.data} />;
  return (
    <Screen title="Entry">
      <Loaded query={entry}>{() => null}</Loaded>
    </Screen>
  );
}
