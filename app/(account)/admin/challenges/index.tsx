import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useChallenges } from '@/api/challenges';
import { KIND_LOOKS } from '@/components/challenges/looks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { describePhase } from '@/core/challenges/describe';
import { plural } from '@/core/wording';

export default function AdminChallengesRoute(): ReactNode {
  const add = (
    <Button label="New challenge" icon="add" onPress={() => router.push('/admin/challenges/new')} />
  );
  return (
    <Screen title="Challenges" footer={add}>
      <Loaded query={useChallenges()}>
        {({ challenges }) => (
          <Card isList>
            {challenges.length === 0 && (
              <EmptyState
                icon="trophy-outline"
                title="No challenges yet"
                text="Create one, and members can join at once."
              />
            )}
            {challenges.map((challenge) => (
              <ListRow
                key={challenge.id}
                {...KIND_LOOKS[challenge.kind]}
                title={challenge.title}
                detail={`${describePhase(challenge)} · ${plural(challenge.participants, 'member')}`}
                onPress={() => router.push(`/admin/challenges/${challenge.id}/edit`)}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
