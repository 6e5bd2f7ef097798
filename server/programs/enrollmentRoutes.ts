import { z } from 'zod';
import { enrollmentSchema } from '@/core/programs/enrollment';
import { taskSchema } from '@/core/programs/program';
import { memberQuerySchema, readableMember } from '@/server/coaches/access';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { changeEnrollment, joinProgram, tickTask } from '@/server/programs/enrollments';
import { listEnrollments } from '@/server/programs/progress';
import type { ServerServices } from '@/server/services';

export function enrollmentRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/enrollments', {
    schema: {
      summary: "Programs joined, with today's tasks",
      querystring: memberQuerySchema,
      response: { 200: z.object({ enrollments: z.array(enrollmentSchema) }) },
    },
    handler: async ({ user, query }) => ({
      enrollments: await listEnrollments(db, await readableMember(db, user, query.memberId), now()),
    }),
  });

  api.post('/v1/programs/:id/join', {
    schema: { summary: 'Join a program', params: idParamsSchema, response: { 200: doneSchema } },
    handler: async ({ user, params }) => {
      await joinProgram(db, user, params.id, now());
      return {};
    },
  });

  api.patch('/v1/enrollments/:id', {
    schema: {
      summary: 'Pause, resume, complete or leave',
      params: idParamsSchema,
      body: enrollmentSchema.pick({ state: true }),
      response: { 200: doneSchema },
    },
    handler: async ({ user, params, body }) => {
      await changeEnrollment(db, user, params.id, body.state, now());
      return {};
    },
  });

  api.put('/v1/enrollments/:id/tasks/:taskId', {
    schema: {
      summary: 'Tick a task, or untick it',
      params: idParamsSchema.extend({ taskId: taskSchema.shape.id }),
      body: z.object({ isDone: z.boolean() }),
      response: { 200: doneSchema },
    },
    handler: async ({ user, params, body }) => {
      await tickTask(db, user, { ...params, ...body }, now());
      return {};
    },
  });
}
