import type { Presence } from '@/core/chat/message';
import { MINUTE_MS, shiftInstant } from '@/core/time';
import { contactsOf } from '@/server/chat/conversations';
import type { SocketContext } from '@/server/realtime/events';
import { userRoom } from '@/server/realtime/rooms';

const RENEW_EVERY_MS = MINUTE_MS;
/** How long the sockets of an instance that crashed still count. */
const LASTS_MS = 2.5 * MINUTE_MS;

async function tellContacts({ db, io, now, user }: SocketContext): Promise<void> {
  const contacts = await contactsOf(db, user.id);
  // With no rooms named, Socket.IO would tell everyone.
  if (contacts.length === 0) return;
  const open = await db
    .selectFrom('presences')
    .select('socketId')
    .where('userId', '=', user.id)
    .where('expiresAt', '>', now().toISOString())
    .execute();
  const presence: Presence = { userId: user.id, isOnline: open.length > 0 };
  io.to(contacts.map(userRoom)).emit('presence', presence);
}

export async function arrive(context: SocketContext): Promise<void> {
  const { db, now, socket, user } = context;
  if (socket.disconnected) return;

  function renew(): Promise<unknown> {
    return db
      .updateTable('presences')
      .set({ expiresAt: shiftInstant(now(), LASTS_MS) })
      .where('userId', '=', user.id)
      .where('socketId', '=', socket.id)
      .execute();
  }
  // The next renewal makes up for one that fails.
  const timer = setInterval(() => renew().catch(() => {}), RENEW_EVERY_MS);
  socket.on('disconnect', () => clearInterval(timer));

  await db
    .insertInto('presences')
    .values({ userId: user.id, socketId: socket.id, expiresAt: shiftInstant(now(), LASTS_MS) })
    .execute();
  await tellContacts(context);
}

export async function depart(context: SocketContext): Promise<void> {
  const { db, now, socket, user } = context;
  await db
    .deleteFrom('presences')
    .where('userId', '=', user.id)
    .where((is) => is('socketId', '=', socket.id).or('expiresAt', '<=', now().toISOString()))
    .execute();
  await tellContacts(context);
}
