import { reminderKey, type Reminder } from '@/core/reminders/reminder';
import type { Push } from '@/services/push';

let lastChange: Promise<unknown> = Promise.resolve();

async function replacePending(push: Push, wanted: Reminder[]): Promise<void> {
  const missing = new Map(wanted.map((reminder) => [reminderKey(reminder), reminder]));
  for (const pending of await push.pending()) {
    const isWanted = missing.delete(reminderKey(pending));
    if (!isWanted) await push.cancel(pending.id);
  }
  // iOS refuses a time that has just passed, which must not cost the ones after it.
  await Promise.allSettled([...missing.values()].map(({ at, text }) => push.schedule(at, text)));
}

/** Makes these the phone's only pending reminders. Calls take turns, so none is scheduled twice. */
export function setReminders(push: Push, wanted: Reminder[]): Promise<void> {
  const done = lastChange.then(() => replacePending(push, wanted));
  lastChange = done.catch(() => {});
  return done;
}

/** For signing out and for deleting the account. */
export function cancelAllReminders(push: Push): Promise<void> {
  return setReminders(push, []);
}
