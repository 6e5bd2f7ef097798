import { z } from 'zod';
import { coachedMemberSchema, MAX_LISTED_FLAGS, memberDetailSchema } from '@/core/coaches/member';
import { readableMember } from '@/server/coaches/access';
import { describeMember, listCoachedMembers, markFlagsSeen } from '@/server/coaches/members';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';

export function coachedMemberRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/coach/members', {
    config: { roles: ['coach', 'admin'] },
    schema: {
      summary: 'Assigned members who share their logs, most urgent first',
      response: { 200: z.object({ members: z.array(coachedMemberSchema) }) },
    },
    handler: async ({ user }) => ({ members: await listCoachedMembers(db, user.id) }),
  });

  api.get('/v1/coach/members/:id', {
    config: { roles: ['coach', 'admin'] },
    schema: {
      summary: "A member's profile and open flags",
      params: idParamsSchema,
      response: { 200: memberDetailSchema },
    },
    handler: async ({ user, params }) =>
      describeMember(db, await readableMember(db, user, params.id), now()),
  });

  api.post('/v1/coach/members/:id/seen', {
    config: { roles: ['coach', 'admin'] },
    schema: {
      summary: 'Mark flags as seen',
      params: idParamsSchema,
      body: z.object({ flagIds: z.array(z.guid()).min(1).max(MAX_LISTED_FLAGS) }),
      response: { 200: doneSchema },
    },
    handler: async ({ user, params, body }) => {
      const member = await readableMember(db, user, params.id);
      await markFlagsSeen(db, member.id, body.flagIds, now());
      return {};
    },
  });
}
