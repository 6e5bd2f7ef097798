import { EventEmitter } from 'node:events';
import { joinCall } from '@/core/calls/call';
import { CONNECT_WITHIN_MS } from '@/core/calls/link';
import { RENEW_SEAT_MS } from '@/core/calls/signals';
import { createFakeCalling, fakeStream } from '@/test/support/fakeCalling';
import { signallingOver } from '@/test/support/signalling';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const later = (value) => new Promise((resolve) => setTimeout(resolve, 1000, value));
const ADMITTED = { reply: { seatId: 'me', peers: ['other'], ice: {} } };

async function start({ room, media, answers, startsMuted = false } = {}) {
  const socket = new EventEmitter();
  const made = { socket, sent: [], media: { ...createFakeCalling(), ...media } };
  socket.emitWithAck = async (event) => {
    made.sent.push(event);
    return answers?.[event] ?? ADMITTED;
  };
  made.hear = (content, to = 'me') => socket.emit('call:signal', { from: 'other', to, content });
  made.call = joinCall({
    room: { id: 'room', kind: 'consult', isHost: false, ...room },
    media: made.media,
    signalling: signallingOver(socket),
    startsMuted,
    onChange: (state) => (made.state = state),
  });
  await pass();
  return made;
}

test('a candidate that overtakes its offer is kept for it', async () => {
  const { hear, media } = await start();

  hear({ candidate: 'early' });
  hear({ type: 'offer', sdp: 'offer' });
  await pass();

  expect(media.connections[0].candidates).toEqual([{ candidate: 'early' }]);
});

test('a signal for an earlier seat is ignored', async () => {
  const { hear, media } = await start();

  hear({ type: 'offer', sdp: 'offer' }, 'earlier');
  await pass();

  expect(media.connections[0].connectionState).toBe('new');
});

test('leaving gives back the camera, the connection, the seat and every timer', async () => {
  const { call, media, sent, socket } = await start();

  call.leave();

  expect(media.cameras[0].isClosed).toBe(true);
  expect(media.connections[0].connectionState).toBe('closed');
  expect(sent.at(-1)).toBe('call:leave');
  expect([vi.getTimerCount(), socket.eventNames()]).toEqual([0, []]);
});

test('a camera that opens after leaving is closed, and no seat is taken', async () => {
  const camera = fakeStream();
  const { call, sent } = await start({ media: { openCamera: () => later(camera) } });

  call.leave();
  await pass(1000);

  expect([camera.isClosed, sent]).toEqual([true, []]);
});

test('a seat that is granted after leaving is given back', async () => {
  const { call, sent } = await start({ answers: { 'call:join': later(ADMITTED) } });

  call.leave();
  await pass(1000 + RENEW_SEAT_MS);

  expect(sent).toEqual(['call:join', 'call:leave']);
});

test('a microphone without the camera counts as a refused camera', async () => {
  const { state } = await start({ media: { openCamera: async () => fakeStream(['audio']) } });
  expect(state.error.reason).toBe('camera');
});

test('someone who was muted rejoins muted', async () => {
  const { media } = await start({ startsMuted: true });
  expect(media.cameras[0].getTracks()).toMatchObject([
    { kind: 'audio', enabled: false },
    { enabled: true },
  ]);
});

test('a connection that never comes up is told as dropped', async () => {
  const made = await start();
  await pass(CONNECT_WITHIN_MS);
  expect(made.state.error.reason).toBe('dropped');
});

test("one viewer's failure does not end the host's session", async () => {
  const made = await start({ room: { kind: 'session', isHost: true } });
  made.media.connections[0].become('failed');
  expect(made.state).toMatchObject({ phase: 'joined', peers: [] });
});

test('a refused renewal ends the call with its reason', async () => {
  const made = await start({ answers: { 'call:stay': { refusal: { message: 'Cancelled.' } } } });
  await pass(RENEW_SEAT_MS);
  expect(made.state).toMatchObject({ phase: 'over', error: { message: 'Cancelled.' } });
});
