import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCaseFile } from '@/api/moderation';
import { CaseScreen } from '@/components/moderation/CaseScreen';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function CaseRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Review" query={useCaseFile(id)}>
      {(file) => <CaseScreen file={file} />}
    </LoadedScreen>
  );
}
