import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePrograms } from '@/api/programs';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';

export default function AdminProgramsRoute(): ReactNode {
  return (
    <Screen
      title="Programs"
      footer={
        <Button label="New program" icon="add" onPress={() => router.push('/admin/programs/new')} />
      }
    >
      <Loaded query={usePrograms()}>
        {({ programs }) =>
          programs.map((program) => (
            <ProgramCard
              key={program.id}
              program={program}
              onPress={() => router.push(`/admin/programs/${program.id}/edit`)}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
