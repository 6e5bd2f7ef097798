import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useChallenge } from '@/api/challenges';
import { ChallengeScreen } from '@/components/challenges/ChallengeScreen';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function ChallengeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Challenge" query={useChallenge(id)}>
      {(challenge) => <ChallengeScreen challenge={challenge} />}
    </LoadedScreen>
  );
}
