import type { ReactNode } from 'react';
import { useChallenges } from '@/api/challenges';
import { ChallengeCard } from '@/components/challenges/ChallengeCard';
import { LocationSwitch } from '@/components/challenges/LocationSwitch';
import { usePosition } from '@/components/challenges/usePosition';
import { Card } from '@/components/ui/Card';
import { listOptions } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import type { Challenge } from '@/core/challenges/challenge';
import { groupOf, isInReach, type ChallengeGroup } from '@/core/challenges/groups';
import { isWithin } from '@/core/challenges/place';

const GROUP_TITLES: Record<ChallengeGroup, string> = {
  mine: 'My challenges',
  open: 'Open to join',
  upcoming: 'Upcoming',
  finished: 'Finished',
};

function Groups({ challenges }: { challenges: Challenge[] }): ReactNode {
  const position = usePosition();
  const listed = challenges.filter((challenge) => isInReach(challenge, position));
  const isNear = ({ place }: Challenge): boolean =>
    place !== null && position !== null && isWithin(place, position);

  return (
    <>
      {listed.length === 0 && (
        <EmptyState
          icon="trophy-outline"
          title="No challenges yet"
          text="New ones appear here. Until then, say hello in a circle."
        />
      )}
      {listOptions(GROUP_TITLES).map(([group, title]) => {
        const inGroup = listed.filter((challenge) => groupOf(challenge) === group);
        if (inGroup.length === 0) return null;
        return (
          <Section key={group} title={title}>
            {inGroup.map((challenge) => (
              <ChallengeCard key={challenge.id} challenge={challenge} isNear={isNear(challenge)} />
            ))}
          </Section>
        );
      })}
      {challenges.some(({ place }) => place) && (
        <Card isList>
          <LocationSwitch />
        </Card>
      )}
    </>
  );
}

export function ChallengeList(): ReactNode {
  return (
    <Loaded query={useChallenges()}>
      {({ challenges }) => <Groups challenges={challenges} />}
    </Loaded>
  );
}
