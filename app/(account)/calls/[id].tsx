import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRoom } from '@/api/calls';
import { CallScreen } from '@/components/calls/CallScreen';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function CallRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Video call" query={useRoom(id)}>
      {(room) => <CallScreen room={room} />}
    </LoadedScreen>
  );
}
