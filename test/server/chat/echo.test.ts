import { pairInChat } from '@/test/support/chat';
import { startEchoChat } from '@/test/support/echoChat';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

test('the stand-in acknowledges and echoes a message as the real server would', async () => {
  const echo = await startEchoChat();
  onTestFinished(echo.close);
  const { member, connect } = await pairInChat(server);
  const real = (await (await connect(member)).say('Hello')).reply;
  const socket = await connect(member, echo);

  const { reply } = await socket.say('Hello', { id: real.id });

  expect(reply).toEqual({ ...real, senderId: 'echo' });
  expect(socket.heard).toEqual([['message:new', reply]]);
});
