import { z } from 'zod';
import { entrySchema } from '@/core/entries/entry';
import type { Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';
import { entriesForToday } from '@/server/today/entries';

export function todayRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/today', {
    schema: {
      summary: "The entries behind today's figures",
      response: { 200: z.object({ entries: z.array(entrySchema) }) },
    },
    handler: async ({ user }) => ({ entries: await entriesForToday(db, user, now()) }),
  });
}
