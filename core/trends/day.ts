import { z } from 'zod';
import { entrySchema } from '@/core/entries/entry';
import { glucoseValueSchema } from '@/core/entries/values';
import { glucoseTrendSchema } from '@/core/trends/glucose';
import { mealResponseSchema } from '@/core/trends/meals';

const curvePointSchema = z.object({ takenAt: z.string(), value: glucoseValueSchema });
export type CurvePoint = z.infer<typeof curvePointSchema>;

export const dayDetailSchema = z.object({
  day: z.string(),
  glucose: glucoseTrendSchema,
  /** A sensor's readings, thinned to the lowest and the highest of each 5 minutes. */
  curve: z.array(curvePointSchema),
  /** Finger-sticks, meals, activity and doses, oldest first. */
  entries: z.array(entrySchema),
  /** By the id of the meal. */
  responses: z.record(z.string(), mealResponseSchema),
});
export type DayDetail = z.infer<typeof dayDetailSchema>;
