import { z } from 'zod';
import { circleDetailsSchema, circleSchema } from '@/core/circles/circle';
import {
  createCircle,
  editCircle,
  joinCircle,
  leaveCircle,
  listCircles,
  readCircle,
} from '@/server/circles/circles';
import { doneSchema, idParamsSchema as params, type Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';

export function circleRoutes(api: Api, { db }: ServerServices): void {
  api.get('/v1/circles', {
    schema: {
      summary: 'Circles, by title',
      response: { 200: z.object({ circles: z.array(circleSchema) }) },
    },
    handler: async ({ user }) => ({ circles: await listCircles(db, user) }),
  });

  api.get('/v1/circles/:id', {
    schema: { summary: 'One circle', params, response: { 200: circleSchema } },
    handler: ({ user, params }) => readCircle(db, user.id, params.id),
  });

  api.post('/v1/circles/:id/join', {
    schema: { summary: 'Join a circle', params, response: { 200: doneSchema } },
    handler: async ({ user, params }) => {
      await joinCircle(db, user.id, params.id);
      return {};
    },
  });

  api.post('/v1/circles/:id/leave', {
    schema: { summary: 'Leave a circle', params, response: { 200: doneSchema } },
    handler: async ({ user, params }) => {
      await leaveCircle(db, user.id, params.id);
      return {};
    },
  });

  api.post('/v1/circles', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Create a circle',
      body: circleDetailsSchema,
      response: { 200: circleSchema },
    },
    handler: ({ body }) => createCircle(db, body),
  });

  api.put('/v1/circles/:id', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Edit or archive a circle',
      params,
      body: circleDetailsSchema,
      response: { 200: circleSchema },
    },
    handler: async ({ user, params, body }) => {
      await editCircle(db, params.id, body);
      return readCircle(db, user.id, params.id);
    },
  });
}
