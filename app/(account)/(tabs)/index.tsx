import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Figures } from '@/components/today/Figures';
import { OutboxNotice } from '@/components/today/OutboxNotice';
import { QuickLogBar } from '@/components/today/QuickLogBar';
import { Button } from '@/components/ui/Button';
import { useLocalDay } from '@/context/clock';
import { formatDay } from '@/core/wording';
import * as community from '@/wiring/community/ui';
import * as devices from '@/wiring/devices/ui';
import * as logging from '@/wiring/logging/ui';
import { TodaysTasks } from '@/components/programs/TodaysTasks';
import { NewCoachNotices } from '@/components/coaches/NewCoachNotices';
import * as chat from '@/wiring/chat/ui';
import * as video from '@/wiring/video/ui';
import { ZoneOffer } from '@/components/settings/ZoneOffer';

export default function TodayRoute(): ReactNode {
  const today = useLocalDay(useMe().timezone);
  const history = (
    <Button
      label="History"
      icon="list-outline"
      variant="soft"
      isSmall
      onPress={() => router.push('/history')}
    />
  );
  return (
    <TabScreen title="Today" subtitle={formatDay(today, 'EEEE, MMMM d')} accessory={history}>
      <QuickLogBar />
      <OutboxNotice />
      <devices.TodayTop />
      <logging.TodayTop />
      <community.TodayTop />
      <video.TodayTop />
      <NewCoachNotices />
      <ZoneOffer />
      <Figures today={today} />
      <devices.TodayCards />
      <chat.TodayNudge />
      <logging.TodayCards />
      <TodaysTasks />
      <community.TodayCards />
    </TabScreen>
  );
}
