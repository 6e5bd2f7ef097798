import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useChallenge } from '@/api/challenges';
import { ChallengeEditor } from '@/components/challenges/ChallengeEditor';
import { LoadedScreen } from '@/components/ui/LoadedScreen';

export default function EditChallengeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Edit challenge" query={useChallenge(id)}>
      {(challenge) => <ChallengeEditor challenge={challenge} />}
    </LoadedScreen>
  );
}
