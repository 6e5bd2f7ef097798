import type { FastifyContextConfig } from 'fastify';
import { z } from 'zod';
import { caseFileSchema, queueFilterSchema, queueItemSchema } from '@/core/moderation/case';
import {
  givenReasonSchema,
  logEntrySchema,
  newSanctionSchema,
  optionalReasonSchema,
  VERDICTS,
} from '@/core/moderation/decision';
import { reportSchema } from '@/core/moderation/report';
import type { UserRow } from '@/server/accounts/tables';
import { findParticipation } from '@/server/challenges/participations';
import { readPost } from '@/server/circles/read';
import { doneSchema, idParamsSchema as params, type Api } from '@/server/http/api';
import { nextSchema, pageQuerySchema } from '@/server/http/paging';
import { denyAppeal } from '@/server/moderation/appeals';
import { readCaseFile } from '@/server/moderation/caseFile';
import { caseOfPost, caseOfRow, type Moderator } from '@/server/moderation/cases';
import { listLog } from '@/server/moderation/log';
import { countQueue, listQueue } from '@/server/moderation/queue';
import { reverseDecision } from '@/server/moderation/reversals';
import { applySanction } from '@/server/moderation/sanctions';
import { judgeCase, judgeReport } from '@/server/moderation/verdicts';
import type { ServerServices } from '@/server/services';

const config: FastifyContextConfig = { roles: ['admin'] };
const done = { 200: doneSchema };
const opened = { 200: z.object({ id: z.string() }) };

export function moderationRoutes(api: Api, { db, now }: ServerServices): void {
  const by = (admin: UserRow): Moderator => ({ adminId: admin.id, now: now() });

  api.get('/v1/cases', {
    config,
    schema: {
      summary: 'The report queue: urgent cases first, then the oldest',
      querystring: pageQuerySchema.extend({ filter: queueFilterSchema.default('all') }),
      response: { 200: z.object({ cases: z.array(queueItemSchema), next: nextSchema }) },
    },
    handler: async ({ query }) => {
      const page = await listQueue(db, query);
      return { cases: page.rows, next: page.next };
    },
  });

  api.get('/v1/cases/count', {
    config,
    schema: {
      summary: 'How many cases are waiting',
      response: { 200: z.object({ waiting: z.number(), urgent: z.number() }) },
    },
    handler: () => countQueue(db),
  });

  api.get('/v1/cases/:id', {
    config,
    schema: { summary: 'One case in full', params, response: { 200: caseFileSchema } },
    handler: ({ params }) => readCaseFile(db, params.id, now()),
  });

  api.post('/v1/posts/:id/case', {
    config,
    schema: { summary: 'Open the case of a post, reported or not', params, response: opened },
    handler: async ({ user, params }) => caseOfPost(db, await readPost(db, user, params.id)),
  });

  api.post('/v1/leaderboard-rows/:id/case', {
    config,
    schema: { summary: 'Open the case of a row, reported or not', params, response: opened },
    handler: async ({ params }) => caseOfRow(db, await findParticipation(db, params.id)),
  });

  for (const verdict of VERDICTS) {
    api.post(`/v1/reports/:id/${verdict}`, {
      config,
      schema: { summary: `Decide one report: ${verdict}`, params, response: { 200: reportSchema } },
      handler: ({ user, params }) => judgeReport(db, params.id, verdict, by(user)),
    });

    api.post(`/v1/cases/:id/${verdict}`, {
      config,
      schema: {
        summary: `Decide a case’s open reports: ${verdict}`,
        params,
        body: z.object({ reportIds: z.array(z.guid().toLowerCase()).optional() }),
        response: done,
      },
      handler: async ({ user, params, body }) => {
        await judgeCase(db, params.id, { ...body, verdict }, by(user));
        return {};
      },
    });
  }

  api.post('/v1/cases/:id/sanctions', {
    config,
    schema: {
      summary: 'Remove a post, strike a day, reset a name or disqualify',
      params,
      body: newSanctionSchema,
      response: done,
    },
    handler: async ({ user, params, body }) => {
      await applySanction(db, params.id, body, by(user));
      return {};
    },
  });

  api.get('/v1/decisions', {
    config,
    schema: {
      summary: 'The moderation log, newest first',
      querystring: pageQuerySchema,
      response: { 200: z.object({ decisions: z.array(logEntrySchema), next: nextSchema }) },
    },
    handler: async ({ query }) => {
      const page = await listLog(db, query);
      return { decisions: page.rows, next: page.next };
    },
  });

  api.post('/v1/decisions/:id/reverse', {
    config,
    schema: {
      summary: 'Reverse a decision, which grants its appeal',
      params,
      body: z.object({ reason: optionalReasonSchema.default('') }),
      response: done,
    },
    handler: async ({ user, params, body }) => {
      await reverseDecision(db, params.id, body.reason, by(user));
      return {};
    },
  });

  api.post('/v1/decisions/:id/deny-appeal', {
    config,
    schema: {
      summary: 'Deny the appeal against a decision',
      params,
      body: z.object({ reason: givenReasonSchema }),
      response: done,
    },
    handler: async ({ user, params, body }) => {
      await denyAppeal(db, params.id, body.reason, by(user));
      return {};
    },
  });
}
