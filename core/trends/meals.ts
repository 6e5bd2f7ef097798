import { z } from 'zod';
import { carbsOf } from '@/core/entries/describe';
import type { EntryOf } from '@/core/entries/entry';
import { glucoseNumber, type GlucoseUnit } from '@/core/glucose/units';
import { HOUR_MS, msBetween } from '@/core/time';
import { groupedBy, meanOf } from '@/core/trends/series';

const RESPONSE_MS = 2 * HOUR_MS;
const MAX_RANKED = 5;

const measuredSchema = z.object({
  status: z.literal('measured'),
  beforeMgdl: z.number(),
  /** Negative when glucose only fell. */
  riseMgdl: z.number(),
  afterMgdl: z.number(),
});

export const mealResponseSchema = z.discriminatedUnion('status', [
  measuredSchema,
  z.object({ status: z.enum(['anotherMeal', 'tooSoon', 'tooFewReadings']) }),
]);
export type MealResponse = z.infer<typeof mealResponseSchema>;

/** What was found around a meal. A level is null when no reading was near enough in time. */
export interface MealSurroundings {
  takenAt: string;
  hasOtherMeal: boolean;
  hasMidwayReading: boolean;
  beforeMgdl: number | null;
  peakMgdl: number | null;
  afterMgdl: number | null;
}

export function responseOf(around: MealSurroundings, now: Date): MealResponse {
  const { beforeMgdl, peakMgdl, afterMgdl } = around;
  if (around.hasOtherMeal) return { status: 'anotherMeal' };
  if (msBetween(around.takenAt, now) < RESPONSE_MS) return { status: 'tooSoon' };
  if (beforeMgdl === null || peakMgdl === null || afterMgdl === null || !around.hasMidwayReading) {
    return { status: 'tooFewReadings' };
  }
  // The reading that stands for 2 hours can come a little after them.
  const riseMgdl = Math.max(peakMgdl, afterMgdl) - beforeMgdl;
  return { status: 'measured', beforeMgdl, riseMgdl, afterMgdl };
}

export function riseNumber(riseMgdl: number, unit: GlucoseUnit): string {
  return `${riseMgdl < 0 ? '−' : '+'}${glucoseNumber(Math.abs(riseMgdl), unit)}`;
}

export const NO_RESPONSE_REASONS = {
  anotherMeal: 'Another meal was within 2 hours, so their effects cannot be told apart.',
  tooSoon: 'The response shows 2 hours after the meal.',
  tooFewReadings: 'Too few readings. It takes one just before, one at 1 hour and one at 2 hours.',
};

export interface AnsweredMeal {
  meal: EntryOf<'meal'>;
  response: MealResponse;
}

/** Meals of the same foods, with the mean of their figures. */
const dishSchema = z.object({
  name: z.string(),
  count: z.number(),
  carbsG: z.number(),
  riseMgdl: z.number(),
  lastAt: z.string(),
});
export type Dish = z.infer<typeof dishSchema>;

export const mealRankingSchema = z.object({
  mealCount: z.number(),
  measuredCount: z.number(),
  gentlest: z.array(dishSchema),
  steepest: z.array(dishSchema),
});
export type MealRanking = z.infer<typeof mealRankingSchema>;

interface MeasuredMeal {
  foods: string[];
  carbsG: number;
  riseMgdl: number;
  takenAt: string;
}

function measuredOnly(answered: AnsweredMeal[]): MeasuredMeal[] {
  return answered.flatMap(({ meal: { takenAt, value }, response }) => {
    if (response.status !== 'measured') return [];
    const foods = value.items.map((item) => item.name);
    return { foods, takenAt, carbsG: carbsOf(value.items), riseMgdl: response.riseMgdl };
  });
}

function dishesOf(measured: MeasuredMeal[]): Dish[] {
  const keyOf = ({ foods }: MeasuredMeal): string =>
    foods
      .map((food) => food.toLowerCase())
      .sort()
      .join();
  return groupedBy(measured, keyOf).flatMap(([, meals]) => {
    const latest = meals.at(-1);
    if (!latest) return [];
    return {
      name: latest.foods.join(', '),
      count: meals.length,
      carbsG: meanOf(meals.map((meal) => meal.carbsG)),
      riseMgdl: meanOf(meals.map((meal) => meal.riseMgdl)),
      lastAt: latest.takenAt,
    };
  });
}

/** No dish is on both lists. Give meals oldest first. */
export function rankMeals(answered: AnsweredMeal[]): MealRanking {
  const measured = measuredOnly(answered);
  const dishes = dishesOf(measured).sort((a, b) => a.riseMgdl - b.riseMgdl);
  const half = Math.ceil(dishes.length / 2);
  return {
    mealCount: answered.length,
    measuredCount: measured.length,
    gentlest: dishes.slice(0, half).slice(0, MAX_RANKED),
    steepest: dishes.slice(half).reverse().slice(0, MAX_RANKED),
  };
}
