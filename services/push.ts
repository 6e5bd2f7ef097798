import * as Notifications from 'expo-notifications';
import type { Reminder } from '@/core/reminders/reminder';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface Push {
  permission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Gives the id to cancel it by. */
  schedule: (at: string, text: string) => Promise<string>;
  cancel: (id: string) => Promise<void>;
  pending: () => Promise<(Reminder & { id: string })[]>;
  /** Hears the reminders that fire while the app is open. Returns how to stop. */
  onReceive: (listener: (text: string) => void) => () => void;
}

const CHANNEL = 'reminders';

/** Android 13 asks for permission only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android says "denied" before it has ever asked, and `granted` of an app that is switched off. */
function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Scheduled on the phone itself. No push token is ever made. */
export const localPush: Push = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async schedule(at, text) {
    await createChannel();
    return Notifications.scheduleNotificationAsync({
      // iOS gives a date trigger back as an interval, so the time also travels as data.
      content: { title: 'Evenkeel', body: text, sound: true, data: { at } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      at: String(content.data?.at),
      text: content.body ?? '',
    }));
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      listener(request.content.body ?? ''),
    );
    return () => subscription.remove();
  },
};
