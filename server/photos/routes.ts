import { z } from 'zod';
import { MAX_PHOTO_BYTES, photoUrlOf } from '@/core/photos/photo';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { notFound } from '@/server/http/refusal';
import { uploadSchema, withRawBodies } from '@/server/http/uploads';
import { maySeePhoto } from '@/server/photos/access';
import { cleanPhoto } from '@/server/photos/clean';
import { deletePhotoIfUnused, readPhoto, storePhoto } from '@/server/photos/store';
import type { ServerServices } from '@/server/services';

export function photoRoutes(api: Api, { db, now }: ServerServices): void {
  withRawBodies(api, (uploads) =>
    uploads.put('/v1/photos/:id', {
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Upload a JPEG, PNG or WebP of up to 10 MB, as the body',
        params: idParamsSchema,
        body: uploadSchema,
        response: { 200: z.object({ photoUrl: z.string() }) },
      },
      handler: async ({ user, params: { id }, body }) => {
        await storePhoto(db, { ownerId: user.id, id }, await cleanPhoto(body), now());
        return { photoUrl: photoUrlOf(user.id, id) };
      },
    }),
  );

  api.delete('/v1/photos/:id', {
    schema: {
      summary: 'Delete a photo, unless an entry or a message shows it',
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ user, params: { id } }) => {
      await deletePhotoIfUnused(db, { ownerId: user.id, id });
      return {};
    },
  });

  api.get('/v1/photos/:ownerId/:id', {
    schema: { summary: 'A photo, as a JPEG', params: idParamsSchema.extend({ ownerId: z.guid() }) },
    handler: async ({ user, params }, reply) => {
      if (!(await maySeePhoto(db, user, params))) throw notFound('photo');
      return reply.type('image/jpeg').send(await readPhoto(db, params));
    },
  });
}
