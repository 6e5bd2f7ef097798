import { z } from 'zod';
import { draftsReplySchema, typedTextSchema } from '@/core/drafts/capture';
import { entryTypeSchema } from '@/core/entries/entry';
import { instantSchema, toInstant, zoneSchema } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import { askAiFor } from '@/server/ai/ask';
import {
  draftsFromPhoto,
  draftsFromRecording,
  draftsFromText,
  type DraftRequest,
} from '@/server/drafts/drafts';
import type { Api } from '@/server/http/api';
import { uploadSchema, withRawBodies } from '@/server/http/uploads';
import type { ServerServices } from '@/server/services';

/** The phone's 60 s take 2 MB. */
const MAX_RECORDING_BYTES = 6 * 1024 * 1024;

const capturedSchema = z.object({
  // A phrase can reach back from this, and must still land in a year that an entry can have.
  capturedAt: instantSchema.refine((at) => at >= '1970', 'That year is out of range.').optional(),
  zone: zoneSchema.optional(),
  type: entryTypeSchema.optional().describe('The type that the member selected'),
});

const response = { 200: draftsReplySchema };

export function draftRoutes(api: Api, { db, now, ai }: ServerServices): void {
  function requestOf(
    user: UserRow,
    { capturedAt, zone = user.timezone, type }: z.infer<typeof capturedSchema>,
  ): DraftRequest {
    // A phone whose clock runs fast must not get drafts that cannot be saved.
    const captured = capturedAt && capturedAt < toInstant(now()) ? new Date(capturedAt) : now();
    const setting = { now: captured, zone, type, glucoseUnit: user.glucoseUnit };
    return { db, userId: user.id, ask: askAiFor(user, ai), setting };
  }

  api.post('/v1/drafts/text', {
    schema: {
      summary: 'Read a text into drafts, saving nothing',
      body: capturedSchema.extend({ text: typedTextSchema }),
      response,
    },
    handler: ({ user, body }) => draftsFromText(body.text, requestOf(user, body)),
  });

  api.post('/v1/drafts/photo', {
    schema: {
      summary: 'Estimate the meal in an uploaded photo',
      body: capturedSchema.extend({ photoId: z.guid() }),
      response,
    },
    handler: ({ user, body }) => draftsFromPhoto(body.photoId, requestOf(user, body)),
  });

  withRawBodies(api, (uploads) =>
    uploads.post('/v1/drafts/voice', {
      bodyLimit: MAX_RECORDING_BYTES,
      schema: {
        summary: 'Read a WAV recording, sent as the body, into drafts',
        querystring: capturedSchema,
        body: uploadSchema,
        response,
      },
      handler: ({ user, query, body }) => draftsFromRecording(body, requestOf(user, query)),
    }),
  );
}
