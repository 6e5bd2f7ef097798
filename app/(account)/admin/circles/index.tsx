import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCircles } from '@/api/circles';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { plural } from '@/core/wording';

export default function AdminCirclesRoute(): ReactNode {
  const add = (
    <Button label="New circle" icon="add" onPress={() => router.push('/admin/circles/new')} />
  );
  return (
    <Screen title="Circles" footer={add}>
      <Loaded query={useCircles()}>
        {({ circles }) => (
          <Card isList>
            {circles.length === 0 && (
              <EmptyState
                icon="people-outline"
                title="No circles yet"
                text="Create one for a condition or a goal."
              />
            )}
            {circles.map(({ id, title, members, archived }) => (
              <ListRow
                key={id}
                leading={<Avatar name={title} />}
                title={title}
                detail={archived ? 'Archived' : plural(members, 'member')}
                onPress={() => router.push(`/admin/circles/${id}/edit`)}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
