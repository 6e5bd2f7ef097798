import { z } from 'zod';
import { dateOrderSchema, importReportSchema, MAX_FILE_BYTES } from '@/core/devices/imports';
import { zoneSchema } from '@/core/time';
import type { Api } from '@/server/http/api';
import { withRawBodies } from '@/server/http/uploads';
import { importGlucoseFile } from '@/server/imports/importFile';
import type { ServerServices } from '@/server/services';

const importQuerySchema = z.object({
  zone: zoneSchema.optional().describe("The zone of the file's times, if not the member's own"),
  dateOrder: dateOrderSchema.optional(),
  preview: z.stringbool().default(false),
});

export function importRoutes(api: Api, { db, now }: ServerServices): void {
  withRawBodies(api, (uploads) =>
    uploads.post('/v1/imports/glucose', {
      bodyLimit: MAX_FILE_BYTES,
      schema: {
        summary: 'Preview or import a Dexcom Clarity or LibreView export',
        consumes: ['text/csv'],
        querystring: importQuerySchema,
        body: z.custom<Buffer>(Buffer.isBuffer, 'Send the file itself, as text/csv.'),
        response: { 200: importReportSchema },
      },
      handler: ({ user, query, body }) =>
        importGlucoseFile(
          db,
          user.id,
          body,
          { ...query, zone: query.zone ?? user.timezone },
          now(),
        ),
    }),
  );
}
