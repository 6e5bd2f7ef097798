import { z } from 'zod';
import { liveSessionSchema, sessionPlanSchema } from '@/core/liveSessions/session';
import { requireRelay } from '@/server/calls/relay';
import { SESSION_ENDED } from '@/server/calls/rooms';
import { emptyRoom } from '@/server/calls/seats';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { cancelSession, listSessions, scheduleSession } from '@/server/liveSessions/sessions';
import type { ServerServices } from '@/server/services';

export function liveSessionRoutes(api: Api, { db, now, relay }: ServerServices): void {
  api.get('/v1/live-sessions', {
    schema: {
      summary: 'Live sessions that are under way or to come',
      response: { 200: z.object({ sessions: z.array(liveSessionSchema) }) },
    },
    handler: async ({ user }) => ({ sessions: await listSessions(db, user.id, now()) }),
  });

  api.post('/v1/live-sessions', {
    config: { roles: ['coach', 'admin'] },
    schema: {
      summary: 'Schedule a live session',
      body: sessionPlanSchema,
      response: { 200: liveSessionSchema.pick({ id: true, roomId: true }) },
    },
    handler: ({ user, body }) => {
      requireRelay(relay);
      return scheduleSession(db, user.id, body, now());
    },
  });

  api.delete('/v1/live-sessions/:id', {
    config: { roles: ['coach', 'admin'] },
    schema: {
      summary: 'Cancel or end a session that I host',
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ user, params }) => {
      const { roomId } = await cancelSession(db, user.id, params.id);
      await emptyRoom(db, api.io, roomId, SESSION_ENDED);
      return {};
    },
  });
}
