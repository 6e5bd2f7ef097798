import { z } from 'zod';
import {
  allowanceSchema,
  exchangeSchema,
  questionSchema,
  reportedReplySchema,
} from '@/core/aiCoach/exchange';
import { nudgeSchema } from '@/core/aiCoach/nudge';
import { allowanceOf } from '@/server/aiCoach/allowance';
import { answerQuestion } from '@/server/aiCoach/answer';
import { listExchanges } from '@/server/aiCoach/exchanges';
import { listNudges, markNudgesRead } from '@/server/aiCoach/nudges';
import { listOpenReports, markReviewed, reportReply } from '@/server/aiCoach/reports';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import { nextSchema, pageQuerySchema } from '@/server/http/paging';
import type { ServerServices } from '@/server/services';

export function aiCoachRoutes(api: Api, services: ServerServices): void {
  const { db, now } = services;

  api.get('/v1/nudges', {
    schema: {
      summary: 'My latest nudges and summaries, newest first',
      response: { 200: z.object({ nudges: z.array(nudgeSchema) }) },
    },
    handler: async ({ user }) => ({ nudges: await listNudges(db, user.id) }),
  });

  api.post('/v1/nudges/read', {
    schema: { summary: 'Mark my nudges read', response: { 200: doneSchema } },
    handler: async ({ user }) => {
      await markNudgesRead(db, user.id, now());
      return {};
    },
  });

  api.post('/v1/ai-coach/messages', {
    schema: {
      summary: 'Write to the AI coach, and get its reply',
      body: questionSchema,
      response: { 200: exchangeSchema },
    },
    handler: ({ user, body }) => answerQuestion(services, user, body),
  });

  api.get('/v1/ai-coach/messages', {
    schema: {
      summary: 'My messages to the AI coach with their replies, newest first',
      querystring: pageQuerySchema,
      response: { 200: z.object({ messages: z.array(exchangeSchema), next: nextSchema }) },
    },
    handler: async ({ user, query }) => {
      const page = await listExchanges(db, user.id, query);
      return { messages: page.rows, next: page.next };
    },
  });

  api.get('/v1/ai-coach/allowance', {
    schema: {
      summary: "What is left of today's free messages. Null with Premium",
      response: { 200: z.object({ allowance: allowanceSchema.nullable() }) },
    },
    handler: async ({ user }) => ({ allowance: await allowanceOf(db, user, now()) }),
  });

  api.post('/v1/ai-coach/reports', {
    schema: {
      summary: 'Report a reply or a nudge',
      body: z.object({ replyId: z.guid() }),
      response: { 200: doneSchema },
    },
    handler: async ({ user, body }) => {
      await reportReply(db, user.id, body.replyId, now());
      return {};
    },
  });

  api.get('/v1/ai-coach/reports', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Reported replies that wait for review, oldest first',
      querystring: pageQuerySchema,
      response: { 200: z.object({ reports: z.array(reportedReplySchema), next: nextSchema }) },
    },
    handler: async ({ query }) => {
      const page = await listOpenReports(db, query);
      return { reports: page.rows, next: page.next };
    },
  });

  api.post('/v1/ai-coach/reports/:id/review', {
    config: { roles: ['admin'] },
    schema: {
      summary: 'Mark a reported reply reviewed',
      params: idParamsSchema,
      response: { 200: doneSchema },
    },
    handler: async ({ params }) => {
      await markReviewed(db, params.id, now());
      return {};
    },
  });
}
