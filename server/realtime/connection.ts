import type { FastifyBaseLogger } from 'fastify';
import type { Socket } from 'socket.io';
import type { Acknowledgement } from '@/core/realtime/acknowledgement';
import { MINUTE_MS } from '@/core/time';
import { userOfSession } from '@/server/accounts/sessions';
import type { UserRow } from '@/server/accounts/tables';
import { loggable, refusalForFault } from '@/server/http/errors';
import { Refusal, signedOut } from '@/server/http/refusal';
import type { SocketContext, SocketFeature, SocketHandler } from '@/server/realtime/events';
import { sessionRoom, userRoom } from '@/server/realtime/rooms';
import type { ServerServices } from '@/server/services';

const EVENTS_PER_MINUTE = 1200;

function tokenOf(socket: Socket): string {
  const { token } = socket.handshake.auth;
  return typeof token === 'string' ? token : '';
}

export async function userOfSocket({ db, now }: ServerServices, socket: Socket): Promise<UserRow> {
  const user = await userOfSession(db, tokenOf(socket), now());
  if (!user) throw signedOut();
  return user;
}

/** Resolves once the socket has closed and all its work is done. */
export async function serveConnection(
  context: SocketContext,
  features: SocketFeature[],
  log: FastifyBaseLogger,
): Promise<void> {
  const { socket, user } = context;
  let eventsThisMinute = 0;
  let lastWork: Promise<unknown> = Promise.resolve();

  /** A socket's events take effect in the order in which it sent them. */
  function inTurn<Result>(work: () => Promise<Result> | undefined): Promise<Result | undefined> {
    const done = lastWork.then(work);
    lastWork = done.catch((error: unknown) => {
      const { status } = refusalForFault(error);
      if (status >= 500) log.error({ fault: loggable(error) }, 'socket event failed');
      // After the refusal has gone out.
      if (status === 401) setImmediate(() => socket.disconnect());
    });
    return done;
  }

  async function answer(
    event: string,
    handle: SocketHandler,
    payload: unknown,
  ): Promise<Acknowledgement<unknown>> {
    try {
      if (++eventsThisMinute > EVENTS_PER_MINUTE) {
        throw new Refusal(429, 'too_many_requests', 'Too many requests. Try again in a minute.');
      }
      const reply = await inTurn(async () =>
        handle({ ...context, user: await userOfSocket(context, socket) }, payload),
      );
      return { reply: reply ?? null };
    } catch (error) {
      const { status, code, message } = refusalForFault(error);
      socket.emit('error', { event, code, message });
      return { refusal: { status, code, message } };
    }
  }

  // Also ends a socket that only listens, once its session has expired.
  const everyMinute = setInterval(() => {
    eventsThisMinute = 0;
    void inTurn(() => userOfSocket(context, socket));
  }, MINUTE_MS);
  socket.on('disconnect', () => clearInterval(everyMinute));

  void socket.join([userRoom(user.id), sessionRoom(tokenOf(socket))]);
  for (const { events, onConnect, onDisconnect } of features) {
    void inTurn(() => onConnect?.(context));
    socket.on('disconnect', () => inTurn(() => onDisconnect?.(context)));
    for (const [event, handle] of Object.entries(events)) {
      socket.on(event, async (payload: unknown, acknowledge: unknown) => {
        const acknowledgement = await answer(event, handle, payload);
        if (typeof acknowledge === 'function') acknowledge(acknowledgement);
      });
    }
  }

  await new Promise((resolve) => socket.on('disconnect', resolve));
  await lastWork;
}
