import { setUpServer } from '@/test/support/server';
import { nextEvent, openSocket } from '@/test/support/sockets';

const server = setUpServer();

test.each([undefined, 'made-up', { an: 'object' }])(
  'a handshake with the token %j is refused',
  async (token) => {
    await expect(openSocket(server, { token })).rejects.toThrow('Please sign in again.');
  },
);

test('signing out closes the socket', async () => {
  const member = await server.member();
  const closed = nextEvent(await openSocket(server, member), 'disconnect');

  await member.delete('/v1/auth/session');

  expect(await closed).toBe('io server disconnect');
});
