import { setTimeout as sleep } from 'node:timers/promises';
import { createHttp, refusalOf } from '@/api/http';
import { sendOutbox } from '@/api/outbox';
import { keepSending } from '@/api/retryLoop';
import { createShelf } from '@/storage/shelf';
import { glucose } from '@/test/support/entries';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { setItem: async () => {}, removeItem: async () => {} },
}));

const MEMBERS = 50;
const LOG_EVERY_MS = 400;
const MAX_ROUNDS = 600;

/** 50 members who keep logging, each through the app's own outbox and retries. */
export async function startPhones(server) {
  const logged = [];
  const statuses = new Set();
  const cutOff = { count: 0 };
  let underWay = 0;
  let isLogging = true;

  async function runPhone(member) {
    const outbox = createShelf('', [], () => true);
    const http = createHttp(server.url, member.token);
    http.defaults.proxy = false;
    const stopSending = keepSending(outbox, async () => {
      underWay++;
      try {
        await sendOutbox(http, outbox, async () => {});
      } catch (error) {
        if (error.code === 'ECONNRESET') cutOff.count++;
        if (refusalOf(error)) statuses.add(refusalOf(error).status);
        throw error;
      } finally {
        underWay--;
      }
    });

    for (let round = 0; isLogging && round < MAX_ROUNDS; round++) {
      const entry = glucose(50 + (round % 250), { takenAt: new Date().toISOString() });
      await outbox.put({ id: entry.id, action: 'save', entry });
      logged.push(entry.id);
      await sleep(LOG_EVERY_MS);
    }
    await vi.waitUntil(() => outbox.list().length === 0, 60_000).finally(stopSending);
  }

  const members = await Promise.all(Array.from({ length: MEMBERS }, () => server.member()));
  const running = Promise.all(members.map(runPhone));

  return {
    statuses,
    cutOff,
    untilBusy: () => vi.waitUntil(() => underWay >= 5, { interval: 1, timeout: 30_000 }),
    /** Waits until every outbox is empty, and gives the id of every entry that was logged. */
    async finish() {
      isLogging = false;
      await running;
      return logged.sort();
    },
  };
}
