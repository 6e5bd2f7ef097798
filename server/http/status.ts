import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';

export function statusRoutes(api: Api, { db, contactEmail }: ServerServices): void {
  api.get('/health', {
    config: { isPublic: true },
    schema: {
      summary: 'Answers once the database is ready',
      response: { 200: z.object({ ready: z.boolean() }) },
    },
    handler: async () => {
      await sql`select 1`.execute(db);
      return { ready: true };
    },
  });

  api.get('/v1/operator', {
    schema: {
      summary: 'How to reach whoever runs this server',
      response: { 200: z.object({ contactEmail: z.string() }) },
    },
    handler: async () => ({ contactEmail }),
  });

  api.get('/openapi.json', {
    config: { isPublic: true },
    schema: { summary: 'This description' },
    handler: async () => api.swagger(),
  });
}
