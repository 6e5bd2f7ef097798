import type { ReactNode } from 'react';
import { useChangeAssignment, useCoachesOf, useRoster } from '@/api/coaches';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/core/accounts/user';
import { describeCaseload, type RosterCoach } from '@/core/coaches/coach';

export function AssignSheet({
  member,
  onClose,
}: {
  member: Pick<Person, 'id' | 'name'>;
  onClose: () => void;
}): ReactNode {
  const change = useChangeAssignment(member.id);
  const roster = useRoster();
  const assigned = useCoachesOf(member.id);
  const underWay = change.isPending ? change.variables : undefined;

  function renderCoach(coach: RosterCoach): ReactNode {
    const hasCoach = assigned.data?.coaches.some(({ id }) => id === coach.id) ?? false;
    return (
      <SwitchRow
        key={coach.id}
        title={coach.name}
        detail={describeCaseload(coach)}
        value={underWay?.coachId === coach.id ? underWay.isAssigned : hasCoach}
        onChange={(isAssigned) => change.mutate({ coachId: coach.id, isAssigned })}
      />
    );
  }

  const choices = (
    <Loaded query={roster}>
      {({ coaches }) => {
        const candidates = coaches.filter(({ id, canCoach }) => canCoach && id !== member.id);
        if (candidates.length === 0) return <Notice text="No coach is approved yet." />;
        return <Card isList>{candidates.map(renderCoach)}</Card>;
      }}
    </Loaded>
  );
  return (
    <Sheet title={member.name} onClose={onClose}>
      <Text tone="neutral">Choose their coaches. They are told of each new one.</Text>
      <ErrorNotice error={change.error} />
      <Loaded query={assigned}>{() => choices}</Loaded>
    </Sheet>
  );
}
