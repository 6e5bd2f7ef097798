import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ChallengeList } from '@/components/challenges/ChallengeList';
import { CircleList } from '@/components/circles/CircleList';
import { UnreadUpdates } from '@/components/community/UnreadUpdates';
import { SessionList } from '@/components/liveSessions/SessionList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';

const VIEWS: Record<string, ReactNode> = {
  Challenges: <ChallengeList />,
  'Live sessions': <SessionList />,
  Circles: <CircleList />,
};
const SEGMENTS = Object.fromEntries(Object.keys(VIEWS).map((label) => [label, label]));

export default function CommunityRoute(): ReactNode {
  const [segment, setSegment] = useState('Challenges');
  const links = (
    <Row gap="xxs">
      <IconButton
        icon="mail-outline"
        label="Updates"
        onPress={() => router.push('/community/updates')}
      />
      <IconButton
        icon="settings-outline"
        label="Community settings"
        onPress={() => router.push('/community/settings')}
      />
    </Row>
  );
  return (
    <TabScreen title="Community" accessory={links}>
      <UnreadUpdates />
      <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      {VIEWS[segment]}
    </TabScreen>
  );
}
