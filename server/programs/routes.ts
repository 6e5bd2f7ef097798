import { z } from 'zod';
import { listedProgramSchema, programDraftSchema, programSchema } from '@/core/programs/program';
import { memberQuerySchema, readableMember } from '@/server/coaches/access';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { createProgram, listPrograms, updateProgram } from '@/server/programs/catalogue';
import { dropInvitation, inviteToProgram } from '@/server/programs/invitations';
import { programAsSeenBy } from '@/server/programs/preview';
import type { ServerServices } from '@/server/services';

export function programRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/programs', {
    schema: {
      summary: 'Every program, marked where it matches the member',
      querystring: memberQuerySchema,
      response: { 200: z.object({ programs: z.array(listedProgramSchema) }) },
    },
    handler: async ({ user, query }) => ({
      programs: await listPrograms(db, await readableMember(db, user, query.memberId)),
    }),
  });

  api.get('/v1/programs/:id', {
    schema: {
      summary: 'A program with its tasks',
      params: idParamsSchema,
      response: { 200: programSchema },
    },
    handler: ({ user, params }) => programAsSeenBy(db, user, params.id, now()),
  });

  api.post('/v1/programs', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Create a program',
      body: programDraftSchema,
      response: { 200: programSchema },
    },
    handler: ({ body }) => createProgram(db, body),
  });

  api.put('/v1/programs/:id', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Edit a program',
      params: idParamsSchema,
      body: programDraftSchema,
      response: { 200: programSchema },
    },
    handler: ({ params, body }) => updateProgram(db, params.id, body),
  });

  api.post('/v1/programs/:id/invitation', {
    config: { roles: ['coach', 'admin'] },
    schema: {
      summary: 'Invite a member to a program',
      params: idParamsSchema,
      body: z.object({ memberId: z.guid() }),
      response: { 200: doneSchema },
    },
    handler: async ({ user, params, body }) => {
      const member = await readableMember(db, user, body.memberId);
      await inviteToProgram(db, { memberId: member.id, programId: params.id, coachId: user.id });
      return {};
    },
  });

  api.delete('/v1/programs/:id/invitation', {
    schema: {
      summary: "Decline a coach's invitation",
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ user, params }) => {
      await dropInvitation(db, user.id, params.id);
      return {};
    },
  });
}
