import * as Notifications from 'expo-notifications';
import { localPush } from '@/services/push';

vi.mock('expo-notifications', () => {
  const requests = [];
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: vi.fn(),
    getAllScheduledNotificationsAsync: async () => requests,
    async scheduleNotificationAsync({ content }) {
      const identifier = String(requests.length);
      requests.push({ identifier, content, trigger: { type: 'timeInterval' } });
      return identifier;
    },
  };
});

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    'not yet asked on Android',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['switched off on Android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads a permission that is %s', async (_, answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);

  expect(await localPush.permission()).toBe(permission);
});

test('a reminder is listed with its time, though iOS gives back only an interval', async () => {
  const reminder = { at: '2027-03-10T20:00:00.000Z', text: 'A dose is due.' };

  const id = await localPush.schedule(reminder.at, reminder.text);

  expect(await localPush.pending()).toEqual([{ id, ...reminder }]);
});
