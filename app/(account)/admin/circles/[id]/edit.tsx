import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCircle } from '@/api/circles';
import { CircleEditor } from '@/components/circles/CircleEditor';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function EditCircleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Edit circle" query={useCircle(id)}>
      {(circle) => <CircleEditor circle={circle} />}
    </LoadedScreen>
  );
}
