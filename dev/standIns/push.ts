import type { Reminder } from '@/core/reminders/reminder';
import type { Push, PushPermission } from '@/services/push';

export interface FakePush extends Push {
  /** Fires the reminders whose time has come. */
  deliver: (now: Date) => void;
}

interface FakePushOptions {
  permission?: PushPermission;
  /** What the member says when asked. */
  answer?: PushPermission;
}

/** Records what is scheduled. */
export function createFakePush({
  permission = 'undetermined',
  answer = 'granted',
}: FakePushOptions = {}): FakePush {
  const scheduled = new Map<string, Reminder>();
  const listeners = new Set<(text: string) => void>();
  let lastId = 0;
  return {
    permission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = answer;
      return permission;
    },
    async schedule(at, text) {
      const id = String(++lastId);
      scheduled.set(id, { at, text });
      return id;
    },
    async cancel(id) {
      scheduled.delete(id);
    },
    pending: async () => [...scheduled].map(([id, reminder]) => ({ id, ...reminder })),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliver(now) {
      for (const [id, { at, text }] of scheduled) {
        if (new Date(at) > now) continue;
        scheduled.delete(id);
        for (const listener of listeners) listener(text);
      }
    },
  };
}

/** The fake, firing by the real clock. */
export function createTickingPush(): Push {
  const push = createFakePush();
  setInterval(() => push.deliver(new Date()), 1000);
  return push;
}
