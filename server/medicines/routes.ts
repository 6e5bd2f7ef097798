import { z } from 'zod';
import { adherenceSchema } from '@/core/medicines/adherence';
import { medicationFieldsSchema, medicationSchema } from '@/core/medicines/medication';
import { memberQuerySchema, readableMember } from '@/server/coaches/access';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { adherenceTrend } from '@/server/medicines/adherence';
import { listMedications, removeMedication, saveMedication } from '@/server/medicines/medications';
import type { ServerServices } from '@/server/services';
import { trendQuerySchema } from '@/server/trends/query';

export function medicineRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/medications', {
    schema: {
      summary: 'Medicines and their schedules',
      querystring: memberQuerySchema,
      response: { 200: z.object({ medications: z.array(medicationSchema) }) },
    },
    handler: async ({ user, query }) => {
      const member = await readableMember(db, user, query.memberId);
      return { medications: await listMedications(db, member.id) };
    },
  });

  api.put('/v1/medications/:id', {
    schema: {
      summary: 'Add a medicine, or change it from now on',
      params: idParamsSchema,
      body: medicationFieldsSchema,
      response: { 200: medicationSchema },
    },
    handler: ({ user, params, body }) => saveMedication(db, user.id, { ...body, ...params }, now()),
  });

  api.delete('/v1/medications/:id', {
    schema: {
      summary: 'Remove a medicine, keeping its past doses',
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ user, params }) => {
      await removeMedication(db, user.id, params.id, now());
      return {};
    },
  });

  api.get('/v1/trends/adherence', {
    schema: {
      summary: 'Doses taken, skipped and missed on each day of a period',
      querystring: trendQuerySchema,
      response: { 200: adherenceSchema },
    },
    handler: async ({ user, query }) =>
      adherenceTrend(db, await readableMember(db, user, query.memberId), query, now()),
  });
}
