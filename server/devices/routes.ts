import { z } from 'zod';
import { deviceLinkSchema, platformSchema } from '@/core/devices/link';
import { MAX_BATCH_SIZE } from '@/core/entries/batch';
import { freeText } from '@/core/text';
import { connectLink, disconnectLink, findLink, recordSync } from '@/server/devices/links';
import { removeDeviceRecords } from '@/server/entries/remove';
import { doneSchema, type Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';

export function deviceRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/devices/link', {
    schema: {
      summary: 'The link to a health platform',
      response: { 200: z.object({ link: deviceLinkSchema.nullable() }) },
    },
    handler: async ({ user }) => ({ link: await findLink(db, user.id) }),
  });

  api.put('/v1/devices/link', {
    schema: {
      summary: 'Connect a health platform',
      body: z.object({ platform: platformSchema }),
      response: { 200: deviceLinkSchema },
    },
    handler: ({ user, body }) => connectLink(db, user.id, body.platform),
  });

  api.delete('/v1/devices/link', {
    schema: {
      summary: 'Disconnect, and keep or remove what was synced',
      querystring: z.object({ synced: z.enum(['keep', 'remove']).default('keep') }),
      response: { 200: deviceLinkSchema },
    },
    handler: ({ user, query }) => disconnectLink(db, user.id, query.synced, now()),
  });

  api.post('/v1/devices/syncs', {
    schema: { summary: 'Note that a sync has finished', response: { 200: doneSchema } },
    handler: async ({ user }) => {
      await recordSync(db, user.id, now());
      return {};
    },
  });

  api.post('/v1/devices/deletions', {
    schema: {
      summary: 'Remove the entries of records that were deleted on the platform',
      body: z.object({
        deviceRecordIds: z
          .array(freeText(200))
          .max(MAX_BATCH_SIZE, 'Send at most 1,000 ids at a time.'),
      }),
      response: { 200: z.object({ removed: z.number() }) },
    },
    handler: async ({ user, body }) => ({
      removed: await removeDeviceRecords(db, user.id, body.deviceRecordIds, now()),
    }),
  });
}
