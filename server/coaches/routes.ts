import { z } from 'zod';
import { coachedMemberSchema } from '@/core/coaches/coach';
import { listCoachedMembers } from '@/server/coaches/members';
import type { Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';

export function coachRoutes(api: Api, { db }: ServerServices): void {
  api.get('/v1/coach/members', {
    config: { roles: ['coach', 'admin'] },
    schema: {
      summary: 'Assigned members who share their logs, most urgent first',
      response: { 200: z.object({ members: z.array(coachedMemberSchema) }) },
    },
    handler: async ({ user }) => ({ members: await listCoachedMembers(db, user.id) }),
  });
}
