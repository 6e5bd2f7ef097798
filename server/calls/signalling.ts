import { z } from 'zod';
import { signalSchema, type Admission, type Signal } from '@/core/calls/signals';
import { CALENDAR } from '@/core/consults/consult';
import { requireRelay } from '@/server/calls/relay';
import { closingTime, findRoom, requireOpenUntil } from '@/server/calls/rooms';
import {
  announceLeaving,
  findSeat,
  leaveSeats,
  peersOf,
  renewSeat,
  takeSeat,
  tellSeat,
} from '@/server/calls/seats';
import { notFound, Refusal } from '@/server/http/refusal';
import { socketEvent, type SocketContext, type SocketFeature } from '@/server/realtime/events';
import { announceChange } from '@/server/realtime/rooms';

const seatSchema = z.object({ seatId: z.guid() });

async function join(
  { db, io, now, relay, socket, user }: SocketContext,
  { roomId }: { roomId: string },
): Promise<Admission> {
  const room = await findRoom(db, user.id, roomId, now());
  const iceFor = requireRelay(relay);
  requireOpenUntil(room, room.end, now());
  const { seat, peers, cleared } = await takeSeat(
    db,
    room,
    { userId: user.id, socketId: socket.id },
    now(),
  );

  for (const old of cleared) {
    const message =
      old.userId === user.id ? 'You joined from another device.' : 'You were away for a while.';
    tellSeat(io, old, 'call:ended', { message });
    await announceLeaving(db, io, old);
  }
  if (room.kind === 'consult' && peers.length > 0) {
    await db.updateTable('consults').set({ hasMet: true }).where('roomId', '=', roomId).execute();
    announceChange(
      io,
      [seat, ...peers].map(({ userId }) => userId),
      CALENDAR,
    );
  }
  for (const peer of peers) tellSeat(io, peer, 'call:joined', { from: seat.id });
  return {
    seatId: seat.id,
    peers: peers.map(({ id }) => id),
    ice: iceFor(seat.id, closingTime(room)),
  };
}

async function passOn(
  { db, io, socket }: SocketContext,
  { from, to, content }: Signal,
): Promise<void> {
  const seat = await findSeat(db, { id: from, socketId: socket.id });
  const peer = (await peersOf(db, seat)).find(({ id }) => id === to);
  if (!peer) throw notFound('person');
  // An offer decides which way media flows, so this is what keeps viewers from sending.
  if ('type' in content && content.type === 'offer' && !seat.isHost) {
    throw new Refusal(403, 'forbidden', 'Only the host can start a connection.');
  }
  tellSeat(io, peer, 'call:signal', { from, content });
}

async function stay(
  { db, now, socket, user }: SocketContext,
  { seatId }: { seatId: string },
): Promise<void> {
  const seat = await findSeat(db, { id: seatId, socketId: socket.id });
  const room = await findRoom(db, user.id, seat.roomId, now());
  requireOpenUntil(room, closingTime(room), now());
  await renewSeat(db, seat, now());
}

export const callSignalling: SocketFeature = {
  events: {
    'call:join': socketEvent(z.object({ roomId: z.guid() }), join),
    'call:signal': socketEvent(signalSchema, passOn),
    'call:stay': socketEvent(seatSchema, stay),
    'call:leave': socketEvent(seatSchema, ({ db, io, socket }, { seatId }) =>
      leaveSeats(db, io, { id: seatId, socketId: socket.id }),
    ),
  },
  onDisconnect: ({ db, io, socket }) => leaveSeats(db, io, { socketId: socket.id }),
};
