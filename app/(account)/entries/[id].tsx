import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEntry } from '@/api/entries';
import { DeviceEntry } from '@/components/history/DeviceEntry';
import { EditEntry } from '@/components/history/EditEntry';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function EntryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Entry" query={useEntry(id)}>
      {(entry) =>
        entry.source === 'device' ? <DeviceEntry entry={entry} /> : <EditEntry entry={entry} />
      }
    </LoadedScreen>
  );
}
