import { cancelAllReminders, setReminders } from '@/context/reminders';
import { createFakePush } from '@/dev/standIns/push';

const at = (hour) => ({ at: `2027-03-10T${hour}:00:00.000Z`, text: 'Time to log.' });

test('a reminder that is still wanted is left as it is', async () => {
  const push = createFakePush();
  await setReminders(push, [at(13), at(14)]);
  const [, kept] = await push.pending();

  await setReminders(push, [at(14), at(15)]);

  expect(await push.pending()).toMatchObject([kept, at(15)]);
});

test('two calls at once schedule a reminder once', async () => {
  const push = createFakePush();

  await Promise.all([setReminders(push, [at(13)]), setReminders(push, [at(13)])]);

  expect(await push.pending()).toHaveLength(1);
});

test('cancelling all includes those still being scheduled', async () => {
  const push = createFakePush();

  await Promise.all([setReminders(push, [at(13)]), cancelAllReminders(push)]);

  expect(await push.pending()).toEqual([]);
});
