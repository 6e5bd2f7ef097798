import { z } from 'zod';
import type { Api } from '@/server/http/api';

export const uploadSchema = z.custom<Buffer>(
  (body) => Buffer.isBuffer(body) && body.length > 0,
  'Send the file as the body of the request.',
);

/** Adds routes whose body is a file's bytes, whatever type it claims. Other routes are unaffected. */
export function withRawBodies(api: Api, addRoutes: (uploads: Api) => void): void {
  void api.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    addRoutes(uploads);
  });
}
