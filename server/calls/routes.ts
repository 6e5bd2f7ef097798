import { z } from 'zod';
import { roomSchema } from '@/core/calls/room';
import { findRoom } from '@/server/calls/rooms';
import { idParamsSchema, type Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';

export function callRoutes(api: Api, { db, now, relay }: ServerServices): void {
  api.get('/v1/calls', {
    schema: {
      summary: 'Whether this server can carry video calls',
      response: { 200: z.object({ areAvailable: z.boolean() }) },
    },
    handler: async () => ({ areAvailable: relay !== null }),
  });

  api.get('/v1/rooms/:id', {
    schema: {
      summary: 'The room of a consult or live session, and my part in it',
      params: idParamsSchema,
      response: { 200: roomSchema },
    },
    handler: ({ user, params }) => findRoom(db, user.id, params.id, now()),
  });
}
