import { z } from 'zod';
import { specialtySchema } from '@/core/coaches/coach';
import { bookingSchema, CALENDAR, consultSchema } from '@/core/consults/consult';
import { weeklyHoursSchema } from '@/core/consults/hours';
import { openingsSchema } from '@/core/consults/slots';
import { requireRelay } from '@/server/calls/relay';
import { CONSULT_CANCELLED } from '@/server/calls/rooms';
import { emptyRoom } from '@/server/calls/seats';
import { bookConsult } from '@/server/consults/book';
import { cancelConsult } from '@/server/consults/cancel';
import { publishHours, readHours } from '@/server/consults/hours';
import { listConsults } from '@/server/consults/read';
import { listOpenings } from '@/server/consults/slots';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { announceChange } from '@/server/realtime/rooms';
import type { ServerServices } from '@/server/services';

export function consultRoutes(api: Api, { db, now, relay }: ServerServices): void {
  api.get('/v1/slots', {
    schema: {
      summary: 'The slots that can be booked now, and their coaches',
      querystring: z.object({ specialty: specialtySchema.optional() }),
      response: { 200: openingsSchema },
    },
    handler: async ({ user, query }) =>
      relay ? listOpenings(db, user.id, query.specialty, now()) : { slots: [], coaches: [] },
  });

  api.get('/v1/consults', {
    schema: {
      summary: 'My consults, as member or coach, from a week ago on',
      response: { 200: z.object({ consults: z.array(consultSchema) }) },
    },
    handler: async ({ user }) => ({ consults: await listConsults(db, user.id, now()) }),
  });

  api.post('/v1/consults', {
    schema: { summary: 'Book a consult', body: bookingSchema, response: { 200: consultSchema } },
    handler: async ({ user, body }) => {
      requireRelay(relay);
      const consult = await bookConsult(db, user.id, body, now());
      for (const key of [CALENDAR, 'me']) announceChange(api.io, [user.id, consult.coachId], key);
      return consult;
    },
  });

  api.post('/v1/consults/:id/cancel', {
    schema: {
      summary: 'Cancel a consult, as its member or its coach',
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ user, params }) => {
      const { roomId, memberId, coachId } = await cancelConsult(db, user.id, params.id, now());
      await emptyRoom(db, api.io, roomId, CONSULT_CANCELLED);
      announceChange(api.io, [memberId, coachId], CALENDAR);
      return {};
    },
  });

  api.get('/v1/coach/hours', {
    config: { roles: ['coach', 'admin'] },
    schema: { summary: 'My weekly hours, in my own zone', response: { 200: weeklyHoursSchema } },
    handler: async ({ user }) => ({ hours: await readHours(db, user.id) }),
  });

  api.put('/v1/coach/hours', {
    config: { roles: ['coach', 'admin'] },
    schema: {
      summary: 'Publish my weekly hours',
      body: weeklyHoursSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ user, body }) => {
      await publishHours(db, user.id, body.hours);
      return {};
    },
  });
}
