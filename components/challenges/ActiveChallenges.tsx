import type { ReactNode } from 'react';
import { useActiveChallenges } from '@/api/challenges';
import { ChallengeCard } from '@/components/challenges/ChallengeCard';
import { Section } from '@/components/ui/Section';

/** For Today: my rank in each running challenge, and nothing if I am in none. */
export function ActiveChallenges(): ReactNode {
  const challenges = useActiveChallenges().data?.challenges ?? [];
  if (challenges.length === 0) return null;
  return (
    <Section title="My challenges">
      {challenges.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
    </Section>
  );
}
