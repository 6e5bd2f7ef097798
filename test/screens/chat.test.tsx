import { fireEvent, screen } from '@testing-library/react-native';
import { deliverNudges } from '@/server/aiCoach/nudges';
import { conversationsOf, pairInChat } from '@/test/support/chat';
import { clock } from '@/test/support/clock';
import {
  eventually,
  expectToSee,
  field,
  fill,
  isShown,
  tap,
  waitUntilGone,
} from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

/** The chat draws its messages only once it knows its size. */
async function layOutChat() {
  await eventually(() => {
    const chat = screen.getByTestId('GC_WRAPPER');
    fireEvent(chat, 'layout', { nativeEvent: { layout: { height: 600 } } });
    expect(chat).toHaveTextContent(/./);
  });
}

async function write(text) {
  await fill('Message', text);
  await tap('Send');
}

describe('coach chat', () => {
  test('a coach opens an unread message from the list, which marks it read', async () => {
    const { member, coach, connect } = await pairInChat(server);
    await (await connect(member)).say('Is rice all right?');
    await phone.openAs(coach, '/coach');

    await tap('Chats');
    await tap(/1 new/);

    await eventually(async () =>
      expect(await conversationsOf(coach)).toMatchObject([{ unread: 0 }]),
    );
  });

  test('offline messages and photos survive a restart, and arrive once and in order', async () => {
    const { member, coach, texts } = await pairInChat(server);
    await phone.openAs(member, `/chat/${coach.id}`);
    await field('Message');
    await phone.goOffline();
    await write('First');
    await tap('Add a photo');
    await tap('Send photo');
    await waitUntilGone('Send this photo?');
    await write('Last');

    await phone.open();
    await phone.goOnline();

    await eventually(async () => expect(await texts()).toEqual(['First', '', 'Last']));
  });

  test("what came while offline shows on reconnecting, in the member's zone", async () => {
    const { member, coach, connect } = await pairInChat(server, { timezone: 'Asia/Tokyo' });
    await phone.openAs(member, `/chat/${coach.id}`);
    await expectToSee('No messages yet');
    await phone.goOffline();
    await (await connect(coach)).say('How are you?');

    await phone.goOnline();
    await layOutChat();

    await expectToSee('How are you?');
    await expectToSee('9:00 PM');
  });

  test('a message refused after Premium ended keeps its text, and the chat says why', async () => {
    const { member, coach, endPremium } = await pairInChat(server);
    await phone.openAs(member, `/chat/${coach.id}`);
    await field('Message');
    await phone.goOffline();
    await write('Too late');
    await endPremium();

    await phone.goOnline();

    await expectToSee('See Premium');
    await layOutChat();
    await expectToSee('Not sent. Writing to a coach needs Premium.');
    await expectToSee('Too late');
  });
});

describe('the AI coach', () => {
  test('Today shows the nudge of the day', async () => {
    const member = await server.member();
    await deliverNudges(server.db, clock.now());

    await phone.openAs(member);

    await expectToSee('Daily tip');
  });

  test('a message refused for want of consent is kept, and answered after agreeing', async () => {
    await phone.openAs(await server.member(), '/ai-coach');
    await write('How was my week?');
    await expectToSee('Turn on the AI coach to ask it this.');

    await tap('Turn on');
    await tap('Agree');
    await waitUntilGone('Agree');
    await tap('Send');

    await expectToSee('19 free messages left today');
  });

  test('a low gets its advice offline, with no notice in its way', async () => {
    await phone.openAs(await server.member(), '/ai-coach');
    await phone.goOffline();

    await write("I'm shaky and my sugar is 48");
    await layOutChat();

    await expectToSee(/Take 15 g of fast carbohydrate now/);
    expect(isShown(/offline|cannot be reached|AI coach is off/)).toBe(false);
  });

  test('a member reports a reply', async () => {
    await phone.openAs(await server.member({ aiConsent: true }), '/ai-coach');
    await write('How was my week?');
    await layOutChat();

    await tap('Report this reply');
    await tap('Report');

    await expectToSee(/Reported/);
  });
});
