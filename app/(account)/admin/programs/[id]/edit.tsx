import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useProgram } from '@/api/programs';
import { ProgramEditor } from '@/components/programs/ProgramEditor';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function EditProgramRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Edit program" query={useProgram(id)}>
      {(program) => <ProgramEditor program={program} />}
    </LoadedScreen>
  );
}
