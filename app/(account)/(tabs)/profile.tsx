import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/context/session';
import * as community from '@/wiring/community/ui';
import * as devices from '@/wiring/devices/ui';
import * as logging from '@/wiring/logging/ui';
import { PlanCard } from '@/components/billing/PlanCard';

export default function ProfileRoute(): ReactNode {
  const me = useMe();
  const { end } = useSession();
  return (
    <TabScreen title="Profile">
      <Card isList>
        <ListRow title={me.name} leading={<Avatar name={me.name} />} />
      </Card>
      <PlanCard onPress={() => router.push('/subscription')} />
      <logging.ReminderBanner />
      <logging.ProfileCards />
      <devices.ProfileCards />
      <community.ProfileCards />
      <Card isList>
        <logging.ProfileRows />
        <devices.ProfileRows />
        <community.ProfileRows />
        {me.role === 'admin' && (
          <ListRow
            icon="shield-checkmark-outline"
            title="Admin panel"
            onPress={() => router.push('/admin')}
          />
        )}
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => end('copies')} />
      </Card>
    </TabScreen>
  );
}
