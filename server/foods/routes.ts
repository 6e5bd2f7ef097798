import { z } from 'zod';
import { keptFoodSchema, namedMealSchema } from '@/core/foods/food';
import { keepFood, keepMeal } from '@/server/foods/library';
import { doneSchema, idParamsSchema, type Api } from '@/server/http/api';
import type { ServerServices } from '@/server/services';

const BY_ID = { params: idParamsSchema, response: { 200: doneSchema } };

export function foodRoutes(api: Api, { db }: ServerServices): void {
  api.get('/v1/foods', {
    schema: {
      summary: "The member's own and pinned foods",
      response: { 200: z.object({ foods: z.array(keptFoodSchema) }) },
    },
    handler: async ({ user }) => ({
      foods: await db
        .selectFrom('foods')
        .selectAll()
        .where('userId', '=', user.id)
        .orderBy('name')
        .execute(),
    }),
  });

  api.put('/v1/foods/:id', {
    schema: {
      ...BY_ID,
      summary: 'Add, change or pin a food',
      body: keptFoodSchema.omit({ id: true }),
    },
    handler: async ({ user, params, body }) => {
      await keepFood(db, user.id, { ...body, ...params });
      return {};
    },
  });

  api.get('/v1/meals', {
    schema: {
      summary: 'Saved meals',
      response: { 200: z.object({ meals: z.array(namedMealSchema) }) },
    },
    handler: async ({ user }) => ({
      meals: await db
        .selectFrom('meals')
        .selectAll()
        .where('userId', '=', user.id)
        .orderBy('name')
        .execute(),
    }),
  });

  api.put('/v1/meals/:id', {
    schema: {
      ...BY_ID,
      summary: 'Save a meal under a name',
      body: namedMealSchema.omit({ id: true }),
    },
    handler: async ({ user, params, body }) => {
      await keepMeal(db, user.id, { ...body, ...params });
      return {};
    },
  });

  for (const table of ['foods', 'meals'] as const) {
    api.delete(`/v1/${table}/:id`, {
      schema: { ...BY_ID, summary: `Remove one of the member's ${table}` },
      handler: async ({ user, params }) => {
        await db
          .deleteFrom(table)
          .where('userId', '=', user.id)
          .where('id', '=', params.id)
          .execute();
        return {};
      },
    });
  }
}
