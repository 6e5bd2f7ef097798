import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { deletionSchema } from '@/core/accounts/deletion';
import { CALENDAR } from '@/core/consults/consult';
import { doneSchema, type Api } from '@/server/http/api';
import { requestDeletion } from '@/server/privacy/deletion';
import { exportAsCsv } from '@/server/privacy/exportCsv';
import { exportAsJson } from '@/server/privacy/exportJson';
import { announceChange, userRoom } from '@/server/realtime/rooms';
import type { ServerServices } from '@/server/services';

function stream(reply: FastifyReply, type: string, pieces: AsyncGenerator<string>): FastifyReply {
  return reply.type(`${type}; charset=utf-8`).send(Readable.from(pieces, { objectMode: false }));
}

export function privacyRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/me/export.json', {
    schema: { summary: 'Everything held on the signed-in user' },
    handler: ({ user }, reply) =>
      stream(reply, 'application/json', exportAsJson(db, user.id, now())),
  });

  api.get('/v1/me/export.csv', {
    schema: { summary: 'Every entry, for a spreadsheet' },
    handler: ({ user }, reply) => stream(reply, 'text/csv', exportAsCsv(db, user)),
  });

  api.delete('/v1/me', {
    schema: {
      summary: 'Delete the account and its data',
      body: deletionSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ user }) => {
      const othersAffected = await requestDeletion(db, user.id, now());
      announceChange(api.io, othersAffected, CALENDAR);
      api.io.in(userRoom(user.id)).disconnectSockets(true);
      return {};
    },
  });
}
