import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCircle } from '@/api/circles';
import { CircleScreen } from '@/components/circles/CircleScreen';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function CircleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Circle" query={useCircle(id)}>
      {(circle) => <CircleScreen circle={circle} />}
    </LoadedScreen>
  );
}
