import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FullBoard } from '@/components/challenges/FullBoard';

export default function BoardRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FullBoard challengeId={id} />;
}
