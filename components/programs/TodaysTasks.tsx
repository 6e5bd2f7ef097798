import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useEnrollments, usePrograms } from '@/api/programs';
import { EnrollmentRow } from '@/components/programs/EnrollmentRow';
import { TaskCheck } from '@/components/programs/TaskCheck';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { isOngoing } from '@/core/programs/enrollment';

export function TodaysTasks(): ReactNode {
  const ongoing = useEnrollments(useMe()).data?.enrollments.filter(isOngoing);
  const invitations = usePrograms().data?.programs.filter((program) => program.invitedBy) ?? [];
  if (!ongoing) return null;

  return (
    <Section
      title="Program"
      action={{ label: 'All programs', onPress: () => router.push('/programs') }}
    >
      {invitations.map(({ id, title, invitedBy }) => (
        <Card key={id} isList>
          <ListRow
            icon="mail-outline"
            tone="info"
            title={title}
            detail={`${invitedBy} suggests this for you`}
            onPress={() => router.push(`/programs/${id}`)}
          />
        </Card>
      ))}
      {ongoing.map((enrollment) => {
        const open = (): void => router.push(`/programs/${enrollment.programId}`);
        return (
          <Card key={enrollment.id} isList>
            <EnrollmentRow enrollment={enrollment} onPress={open} />
            {enrollment.todaysTasks.map((task) => (
              <TaskCheck key={task.id} enrollment={enrollment} task={task} />
            ))}
            {enrollment.state === 'active' && enrollment.day === enrollment.dayCount && (
              <ListRow
                icon="ribbon-outline"
                title="You have reached the last day"
                detail="Finish the program when you are ready"
                onPress={open}
              />
            )}
          </Card>
        );
      })}
      {ongoing.length + invitations.length === 0 && (
        <Card isList>
          <ListRow
            icon="map-outline"
            title="Pick a program"
            detail="A couple of small tasks a day, matched to your goals"
            onPress={() => router.push('/programs')}
          />
        </Card>
      )}
    </Section>
  );
}
