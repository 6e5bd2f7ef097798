import { randomUUID } from 'node:crypto';
import { SOCKET_FEATURES } from '@/server/features';
import {
  FOR_ADMINS,
  FOR_ANY_ACCOUNT,
  FOR_ANYONE,
  FOR_COACHES_AND_ADMINS,
  FOR_THE_CIRCLE_AND_ADMINS,
  FOR_THOSE_CONCERNED,
  SOCKET_EVENTS,
} from '@/test/server/access/routeTable';
import { fullAccount, SECRET } from '@/test/support/fullAccount';
import { setUpServer } from '@/test/support/server';
import { openSocket } from '@/test/support/sockets';

const server = setUpServer({ sharesData: true });
const NEED_A_SESSION = [
  ...FOR_ANY_ACCOUNT,
  ...FOR_THOSE_CONCERNED,
  ...FOR_THE_CIRCLE_AND_ADMINS,
  ...FOR_COACHES_AND_ADMINS,
  ...FOR_ADMINS,
];

const OUTSIDERS = {
  member: () => server.member({ aiConsent: true }),
  unassignedCoach: () => server.coach({ aiConsent: true }),
  unassignedAdmin: () => server.admin({ aiConsent: true }),
  async unapprovedCoach() {
    const applicant = await server.member();
    await applicant.put('/v1/me/application', { specialty: 'doctor', bio: 'Let me in.' });
    return applicant;
  },
};
const EVERY_OUTSIDER = Object.keys(OUTSIDERS);

let owner, ids;

beforeAll(async () => {
  ({ owner, ids } = await fullAccount(server));
  Object.assign(ids, { any: randomUUID(), task: 'day-1' });
});

const withIds = (text) => text.replace(/:([a-z]\w+)/g, (_match, name) => ids[name]);
const bodyWithIds = (body = {}) =>
  JSON.parse(JSON.stringify(body), (_key, value) =>
    typeof value === 'string' ? withIds(value) : value,
  );
const rowsOf = (routes) => routes.map((row) => (typeof row === 'string' ? [row, {}] : row));

function send(caller, route, body) {
  const [method, path] = route.split(' ');
  return caller.request({
    method,
    url: withIds(path),
    data: method === 'GET' ? undefined : bodyWithIds(body),
  });
}

function sendAs(outsiders, route, body) {
  return Promise.all(outsiders.map(async (kind) => send(await OUTSIDERS[kind](), route, body)));
}

const statusesOf = (replies) => replies.map(({ status }) => status);
const notRefused = (replies) =>
  statusesOf(replies).filter((status) => status !== 403 && status !== 404);

async function ownersData() {
  const { data } = await owner.get('/v1/me/export.json');
  return { ...data, presences: 'come and go', callSeats: 'come and go' };
}

test('the table knows every route', async () => {
  const { paths } = (await server.stranger().get('/openapi.json')).data;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{\w+}/g, '*')}`),
  );
  const known = rowsOf([...FOR_ANYONE, ...NEED_A_SESSION]).map(([route]) =>
    route.split('?')[0].replace(/:\w+/g, '*'),
  );

  expect(known.sort()).toEqual(served.sort());
});

test('the table knows every socket event', () => {
  expect(Object.keys(SOCKET_EVENTS).sort()).toEqual(
    SOCKET_FEATURES.flatMap(({ events }) => Object.keys(events)).sort(),
  );
});

test.each(FOR_ANYONE)('%s needs no session', async (route) => {
  expect((await send(server.stranger(), route)).status).not.toBe(401);
});

test.each(rowsOf(NEED_A_SESSION))('%s gives a stranger 401, before it validates', async (route) => {
  expect((await send(server.stranger(), route)).status).toBe(401);
});

test.each(rowsOf(FOR_ANY_ACCOUNT))(
  "%s neither shows nor changes another member's data",
  async (route, body) => {
    const before = await ownersData();

    const replies = await sendAs(EVERY_OUTSIDER, route, body);

    expect(JSON.stringify(replies.map(({ data }) => data))).not.toMatch(
      new RegExp(`${SECRET}|${owner.id}|server_error`),
    );
    expect(await ownersData()).toEqual(before);
  },
);

test.each(rowsOf(FOR_THOSE_CONCERNED))('%s is refused to every outsider', async (route, body) => {
  expect(notRefused(await sendAs(EVERY_OUTSIDER, route, body))).toEqual([]);
});

test.each(rowsOf(FOR_THE_CIRCLE_AND_ADMINS))(
  '%s is refused outside the circle',
  async (route, body) => {
    expect(
      notRefused(await sendAs(['member', 'unapprovedCoach', 'unassignedCoach'], route, body)),
    ).toEqual([]);
  },
);

test.each(FOR_COACHES_AND_ADMINS)(
  '%s gives 403 to a member and an unapproved coach',
  async (route) => {
    expect(statusesOf(await sendAs(['member', 'unapprovedCoach'], route))).toEqual([403, 403]);
  },
);

test.each(FOR_ADMINS)('%s gives 403 to all but admins', async (route) => {
  expect(statusesOf(await sendAs(['member', 'unapprovedCoach', 'unassignedCoach'], route))).toEqual(
    [403, 403, 403],
  );
});

describe.each(EVERY_OUTSIDER)('on a socket, the outsider %s', (kind) => {
  let ownersSocket, socket;

  beforeEach(async () => {
    ownersSocket = await openSocket(server, owner);
    ids.seat = (await ownersSocket.emitWithAck('call:join', { roomId: ids.room })).reply.seatId;
    socket = await openSocket(server, await OUTSIDERS[kind]());
  });

  const emit = (event) => socket.emitWithAck(event, bodyWithIds(SOCKET_EVENTS[event]));

  test.each(Object.keys(SOCKET_EVENTS).filter((event) => event !== 'call:leave'))(
    'gets an error event for %s, and nothing else',
    async (event) => {
      await emit(event);

      expect(socket.heard).toEqual([
        ['error', expect.objectContaining({ code: expect.stringMatching(/^not_(found|seated)$/) })],
      ]);
    },
  );

  test("cannot give up someone else's seat", async () => {
    await emit('call:leave');

    expect(await ownersSocket.emitWithAck('call:stay', { seatId: ids.seat })).toEqual({
      reply: null,
    });
  });
});
