import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useMe } from '@/api/me';
import { useMedications } from '@/api/medicines';
import { usePushPermission, useRequestPush } from '@/api/reminders';
import { Notice } from '@/components/ui/Notice';

/** Says that notifications are refused, or offers them to a member who has reminders set. */
export function ReminderBanner(): ReactNode {
  const permission = usePushPermission();
  const request = useRequestPush();
  const { reminderTimes } = useMe();
  const hasDoses = useMedications().data?.some(
    ({ active, frequency }) => active && frequency !== 'asNeeded',
  );

  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title="Notifications are off"
        text="Reminders show only while Evenkeel is open. Allow notifications to get them on your lock screen."
        action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
      />
    );
  }
  if (permission !== 'undetermined' || !(hasDoses || reminderTimes.length > 0)) return null;
  return (
    <Notice
      icon="notifications-outline"
      title="Get reminders on your lock screen"
      text="Until you allow notifications, reminders show only while Evenkeel is open."
      action={{ label: 'Allow notifications', onPress: request.mutate }}
    />
  );
}
