import { DAY_MS, HOUR_MS, instantSchema, msBetween } from '@/core/time';
import { glucoseTrendSchema, indicatorsSchema, MAX_TREND_DAYS } from '@/core/trends/trend';
import { memberQuerySchema, readableMember } from '@/server/coaches/access';
import type { Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';
import { glucoseTrend } from '@/server/trends/glucose';
import { indicators } from '@/server/trends/indicators';

// The extra hour is the one that a clock change can add.
const MAX_PERIOD_MS = MAX_TREND_DAYS * DAY_MS + HOUR_MS;

export const trendQuerySchema = memberQuerySchema
  .extend({ from: instantSchema, to: instantSchema })
  .refine(({ from, to }) => from < to, 'The period must end after it starts.')
  .refine(
    ({ from, to }) => msBetween(from, to) <= MAX_PERIOD_MS,
    `A trend covers at most ${MAX_TREND_DAYS} days.`,
  );

export function trendRoutes(api: Api, { db }: ServerServices): void {
  api.get('/v1/trends/glucose', {
    schema: {
      summary: 'Glucose figures and curve for a period',
      querystring: trendQuerySchema,
      response: { 200: glucoseTrendSchema },
    },
    handler: async ({ user, query }) => {
      const member = await readableMember(db, user, query.memberId);
      return glucoseTrend(db, member.id, query);
    },
  });

  api.get('/v1/trends/indicators', {
    schema: {
      summary: 'Weight, steps and sleep for a period',
      querystring: trendQuerySchema,
      response: { 200: indicatorsSchema },
    },
    handler: async ({ user, query }) =>
      indicators(db, await readableMember(db, user, query.memberId), query),
  });
}
