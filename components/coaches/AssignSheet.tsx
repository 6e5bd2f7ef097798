import type { ReactNode } from 'react';
import { useChangeAssignment, useCoachesOf, useRoster } from '@/api/coaches';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/core/accounts/user';
import { titleOf } from '@/core/coaches/coach';
import { plural } from '@/core/wording';

export function AssignSheet({
  member,
  onClose,
}: {
  member: Pick<Person, 'id' | 'name'>;
  onClose: () => void;
}): ReactNode {
  const change = useChangeAssignment(member.id);
  const candidates = useRoster().data?.coaches.filter(
    ({ id, canCoach }) => canCoach && id !== member.id,
  );
  return (
    <Sheet title={member.name} onClose={onClose}>
      <Text tone="neutral">Choose their coaches. They are told of each new one.</Text>
      <ErrorNotice error={change.error} />
      <Loaded query={useCoachesOf(member.id)}>
        {({ coaches: assigned }) => (
          <Card isList>
            {candidates?.map((coach) => (
              <SwitchRow
                key={coach.id}
                title={coach.name}
                detail={`${titleOf(coach)} · ${plural(coach.memberCount, 'member')}`}
                value={assigned.some(({ id }) => id === coach.id)}
                onChange={(isAssigned) => change.mutate({ coachId: coach.id, isAssigned })}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Sheet>
  );
}
