import { z } from 'zod';
import { entrySchema } from '@/core/entries/entry';
import { episodeSchema } from '@/core/glucose/episodes';
import type { Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';
import { entriesForToday } from '@/server/today/entries';
import { recentEpisodes } from '@/server/today/episodes';

export function todayRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/today', {
    schema: {
      summary: "The entries behind today's figures",
      response: { 200: z.object({ entries: z.array(entrySchema) }) },
    },
    handler: async ({ user }) => ({ entries: await entriesForToday(db, user, now()) }),
  });

  api.get('/v1/today/episodes', {
    schema: {
      summary: 'The lows and highs that devices saw in the last 24 hours, newest first',
      response: { 200: z.object({ episodes: z.array(episodeSchema) }) },
    },
    handler: async ({ user }) => ({ episodes: await recentEpisodes(db, user.id, now()) }),
  });
}
