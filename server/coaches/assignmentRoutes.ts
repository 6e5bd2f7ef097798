import { z } from 'zod';
import { personSchema } from '@/core/accounts/user';
import { myCoachSchema } from '@/core/coaches/coach';
import { findUser } from '@/server/accounts/directory';
import {
  assignCoach,
  endAssignment,
  listCoachesOf,
  listWaitingMembers,
} from '@/server/coaches/assignments';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { Refusal } from '@/server/http/refusal';
import { announceChange } from '@/server/realtime/rooms';
import type { ServerServices } from '@/server/services';

const coachesSchema = z.object({ coaches: z.array(myCoachSchema) });
const pairSchema = idParamsSchema.extend({ coachId: z.guid() });

export function assignmentRoutes(api: Api, { db, now }: ServerServices): void {
  async function part(memberId: string, coachId: string): Promise<Record<string, never>> {
    await endAssignment(db, memberId, coachId);
    announceChange(api.io, [memberId, coachId], 'me');
    return {};
  }

  api.get('/v1/me/coaches', {
    schema: { summary: 'The coaches assigned to me', response: { 200: coachesSchema } },
    handler: async ({ user }) => ({ coaches: await listCoachesOf(db, user.id) }),
  });

  api.post('/v1/me/coaches/:id/seen', {
    schema: {
      summary: 'Dismiss the notice of a new coach',
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ user, params }) => {
      await db
        .updateTable('assignments')
        .set({ isNew: false })
        .where('memberId', '=', user.id)
        .where('coachId', '=', params.id)
        .execute();
      return {};
    },
  });

  api.delete('/v1/me/coaches/:id', {
    schema: {
      summary: 'Stop working with a coach',
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: ({ user, params }) => part(user.id, params.id),
  });

  api.get('/v1/people/waiting', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Members who share their logs and have no coach',
      response: { 200: z.object({ people: z.array(personSchema.pick({ id: true, name: true })) }) },
    },
    handler: async () => ({ people: await listWaitingMembers(db) }),
  });

  api.get('/v1/people/:id/coaches', {
    config: { roles: ['admin'] },
    schema: {
      summary: "A member's coaches",
      params: idParamsSchema,
      response: { 200: coachesSchema },
    },
    handler: async ({ params }) => ({ coaches: await listCoachesOf(db, params.id) }),
  });

  api.put('/v1/people/:id/coaches/:coachId', {
    config: { roles: ['admin'] },
    schema: { summary: 'Assign a coach', params: pairSchema, response: { 200: doneSchema } },
    handler: async ({ params }) => {
      const member = await findUser(db, params.id);
      const coach = await findUser(db, params.coachId);
      if (coach.role === 'member' || coach.id === member.id) {
        throw new Refusal(409, 'not_a_coach', 'Choose another approved coach.');
      }
      await assignCoach(db, member.id, coach.id, now());
      announceChange(api.io, [member.id, coach.id], 'me');
      return {};
    },
  });

  api.delete('/v1/people/:id/coaches/:coachId', {
    config: { roles: ['admin'] },
    schema: { summary: 'End an assignment', params: pairSchema, response: { 200: doneSchema } },
    handler: ({ params }) => part(params.id, params.coachId),
  });
}
