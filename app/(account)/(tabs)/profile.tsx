import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { PlanCard } from '@/components/billing/PlanCard';
import { Badges } from '@/components/challenges/Badges';
import { DevicesRow } from '@/components/devices/DevicesRow';
import { LOOKS } from '@/components/entries/looks';
import { TabScreen } from '@/components/navigation/TabScreen';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { IdentityCard } from '@/components/settings/IdentityCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

const open = (path: string) => (): void => router.push(path);

export default function ProfileRoute(): ReactNode {
  const { role } = useMe();
  return (
    <TabScreen title="Profile">
      <IdentityCard />
      {role === 'admin' && (
        <Card isList>
          <ListRow icon="shield-checkmark-outline" title="Admin panel" onPress={open('/admin')} />
        </Card>
      )}
      <PlanCard onPress={open('/subscription')} />
      <ReminderBanner />
      <Badges />
      <Card title="Health" isList>
        <ListRow {...LOOKS.medicine} title="Medicines" onPress={open('/medicines')} />
        <ListRow {...LOOKS.meal} title="My foods and meals" onPress={open('/foods')} />
        <ListRow
          icon="notifications-outline"
          tone="purple"
          title="Reminders"
          onPress={open('/reminders')}
        />
        <DevicesRow />
        <ListRow icon="map-outline" tone="teal" title="Programs" onPress={open('/programs')} />
      </Card>
      <Card title="Settings" isList>
        <ListRow
          icon="globe-outline"
          tone="blue"
          title="Units and time zone"
          onPress={open('/settings/units')}
        />
        <ListRow
          icon="color-palette-outline"
          tone="purple"
          title="Appearance"
          onPress={open('/settings/appearance')}
        />
        <ListRow
          icon="lock-closed-outline"
          tone="green"
          title="Privacy"
          detail="Coaches, the AI and location"
          onPress={open('/settings/privacy')}
        />
        <ListRow
          icon="people-outline"
          title="Community settings"
          onPress={open('/community/settings')}
        />
      </Card>
      <Card title="Account" isList>
        <ListRow
          icon="school-outline"
          tone="neutral"
          title={role === 'coach' ? 'Coach profile' : 'Apply to coach'}
          onPress={open('/settings/coaching/edit')}
        />
        <ListRow
          icon="download-outline"
          tone="neutral"
          title="Export my data"
          onPress={open('/settings/export')}
        />
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete my account and data"
          onPress={open('/settings/delete')}
        />
      </Card>
    </TabScreen>
  );
}
