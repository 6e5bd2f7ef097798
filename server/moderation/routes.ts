import { z } from 'zod';
import { appealTextSchema } from '@/core/moderation/decision';
import { noticeSchema } from '@/core/moderation/notice';
import { filedReportSchema, postReportSchema, rowReportSchema } from '@/core/moderation/report';
import { instantSchema } from '@/core/time';
import { doneSchema, idParamsSchema as params, type Api } from '@/server/http/api';
import { nextSchema, pageQuerySchema } from '@/server/http/paging';
import { appeal } from '@/server/moderation/appeals';
import { listNotices, markNoticesRead } from '@/server/moderation/notices';
import { reportPost, reportRow } from '@/server/moderation/reports';
import type { ServerServices } from '@/server/services';

/** The member's side of moderation. */
export function reportRoutes(api: Api, { db, now }: ServerServices): void {
  api.post('/v1/posts/:id/reports', {
    schema: {
      summary: 'Report a post or comment',
      params,
      body: postReportSchema,
      response: { 200: filedReportSchema },
    },
    handler: ({ user, params, body }) => reportPost(db, user, params.id, body, now()),
  });

  api.post('/v1/leaderboard-rows/:id/reports', {
    schema: {
      summary: 'Report a leaderboard row, for its total or its name',
      params,
      body: rowReportSchema,
      response: { 200: filedReportSchema },
    },
    handler: ({ user, params, body }) => reportRow(db, user.id, params.id, body, now()),
  });

  api.get('/v1/community/notices', {
    schema: {
      summary: 'Decisions about me and the outcomes of my reports, newest first',
      querystring: pageQuerySchema,
      response: { 200: z.object({ notices: z.array(noticeSchema), next: nextSchema }) },
    },
    handler: async ({ user, query }) => {
      const { rows, next } = await listNotices(db, user.id, query);
      return { notices: rows, next };
    },
  });

  api.post('/v1/community/notices/read', {
    schema: {
      summary: 'Mark my notices as read, up to a time',
      body: z.object({ upTo: instantSchema }),
      response: { 200: doneSchema },
    },
    handler: async ({ user, body }) => {
      await markNoticesRead(db, user.id, body.upTo);
      return {};
    },
  });

  api.post('/v1/decisions/:id/appeal', {
    schema: {
      summary: 'Appeal a decision about me, once',
      params,
      body: z.object({ text: appealTextSchema }),
      response: { 200: doneSchema },
    },
    handler: async ({ user, params, body }) => {
      await appeal(db, user.id, params.id, body.text, now());
      return {};
    },
  });
}
