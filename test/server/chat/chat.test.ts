import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { buildServer } from '@/server/app';
import { conversationsOf, pairInChat } from '@/test/support/chat';
import { clock, NOW } from '@/test/support/clock';
import { jpeg, upload } from '@/test/support/photos';
import { setUpServer } from '@/test/support/server';
import { nextEvent } from '@/test/support/sockets';

const server = setUpServer();

test('a message reaches the other person, and counts as unread', async () => {
  const { member, coach, connect } = await pairInChat(server);
  const arriving = nextEvent(await connect(coach), 'message:new');

  await (await connect(member)).say('<b>Hello</b>');

  expect(await arriving).toMatchObject({ senderId: member.id, text: '<b>Hello</b>' });
  expect(await conversationsOf(coach)).toMatchObject([{ unread: 1, otherName: 'Robin Vale' }]);
});

test('a message sent again after a lost acknowledgement is one message', async () => {
  const { member, connect, texts } = await pairInChat(server);
  const sockets = [await connect(member), await connect(member)];
  const id = randomUUID();

  const [first, second] = await Promise.all(sockets.map((socket) => socket.say('Hello', { id })));

  expect(second).toEqual(first);
  expect(await texts()).toEqual(['Hello']);
});

test('messages sent together keep their order across pages', async () => {
  const { member, connect, history } = await pairInChat(server);
  const socket = await connect(member);
  await Promise.all(['a', 'b', 'c'].map((text) => socket.say(text)));

  const first = await history({ limit: 2 });

  expect(first.messages).toMatchObject([{ text: 'c' }, { text: 'b' }]);
  expect(await history({ cursor: first.next })).toMatchObject({
    messages: [{ text: 'a' }],
    next: null,
  });
});

test.each([
  ['  ', 'Write a message, or add a photo.'],
  ['x'.repeat(4001), 'Use at most 4,000 characters.'],
])('bad text %# is refused with its reason', async (text, message) => {
  const { member, connect } = await pairInChat(server);

  expect((await (await connect(member)).say(text)).refusal.message).toBe(message);
});

test('a receipt reaches the sender, and covers nothing later', async () => {
  const { member, coach, connect, history } = await pairInChat(server);
  const sender = await connect(member);
  const { reply } = await sender.say('First');
  await sender.say('Second');
  const receipt = nextEvent(sender, 'message:read');

  await (await connect(coach)).ask('message:read', { upTo: reply.id });

  expect(await receipt).toMatchObject({ upTo: reply.id, readerId: coach.id });
  expect((await history()).messages).toMatchObject([{ readAt: null }, { readAt: NOW }]);
});

describe('a stranger', () => {
  test('who joins by id gets an error event, and nothing else', async () => {
    const { member, connect } = await pairInChat(server);
    const stranger = await connect(await server.member());

    await stranger.ask('conversation:join');
    await (await connect(member)).say('Private');
    await stranger.say('Let me in');

    expect(stranger.heard).toMatchObject([
      ['error', { event: 'conversation:join', code: 'not_found' }],
      ['error', { event: 'message:send', code: 'not_found' }],
    ]);
  });

  test('cannot read the history, even as an admin', async () => {
    const { conversationId } = await pairInChat(server);
    const admin = await server.admin();

    expect((await admin.get(`/v1/conversations/${conversationId}/messages`)).status).toBe(404);
  });
});

describe('read-only', () => {
  test('for both sides once Premium expires', async () => {
    const { member, coach, connect, texts } = await pairInChat(server);
    const sockets = [await connect(member), await connect(coach)];
    await sockets[0].say('Before');
    // In steps, since a session that is not used expires too.
    for (const days of [20, 20]) {
      clock.advance(days * DAY_MS);
      await Promise.all([member, coach].map(conversationsOf));
    }

    const answers = await Promise.all(sockets.map((socket) => socket.say('After')));

    expect(answers.map(({ refusal }) => refusal.code)).toEqual([
      'premium_required',
      'member_not_premium',
    ]);
    expect(await texts()).toEqual(['Before']);
  });

  test('still acknowledges a message that was stored before', async () => {
    const { member, connect, endPremium } = await pairInChat(server);
    const socket = await connect(member);
    const { reply } = await socket.say('Hello');
    await endPremium();

    expect(await socket.say('Hello', { id: reply.id })).toEqual({ reply });
  });

  test('once the assignment ends', async () => {
    const { member, coach, connect } = await pairInChat(server);
    await member.delete(`/v1/me/coaches/${coach.id}`);

    expect((await (await connect(coach)).say('Hello')).refusal.code).toBe('not_assigned');
  });
});

test("a deleted account leaves the other's list and history at once", async () => {
  const { member, coach, connect, history } = await pairInChat(server);
  await (await connect(member)).say('Hello');

  await member.delete('/v1/me', { data: { confirmation: 'DELETE' } });

  expect(await conversationsOf(coach)).toEqual([]);
  expect((await history()).code).toBe('not_found');
});

describe('a photo', () => {
  async function uploaded() {
    const pair = await pairInChat(server);
    const photoId = randomUUID();
    const { photoUrl } = (await upload(pair.member, await jpeg(), photoId)).data;
    const sendAs = async (person) => (await pair.connect(person)).say('', { photoId });
    return { ...pair, photoId, photoUrl, sendAs };
  }

  test('is seen by its recipient alone', async () => {
    const { member, coach, photoUrl, sendAs } = await uploaded();

    await sendAs(member);

    expect((await coach.get(photoUrl)).status).toBe(200);
    expect((await (await server.coach()).get(photoUrl)).status).toBe(404);
  });

  test('is kept while a message shows it', async () => {
    const { member, coach, photoId, photoUrl, sendAs } = await uploaded();
    await sendAs(member);

    await member.delete(`/v1/photos/${photoId}`);

    expect((await coach.get(photoUrl)).status).toBe(200);
  });

  test('can be attached only by its owner', async () => {
    const { coach, sendAs } = await uploaded();

    expect((await sendAs(coach)).refusal.code).toBe('not_found');
  });
});

describe('presence', () => {
  test('lasts until the last phone closes', async () => {
    const { member, coach, connect } = await pairInChat(server);
    const phones = [await connect(member), await connect(member)];
    const watcher = await connect(coach);

    phones[0].disconnect();
    expect(await nextEvent(watcher, 'presence')).toEqual({ userId: member.id, isOnline: true });
    phones[1].disconnect();
    expect(await nextEvent(watcher, 'presence')).toEqual({ userId: member.id, isOnline: false });
  });

  test('lapses when its instance stops renewing it', async () => {
    const { member, coach, connect } = await pairInChat(server);
    await connect(member);

    clock.advance(3 * MINUTE_MS);

    expect(await conversationsOf(coach)).toMatchObject([{ isOnline: false }]);
  });

  test('is hidden from a former coach', async () => {
    const { member, coach, connect } = await pairInChat(server);
    await (await connect(member)).say('Goodbye');

    await member.delete(`/v1/me/coaches/${coach.id}`);

    expect(await conversationsOf(coach)).toMatchObject([{ isOnline: false }]);
  });
});

test('presence and messages cross between two instances', async () => {
  const api = await buildServer(server.services, { fastify: { forceCloseConnections: true } });
  const second = { url: await api.listen({ host: '127.0.0.1', port: 0 }) };
  onTestFinished(() => api.close());
  const { member, coach, connect } = await pairInChat(server);
  const arriving = nextEvent(await connect(coach), 'message:new');

  await (await connect(member, second)).say('Hello');

  expect(await arriving).toMatchObject({ text: 'Hello' });
  expect(await conversationsOf(coach)).toMatchObject([{ isOnline: true }]);
});
