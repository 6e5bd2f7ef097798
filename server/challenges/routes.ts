import { z } from 'zod';
import { badgeSchema } from '@/core/challenges/badges';
import { challengeRulesSchema, challengeSchema } from '@/core/challenges/challenge';
import { boardRowSchema, leaderboardSchema } from '@/core/challenges/leaderboard';
import { progressSchema } from '@/core/challenges/progress';
import { listBadges } from '@/server/challenges/badges';
import { setCheckIn } from '@/server/challenges/checkIns';
import { createChallenge, deleteChallenge, editChallenge } from '@/server/challenges/editor';
import { listBoardRows, readLeaderboard } from '@/server/challenges/leaderboard';
import { joinChallenge, leaveChallenge } from '@/server/challenges/membership';
import { readProgress } from '@/server/challenges/progress';
import {
  findChallenge,
  listChallenges,
  listMyRunningChallenges,
  readChallenge,
} from '@/server/challenges/read';
import { doneSchema, idParamsSchema as params, type Api } from '@/server/http/api';
import { nextSchema, pageQuerySchema } from '@/server/http/paging';
import type { ServerServices } from '@/server/services';

const boardPageSchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(
      /^\d{1,9}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
      'That page marker is not one of ours.',
    )
    .transform((text) => {
      const [total, id = ''] = text.split('_');
      return { total: Number(total), id };
    })
    .optional(),
});

const one = { 200: challengeSchema };
const many = { 200: z.object({ challenges: z.array(challengeSchema) }) };
const done = { 200: doneSchema };

export function challengeRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/challenges', {
    schema: { summary: 'Running, upcoming and recently finished challenges', response: many },
    handler: async ({ user }) => ({ challenges: await listChallenges(db, user, now()) }),
  });

  api.get('/v1/challenges/active', {
    schema: { summary: 'The running challenges that I take part in', response: many },
    handler: async ({ user }) => ({ challenges: await listMyRunningChallenges(db, user, now()) }),
  });

  api.get('/v1/challenges/:id', {
    schema: { summary: 'One challenge', params, response: one },
    handler: ({ user, params }) => readChallenge(db, user, params.id, now()),
  });

  api.post('/v1/challenges/:id/join', {
    schema: { summary: 'Join a challenge', params, response: done },
    handler: async ({ user, params }) => {
      await joinChallenge(db, user, params.id, now());
      return {};
    },
  });

  api.post('/v1/challenges/:id/leave', {
    schema: { summary: 'Leave a challenge', params, response: done },
    handler: async ({ user, params }) => {
      await leaveChallenge(db, user.id, params.id, now());
      return {};
    },
  });

  api.put('/v1/challenges/:id/check-in', {
    schema: {
      summary: 'Check in for today, or undo it',
      params,
      body: z.object({ done: z.boolean() }),
      response: done,
    },
    handler: async ({ user, params, body }) => {
      await setCheckIn(db, user.id, params.id, body.done, now());
      return {};
    },
  });

  api.get('/v1/challenges/:id/progress', {
    schema: { summary: 'My days in a challenge', params, response: { 200: progressSchema } },
    handler: ({ user, params }) => readProgress(db, user.id, params.id, now()),
  });

  api.get('/v1/challenges/:id/leaderboard', {
    schema: {
      summary: 'The top 50, and my row between its neighbours',
      params,
      response: { 200: leaderboardSchema },
    },
    handler: async ({ user, params }) => {
      const [board] = await Promise.all([
        readLeaderboard(db, params.id, user.id),
        findChallenge(db, params.id),
      ]);
      return board;
    },
  });

  api.get('/v1/challenges/:id/rows', {
    schema: {
      summary: 'The whole leaderboard, a page at a time',
      params,
      querystring: boardPageSchema,
      response: { 200: z.object({ rows: z.array(boardRowSchema), next: nextSchema }) },
    },
    handler: async ({ user, params, query }) => {
      await findChallenge(db, params.id);
      return listBoardRows(db, params.id, user.id, query);
    },
  });

  api.get('/v1/badges', {
    schema: {
      summary: 'My badges, newest first',
      response: { 200: z.object({ badges: z.array(badgeSchema) }) },
    },
    handler: async ({ user }) => ({ badges: await listBadges(db, user.id, now()) }),
  });

  api.post('/v1/challenges', {
    config: { roles: ['admin'] },
    schema: { summary: 'Create a challenge', body: challengeRulesSchema, response: one },
    handler: async ({ user, body }) => {
      const { id } = await createChallenge(db, body);
      return readChallenge(db, user, id, now());
    },
  });

  api.put('/v1/challenges/:id', {
    config: { roles: ['admin'] },
    schema: { summary: 'Edit a challenge', params, body: challengeRulesSchema, response: one },
    handler: async ({ user, params, body }) => {
      await editChallenge(db, { ...body, id: params.id }, user.timezone, now());
      return readChallenge(db, user, params.id, now());
    },
  });

  api.delete('/v1/challenges/:id', {
    config: { roles: ['admin'] },
    schema: { summary: 'Delete a challenge that nobody has begun', params, response: done },
    handler: async ({ user, params }) => {
      await deleteChallenge(db, params.id, user.timezone, now());
      return {};
    },
  });
}
