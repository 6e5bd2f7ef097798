import { useState, type ReactNode } from 'react';
import { useWaitingMembers } from '@/api/coaches';
import { PeopleSearch } from '@/components/accounts/PeopleSearch';
import { AssignSheet } from '@/components/admin/AssignSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { accountCode } from '@/core/accounts/directory';
import type { Person } from '@/core/accounts/user';

export default function AssignmentsRoute(): ReactNode {
  const [member, setMember] = useState<Pick<Person, 'id' | 'name'>>();
  return (
    <Screen title="Assignments">
      <Section title="Waiting for a coach">
        <Loaded query={useWaitingMembers()}>
          {({ people }) => (
            <Card isList>
              {people.length === 0 && (
                <ListRow
                  icon="checkmark"
                  tone="success"
                  title="Nobody is waiting"
                  detail="Everyone who shares their logs has a coach."
                />
              )}
              {people.map((person) => (
                <ListRow
                  key={person.id}
                  title={person.name}
                  detail={accountCode(person.id)}
                  leading={<Avatar name={person.name} />}
                  onPress={() => setMember(person)}
                />
              ))}
            </Card>
          )}
        </Loaded>
      </Section>
      <Section title="Everyone">
        <PeopleSearch onPick={setMember} />
      </Section>
      {member && <AssignSheet member={member} onClose={() => setMember(undefined)} />}
    </Screen>
  );
}
