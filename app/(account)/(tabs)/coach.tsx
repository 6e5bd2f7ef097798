import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { AiCoachCard } from '@/components/aiCoach/AiCoachCard';
import { CoachMode } from '@/components/coaches/CoachMode';
import { MyCoaches } from '@/components/coaches/MyCoaches';
import { MyConsults } from '@/components/consults/MyConsults';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function CoachRoute(): ReactNode {
  if (useMe().role !== 'member') return <CoachMode />;
  return (
    <TabScreen title="Coach">
      <AiCoachCard />
      <MyCoaches />
      <MyConsults />
    </TabScreen>
  );
}
