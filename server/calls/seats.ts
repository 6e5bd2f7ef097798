import { sql } from 'kysely';
import type { Server } from 'socket.io';
import { RENEW_SEAT_MS, type CallEvents } from '@/core/calls/signals';
import { shiftInstant } from '@/core/time';
import type { ScheduledRoom } from '@/server/calls/rooms';
import type { Seat } from '@/server/calls/tables';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

/** A seat lapses unless its phone renews it, so a server that dies leaves none taken. */
const HELD_FOR_MS = 3 * RENEW_SEAT_MS;

export function tellSeat<Name extends keyof CallEvents>(
  io: Server,
  seat: Seat,
  name: Name,
  event: Omit<CallEvents[Name], 'to'>,
): void {
  io.to(seat.socketId).emit(name as string, { ...event, to: seat.id });
}

/** The host is connected to everyone, and the others only to the host. */
export function peersOf(db: Db, { roomId, isHost }: Seat): Promise<Seat[]> {
  return db
    .selectFrom('callSeats')
    .selectAll()
    .where('roomId', '=', roomId)
    .where('isHost', '=', !isHost)
    .execute();
}

interface Seating {
  seat: Seat;
  peers: Seat[];
  /** Seats that had lapsed, and this user's earlier one. */
  cleared: Seat[];
}

export function takeSeat(
  db: Db,
  room: ScheduledRoom,
  sitter: Pick<Seat, 'userId' | 'socketId'>,
  now: Date,
): Promise<Seating> {
  return db.transaction().execute(async (trx) => {
    // Of two who join at once, the second must see the first.
    await sql`select pg_advisory_xact_lock(hashtextextended(${room.id}::uuid::text, 0))`.execute(
      trx,
    );
    const cleared = await trx
      .deleteFrom('callSeats')
      .where('roomId', '=', room.id)
      .where((where) =>
        where('userId', '=', sitter.userId).or('heldUntil', '<=', now.toISOString()),
      )
      .returningAll()
      .execute();

    const guests = await trx
      .selectFrom('callSeats')
      .select('id')
      .where('roomId', '=', room.id)
      .where('isHost', '=', false)
      .execute();
    if (!room.isHost && guests.length >= room.seats) {
      throw new Refusal(409, 'room_full', 'Every seat is taken. One frees up when someone leaves.');
    }

    const seat = await trx
      .insertInto('callSeats')
      .values({
        ...sitter,
        roomId: room.id,
        isHost: room.isHost,
        heldUntil: shiftInstant(now, HELD_FOR_MS),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { seat, cleared, peers: await peersOf(trx, seat) };
  });
}

type SeatKey = Pick<Seat, 'id' | 'socketId'>;

function notSeated(): Refusal {
  return new Refusal(409, 'not_seated', 'You are no longer in this call.');
}

export function findSeat(db: Db, key: SeatKey): Promise<Seat> {
  return db
    .selectFrom('callSeats')
    .selectAll()
    .where((where) => where.and(key))
    .executeTakeFirstOrThrow(() => notSeated());
}

export async function renewSeat(db: Db, { id }: Seat, now: Date): Promise<void> {
  await db
    .updateTable('callSeats')
    .set({ heldUntil: shiftInstant(now, HELD_FOR_MS) })
    .where('id', '=', id)
    .execute();
}

export async function announceLeaving(db: Db, io: Server, seat: Seat): Promise<void> {
  for (const peer of await peersOf(db, seat)) tellSeat(io, peer, 'call:left', { from: seat.id });
}

/** One seat of a socket or, without an id, all of them. */
export async function leaveSeats(
  db: Db,
  io: Server,
  key: { socketId: string; id?: string },
): Promise<void> {
  const seats = await db
    .deleteFrom('callSeats')
    .where((where) => where.and(key))
    .returningAll()
    .execute();
  for (const seat of seats) await announceLeaving(db, io, seat);
}

export async function emptyRoom(
  db: Db,
  io: Server,
  roomId: string,
  message: string,
): Promise<void> {
  const seats = await db
    .deleteFrom('callSeats')
    .where('roomId', '=', roomId)
    .returningAll()
    .execute();
  for (const seat of seats) tellSeat(io, seat, 'call:ended', { message });
}
