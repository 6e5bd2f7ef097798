import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { globalAgent } from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { administer } from '@/dev/database';
import { grantAYear } from '@/dev/seed/programs';
import { startPhones } from '@/test/faults/phones';
import { conversationsOf } from '@/test/support/chat';
import { createClient } from '@/test/support/client';
import { createEmptyDatabase } from '@/test/support/database';
import { startLink } from '@/test/support/link';
import { jpeg, upload } from '@/test/support/photos';
import { setUpProduction } from '@/test/support/production';

const production = setUpProduction();

async function storedIds({ db } = production.database) {
  return (await db.selectFrom('entries').select('id').execute()).map(({ id }) => id).sort();
}

test('with the API killed mid-batch 20 times, every entry is stored once', async () => {
  let server = await production.start();
  const phones = await startPhones(server);

  for (let kill = 0; kill < 20; kill++) {
    await sleep(500);
    await phones.untilBusy();
    await sleep(kill * 3);
    await server.stop('SIGKILL');
    server = await production.start({ port: server.port });
  }

  expect(await phones.finish()).toEqual(await storedIds());
  expect(phones.cutOff.count).toBeGreaterThan(20);
});

test('with its database connections cut, the API answers 503 and recovers by itself', async () => {
  const phones = await startPhones(await production.start());

  for (let cut = 0; cut < 20; cut++) {
    await sleep(500);
    await phones.untilBusy();
    await administer('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
      production.database.name,
    ]);
  }

  expect(await phones.finish()).toEqual(await storedIds());
  expect([...phones.statuses]).toEqual([503]);
});

test('with one of two instances stopped, chat reconnects and loses no message', async () => {
  const [first, second] = [await production.start(), await production.start()];
  const balancer = await startLink(first.url);
  const url = balancer.url.replace('http', 'https');
  const phones = await startPhones({ ...first, url });
  const { member, coach } = await second.memberWithCoach();
  await grantAYear(production.database.db, member.user, new Date());
  const [{ id: conversationId }] = await conversationsOf(member);

  const connect = (address, { token }) =>
    io(address, {
      auth: { token },
      transports: ['websocket'],
      ca: globalAgent.options.ca,
      forceNew: true,
    });
  const [sender, receiver] = [connect(url, member), connect(second.url, coach)];
  const heard = [];
  receiver.on('message:new', ({ text }) => heard.push(text));
  await vi.waitUntil(() => sender.connected && receiver.connected, 30_000);
  const sent = Array.from({ length: 60 }, (_, index) => `message ${index}`);
  let stopping;
  for (const [index, text] of sent.entries()) {
    if (index === 20) {
      balancer.moveTo(second.url);
      stopping = first.stop();
    }
    const message = { conversationId, id: randomUUID(), text };
    await vi.waitFor(() => sender.timeout(2000).emitWithAck('message:send', message), 30_000);
  }

  const { messages } = (await coach.get(`/v1/conversations/${conversationId}/messages?limit=100`))
    .data;
  expect(messages.map(({ text }) => text).reverse()).toEqual(sent);
  expect(await phones.finish()).toEqual(await storedIds());
  expect(heard).toEqual(sent);
  expect(await stopping).toBe(0);
  for (const end of [sender, receiver, balancer]) end.close();
});

test('a dump restored into an empty database opens whole, photos included', async () => {
  const server = await production.start();
  const phones = await startPhones(server);
  const member = await server.member();
  const { photoUrl } = (await upload(member, await jpeg())).data;
  await sleep(3000);
  const logged = await phones.finish();

  const database = await createEmptyDatabase();
  const input = execFileSync('pg_dump', ['--format=custom', production.database.url], {
    maxBuffer: 2 ** 28,
  });
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', database.url], {
    input,
  });
  const restored = await production.start({ database });

  const photoFrom = async ({ url }) =>
    (await createClient(url, member.token).get(photoUrl, { responseType: 'arraybuffer' })).data;
  expect(await storedIds(database)).toEqual(logged);
  expect(await photoFrom(restored)).toEqual(await photoFrom(server));
  await restored.stop();
  await database.drop();
});
