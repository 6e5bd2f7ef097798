import type { Server, Socket } from 'socket.io';
import type { z } from 'zod';
import type { UserRow } from '@/server/accounts/tables';
import { Refusal } from '@/server/http/refusal';
import type { ServerServices } from '@/server/services';

export interface SocketContext extends ServerServices {
  io: Server;
  socket: Socket;
  user: UserRow;
}

export type SocketHandler = (context: SocketContext, payload: unknown) => Promise<unknown>;

/** What one feature does on sockets. */
export interface SocketFeature {
  events: Record<string, SocketHandler>;
  onConnect?: (context: SocketContext) => Promise<void>;
  onDisconnect?: (context: SocketContext) => Promise<void>;
}

/** As with a route: the payload is validated, the result is the reply, and a Refusal is told. */
export function socketEvent<Payload>(
  schema: z.ZodType<Payload>,
  handle: (context: SocketContext, payload: Payload) => Promise<unknown>,
): SocketHandler {
  return async (context, payload) => {
    const parsed = schema.safeParse(payload);
    if (!parsed.success) {
      throw new Refusal(
        400,
        'invalid',
        parsed.error.issues[0]?.message ?? 'That could not be read.',
      );
    }
    return handle(context, parsed.data);
  };
}
