import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { CoachMode } from '@/components/coaches/CoachMode';
import { MyCare } from '@/components/coaches/MyCare';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function CoachRoute(): ReactNode {
  if (useMe().role !== 'member') return <CoachMode />;
  return (
    <TabScreen title="Coach">
      <MyCare />
    </TabScreen>
  );
}
