import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useEnrollments, useProgram } from '@/api/programs';
import { EnrollmentButtons } from '@/components/programs/EnrollmentButtons';
import { JoinButtons } from '@/components/programs/JoinButtons';
import { ProgramDetail } from '@/components/programs/ProgramDetail';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Screen } from '@/components/ui/Screen';
import { isOngoing } from '@/core/programs/enrollment';

export default function ProgramRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const enrollment = useEnrollments(useMe())
    .data?.enrollments.filter(isOngoing)
    .find(({ programId }) => programId === id);
  return (
    <LoadedScreen title="Program" query={useProgram(id)}>
      {(program) => (
        <Screen
          title="Program"
          footer={
            enrollment ? (
              <EnrollmentButtons enrollment={enrollment} />
            ) : (
              <JoinButtons program={program} />
            )
          }
        >
          <ProgramDetail program={program} enrollment={enrollment} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
