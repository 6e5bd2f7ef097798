import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMyCoaches } from '@/api/coaches';
import { useMe } from '@/api/me';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { titleOf } from '@/core/coaches/coach';

function NoCoachRow(): ReactNode {
  if (useMe().sharesLogs)
    return (
      <ListRow
        icon="hourglass-outline"
        tone="neutral"
        title="Waiting for a coach"
        detail="Today will tell you when one is assigned."
      />
    );
  return (
    <ListRow
      icon="person-add-outline"
      title="Get a coach"
      detail="Share your logs, and a doctor or nutritionist is assigned to you."
      onPress={() => router.push('/settings/privacy')}
    />
  );
}

export function MyCoaches(): ReactNode {
  return (
    <Section title="Your coaches">
      <Loaded query={useMyCoaches()}>
        {({ coaches }) => (
          <Card isList>
            {coaches.length === 0 && <NoCoachRow />}
            {coaches.map((coach) => (
              <ListRow
                key={coach.id}
                title={coach.name}
                detail={titleOf(coach)}
                leading={<Avatar name={coach.name} />}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
