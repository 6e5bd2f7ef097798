import { io } from 'socket.io-client';

const opened = [];

export function closeSockets() {
  for (const socket of opened.splice(0)) socket.disconnect();
}

export const nextEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

/** Connects as a person. `socket.heard` lists every `[event, payload]` that has arrived. */
export function openSocket({ url }, { token }) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  opened.push(socket);
  socket.heard = [];
  socket.onAny((event, payload) => socket.heard.push([event, payload]));
  return new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(socket)).once('connect_error', reject),
  );
}

/** An earlier change, such as that of a test's own set-up, may be announced first. */
export function expectToHear(socket, event, payload) {
  return expect.poll(() => socket.heard, { timeout: 15_000 }).toContainEqual([event, payload]);
}
