import { z } from 'zod';
import { applicationSchema, approvalSchema, rosterCoachSchema } from '@/core/coaches/coach';
import { CALENDAR } from '@/core/consults/consult';
import {
  applyToCoach,
  decideApplication,
  findApplication,
  listRoster,
} from '@/server/coaches/applications';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { announceChange } from '@/server/realtime/rooms';
import type { ServerServices } from '@/server/services';

export function applicationRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/me/application', {
    schema: {
      summary: 'My application to coach',
      response: {
        200: z.object({
          application: applicationSchema.extend({ approval: approvalSchema }).nullable(),
        }),
      },
    },
    handler: async ({ user }) => ({ application: await findApplication(db, user.id) }),
  });

  api.put('/v1/me/application', {
    schema: { summary: 'Apply to coach', body: applicationSchema, response: { 200: doneSchema } },
    handler: async ({ user, body }) => {
      await applyToCoach(db, user.id, body, now());
      return {};
    },
  });

  api.get('/v1/coaches', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Applicants, and all who can coach',
      response: { 200: z.object({ coaches: z.array(rosterCoachSchema) }) },
    },
    handler: async () => ({ coaches: await listRoster(db) }),
  });

  api.put('/v1/coaches/:id/approval', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Approve a coach, decline one, or withdraw an approval',
      params: idParamsSchema,
      body: z.object({ isApproved: z.boolean() }),
      response: { 200: doneSchema },
    },
    handler: async ({ params, body }) => {
      const memberIds = await decideApplication(db, params.id, body.isApproved, now());
      announceChange(api.io, [params.id, ...memberIds], CALENDAR);
      announceChange(api.io, [params.id], 'me');
      return {};
    },
  });
}
