import type { ReactNode } from 'react';
import { useEnrollments, useInviteToProgram, usePrograms } from '@/api/programs';
import { EnrollmentRow } from '@/components/programs/EnrollmentRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/core/accounts/user';
import { isOngoing } from '@/core/programs/enrollment';
import type { ListedProgram } from '@/core/programs/program';
import { plural } from '@/core/wording';

export function InviteSheet({
  member,
  onClose,
}: {
  member: Person;
  onClose: () => void;
}): ReactNode {
  const invite = useInviteToProgram(member.id);
  const ongoing = useEnrollments(member).data?.enrollments.filter(isOngoing);

  function renderProgram({ id, title, weeks, premium, invitedBy }: ListedProgram): ReactNode {
    const enrollment = ongoing?.find(({ programId }) => programId === id);
    if (enrollment) return <EnrollmentRow key={id} enrollment={enrollment} />;
    const action = invitedBy ? (
      <Tag label="Invited" tone="success" />
    ) : (
      <Button
        label="Invite"
        name={`Invite to ${title}`}
        variant="soft"
        isSmall
        onPress={() => invite.mutate(id)}
      />
    );
    return (
      <ListRow
        key={id}
        icon="map-outline"
        tone="neutral"
        title={title}
        detail={`${plural(weeks, 'week')} · ${premium ? 'Premium' : 'Free'}`}
        stacks
        trailing={action}
      />
    );
  }

  return (
    <Sheet title="Programs" onClose={onClose}>
      <Text tone="neutral">
        An invitation shows on their Today. They can join if their plan covers it.
      </Text>
      <ErrorNotice error={invite.error} />
      <Loaded query={usePrograms(member.id)}>
        {({ programs }) => <Card isList>{programs.map(renderProgram)}</Card>}
      </Loaded>
    </Sheet>
  );
}
