import { z } from 'zod';
import { batchResultSchema, MAX_BATCH_SIZE } from '@/core/entries/batch';
import { entrySchema, entryTypeSchema } from '@/core/entries/entry';
import { historyItemSchema } from '@/core/entries/history';
import { instantSchema } from '@/core/time';
import { memberQuerySchema, readableMember } from '@/server/coaches/access';
import { listHistory } from '@/server/entries/history';
import { findEntry, listEntries } from '@/server/entries/read';
import { deleteEntry } from '@/server/entries/remove';
import { storeEntries } from '@/server/entries/save';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { nextSchema, pageQuerySchema } from '@/server/http/paging';
import type { ServerServices } from '@/server/services';

const BATCH_LIMIT_BYTES = 4 * 1024 * 1024;

const batchSchema = z.object({
  entries: z
    .array(z.unknown().describe('An entry, shaped as GET /v1/entries gives them'))
    .max(MAX_BATCH_SIZE, 'Send at most 1,000 entries at a time.'),
});

const historyQuerySchema = pageQuerySchema.extend({
  ...memberQuerySchema.shape,
  type: entryTypeSchema.optional(),
});

const entriesQuerySchema = historyQuerySchema.extend({
  source: z.literal('device').optional(),
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});

export function entryRoutes(api: Api, { db, now }: ServerServices): void {
  api.post('/v1/entries', {
    bodyLimit: BATCH_LIMIT_BYTES,
    schema: {
      summary: 'Save or edit entries, from any source',
      body: batchSchema,
      response: { 200: batchResultSchema },
    },
    handler: ({ user, body }) => storeEntries(db, user.id, body.entries, now()),
  });

  api.get('/v1/entries', {
    schema: {
      summary: 'Entries, newest first',
      querystring: entriesQuerySchema,
      response: { 200: z.object({ entries: z.array(entrySchema), next: nextSchema }) },
    },
    handler: async ({ user, query }) => {
      const member = await readableMember(db, user, query.memberId);
      const { rows, next } = await listEntries(db, member.id, query);
      return { entries: rows, next };
    },
  });

  api.get('/v1/history', {
    schema: {
      summary: "Entries, newest first, with each day's sensor readings folded into one item",
      querystring: historyQuerySchema,
      response: {
        200: z.object({ entries: z.array(historyItemSchema), next: nextSchema }),
      },
    },
    handler: async ({ user, query }) => {
      const member = await readableMember(db, user, query.memberId);
      const { rows, next } = await listHistory(db, member, query);
      return { entries: rows, next };
    },
  });

  api.get('/v1/entries/:id', {
    schema: { summary: 'One entry', params: idParamsSchema, response: { 200: entrySchema } },
    handler: ({ user, params }) => findEntry(db, user.id, params.id),
  });

  api.delete('/v1/entries/:id', {
    schema: { summary: 'Delete an entry', params: idParamsSchema, response: { 200: doneSchema } },
    handler: async ({ user, params }) => {
      await deleteEntry(db, user.id, params.id, now());
      return {};
    },
  });
}
