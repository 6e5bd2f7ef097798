import type { ReactNode } from 'react';
import { AiCoachCard } from '@/components/aiCoach/AiCoachCard';
import { MyCoaches } from '@/components/coaches/MyCoaches';
import { MyConsults } from '@/components/consults/MyConsults';

/** What a member has on the Coach tab. A coach who also logs reaches it from coach mode. */
export function MyCare(): ReactNode {
  return (
    <>
      <AiCoachCard />
      <MyCoaches />
      <MyConsults />
    </>
  );
}
