import { z } from 'zod';

export const MAX_TREND_DAYS = 366;

const pointSchema = z.object({ at: z.string(), value: z.number() });
export type Point = z.infer<typeof pointSchema>;

const dayFigureSchema = z.object({ day: z.string(), value: z.number() });
export type DayFigure = z.infer<typeof dayFigureSchema>;

export const glucoseTrendSchema = z.object({
  count: z.number(),
  meanMgdl: z.number().nullable(),
  inRangePercent: z.number().nullable(),
  cvPercent: z.number().nullable(),
  points: z.array(pointSchema),
});
export type GlucoseTrend = z.infer<typeof glucoseTrendSchema>;

/** A day without data is left out: it is not a zero. */
export const indicatorsSchema = z.object({
  weightKg: z.array(pointSchema),
  steps: z.array(dayFigureSchema),
  sleepMinutes: z.array(dayFigureSchema),
});
export type Indicators = z.infer<typeof indicatorsSchema>;

export function bmiOf(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}
