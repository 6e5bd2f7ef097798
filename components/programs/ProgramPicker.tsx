import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useEnrollments } from '@/api/programs';
import { EnrollmentRow } from '@/components/programs/EnrollmentRow';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { isOngoing } from '@/core/programs/enrollment';
import type { ListedProgram } from '@/core/programs/program';

export function ProgramPicker({ programs }: { programs: ListedProgram[] }): ReactNode {
  const me = useMe();
  const enrollments = useEnrollments(me).data?.enrollments ?? [];
  const ongoingIds = enrollments.filter(isOngoing).map(({ programId }) => programId);
  const offered = programs.filter(({ id }) => !ongoingIds.includes(id));
  const groups = {
    'For you': offered.filter((program) => program.isMatch),
    'Other programs': offered.filter((program) => !program.isMatch),
  };

  function open({ id, premium }: ListedProgram): void {
    // The program goes under the Paywall, so that buying or closing it both lead there.
    router.push(`/programs/${id}`);
    if (premium && me.plan === 'free') router.push('/paywall');
  }

  return (
    <>
      {enrollments.length > 0 && (
        <Section title="Joined">
          <Card isList>
            {enrollments.map((enrollment) => (
              <EnrollmentRow
                key={enrollment.id}
                enrollment={enrollment}
                onPress={() => router.push(`/programs/${enrollment.programId}`)}
              />
            ))}
          </Card>
        </Section>
      )}
      {Object.entries(groups)
        .filter(([, group]) => group.length > 0)
        .map(([title, group]) => (
          <Section key={title} title={title}>
            {group.map((program) => (
              <ProgramCard key={program.id} program={program} onPress={() => open(program)} />
            ))}
          </Section>
        ))}
    </>
  );
}
