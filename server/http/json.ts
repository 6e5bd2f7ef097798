import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from '@/server/http/api';

/** Requests and replies pass through their zod schemas, which drop any field they do not name. */
export function speakJson(api: Api): void {
  // Many clients name JSON on every request, also on one that has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  api.setValidatorCompiler(validatorCompiler);

  // The type provider's own serializer encodes, which zod cannot do with compiled code.
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (reply) => {
      compiled ??= z.compile(schema);
      return JSON.stringify(compiled.parse(reply));
    };
  });
}
