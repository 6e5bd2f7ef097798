import type { ReactNode } from 'react';
import { ChallengeEditor } from '@/components/challenges/ChallengeEditor';

export default function NewChallengeRoute(): ReactNode {
  return <ChallengeEditor />;
}
