import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { CoachMode } from '@/components/coaches/CoachMode';
import { MyCoaches } from '@/components/coaches/MyCoaches';
import { TabScreen } from '@/components/navigation/TabScreen';
import * as chat from '@/wiring/chat/ui';
import * as video from '@/wiring/video/ui';

export default function CoachRoute(): ReactNode {
  if (useMe().role !== 'member') return <CoachMode />;
  return (
    <TabScreen title="Coach">
      <chat.AiCoachCard />
      <MyCoaches />
      <video.MyConsults />
    </TabScreen>
  );
}
