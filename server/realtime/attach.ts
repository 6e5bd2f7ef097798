import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';
import { createPool } from '@/server/database/connect';
import type { Api } from '@/server/http/api';
import { loggable, refusalForFault } from '@/server/http/errors';
import { serveConnection, userOfSocket } from '@/server/realtime/connection';
import type { SocketFeature } from '@/server/realtime/events';
import type { ServerServices } from '@/server/services';

declare module 'fastify' {
  interface FastifyInstance {
    io: Server;
  }
}

const EVENT_LIMIT_BYTES = 128 * 1024;

/** The adapter never gives back a listening connection that was cut, which would use up its pool. */
function createAdapterPool(connectionString: string): pg.Pool {
  const pool = createPool({ connectionString, max: 2 });
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => client.on('end', () => lent.has(client) && client.release(true)));
  return pool;
}

/** Adds Socket.IO, whose events reach every instance through PostgreSQL. */
export function attachRealtime(
  api: Api,
  services: ServerServices,
  features: SocketFeature[],
): void {
  const pool = createAdapterPool(services.databaseUrl);
  const io = new Server(api.server, {
    // Without long polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: EVENT_LIMIT_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => api.log.warn({ fault: loggable(error) }, 'event not relayed'),
    }),
  });
  api.decorate('io', io);

  io.use(async (socket, next) => {
    try {
      socket.data.user = await userOfSocket(services, socket);
      next();
    } catch (error) {
      next(refusalForFault(error));
    }
  });

  const connections = new Set<Promise<void>>();
  io.on('connection', (socket) => {
    const { user } = socket.data;
    // Other instances can read a socket's data, so it keeps no more than the id.
    socket.data = { userId: user.id };
    const served = serveConnection({ ...services, io, socket, user }, features, api.log);
    connections.add(served);
    void served.then(() => connections.delete(served));
  });

  // Closing the transports, rather than the sockets, makes phones reconnect to another instance.
  api.addHook('preClose', async () => {
    io.engine.close();
  });
  api.addHook('onClose', async () => {
    await Promise.all(connections);
    await io.sockets.adapter.close();
    await pool.end();
  });
}
