import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { TodayNudge } from '@/components/aiCoach/TodayNudge';
import { RecentEpisodes } from '@/components/alerts/RecentEpisodes';
import { ActiveChallenges } from '@/components/challenges/ActiveChallenges';
import { NewCoachNotices } from '@/components/coaches/NewCoachNotices';
import { UnreadUpdates } from '@/components/community/UnreadUpdates';
import { ConsultNotices } from '@/components/consults/ConsultNotices';
import { SyncProgress } from '@/components/devices/SyncProgress';
import { WaitingCaptures } from '@/components/drafts/WaitingCaptures';
import { HistoryButton } from '@/components/history/HistoryButton';
import { DosesToday } from '@/components/medicines/DosesToday';
import { TabScreen } from '@/components/navigation/TabScreen';
import { TodaysTasks } from '@/components/programs/TodaysTasks';
import { LoggingNotice } from '@/components/reminders/LoggingNotice';
import { ZoneOffer } from '@/components/settings/ZoneOffer';
import { Figures } from '@/components/today/Figures';
import { OutboxNotice } from '@/components/today/OutboxNotice';
import { QuickLogBar } from '@/components/today/QuickLogBar';
import { useLocalDay } from '@/context/clock';
import { formatDay } from '@/core/wording';

export default function TodayRoute(): ReactNode {
  const today = useLocalDay(useMe().timezone);
  return (
    <TabScreen
      title="Today"
      subtitle={formatDay(today, 'EEEE, MMMM d')}
      accessory={<HistoryButton />}
    >
      <QuickLogBar />
      <OutboxNotice />
      <SyncProgress />
      <ConsultNotices />
      <LoggingNotice />
      <WaitingCaptures />
      <NewCoachNotices />
      <Figures today={today}>
        <DosesToday />
        <RecentEpisodes />
      </Figures>
      <TodayNudge />
      <TodaysTasks />
      <ActiveChallenges />
      <UnreadUpdates />
      <ZoneOffer />
    </TabScreen>
  );
}
