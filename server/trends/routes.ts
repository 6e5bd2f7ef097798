import { daySchema } from '@/core/time';
import { dayDetailSchema } from '@/core/trends/day';
import { glucoseTrendSchema, typicalDaySchema } from '@/core/trends/glucose';
import { indicatorsSchema } from '@/core/trends/indicators';
import { mealRankingSchema, mealResponseSchema, rankMeals } from '@/core/trends/meals';
import { doctorReportSchema } from '@/core/trends/report';
import { memberQuerySchema, readableMember } from '@/server/coaches/access';
import { idParamsSchema, type Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';
import { dayDetail } from '@/server/trends/day';
import { glucoseTrend } from '@/server/trends/glucoseTrend';
import { indicators } from '@/server/trends/indicators';
import { answeredMeals, responseToMeal } from '@/server/trends/meals';
import { trendQuerySchema } from '@/server/trends/query';
import { doctorReport } from '@/server/trends/report';
import { typicalDay } from '@/server/trends/typicalDay';

export function trendRoutes(api: Api, { db, now }: ServerServices): void {
  api.get('/v1/trends/glucose', {
    schema: {
      summary: 'Glucose figures and curve for a period',
      querystring: trendQuerySchema,
      response: { 200: glucoseTrendSchema },
    },
    handler: async ({ user, query }) =>
      glucoseTrend(db, await readableMember(db, user, query.memberId), query, now()),
  });

  api.get('/v1/trends/typical-day', {
    schema: {
      summary: 'Glucose percentiles for each half hour of the local day',
      querystring: trendQuerySchema,
      response: { 200: typicalDaySchema },
    },
    handler: async ({ user, query }) =>
      typicalDay(db, await readableMember(db, user, query.memberId), query),
  });

  api.get('/v1/trends/day', {
    schema: {
      summary: "A local day's glucose, with its meals, activity and doses",
      querystring: memberQuerySchema.extend({ day: daySchema }),
      response: { 200: dayDetailSchema },
    },
    handler: async ({ user, query }) =>
      dayDetail(db, await readableMember(db, user, query.memberId), query.day, now()),
  });

  api.get('/v1/trends/meals', {
    schema: {
      summary: "A period's gentlest and steepest meals",
      querystring: trendQuerySchema,
      response: { 200: mealRankingSchema },
    },
    handler: async ({ user, query }) => {
      const member = await readableMember(db, user, query.memberId);
      return rankMeals(await answeredMeals(db, member.id, query, now()));
    },
  });

  api.get('/v1/trends/meals/:id', {
    schema: {
      summary: 'How glucose responded to one meal',
      params: idParamsSchema,
      querystring: memberQuerySchema,
      response: { 200: mealResponseSchema },
    },
    handler: async ({ user, params, query }) => {
      const member = await readableMember(db, user, query.memberId);
      return responseToMeal(db, member.id, params.id, now());
    },
  });

  api.get('/v1/trends/indicators', {
    schema: {
      summary: 'Vitals, carbs, steps, active minutes and sleep for a period',
      querystring: trendQuerySchema,
      response: { 200: indicatorsSchema },
    },
    handler: async ({ user, query }) =>
      indicators(db, await readableMember(db, user, query.memberId), query),
  });

  api.get('/v1/trends/report', {
    schema: {
      summary: 'All that the report for a doctor shows',
      querystring: trendQuerySchema,
      response: { 200: doctorReportSchema },
    },
    handler: async ({ user, query }) =>
      doctorReport(db, await readableMember(db, user, query.memberId), query, now()),
  });
}
