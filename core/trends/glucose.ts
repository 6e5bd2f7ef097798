import { z } from 'zod';
import { glucoseContextSchema } from '@/core/entries/values';
import { sensorUseSchema } from '@/core/trends/sensor';

const rangeCountsSchema = z.object({
  veryLow: z.number(),
  low: z.number(),
  inRange: z.number(),
  high: z.number(),
  veryHigh: z.number(),
});
export type RangeCounts = z.infer<typeof rangeCountsSchema>;

/** The readings of two hours or of a day. Keeping both extremes, it hides no low and no peak. */
const sliceSchema = z.object({
  /** Its place in the period. A skipped number is a slice without readings. */
  place: z.number(),
  /** Halfway from its first reading to its last. */
  at: z.string(),
  lowest: z.number(),
  mean: z.number(),
  highest: z.number(),
});
export type Slice = z.infer<typeof sliceSchema>;

const glucoseFiguresSchema = z.object({
  count: z.number(),
  meanMgdl: z.number().nullable(),
  inRangePercent: z.number().nullable(),
  cvPercent: z.number().nullable(),
  rangeCounts: rangeCountsSchema,
});
export type GlucoseFigures = z.infer<typeof glucoseFiguresSchema>;

const contextMeanSchema = z.object({
  context: glucoseContextSchema,
  count: z.number(),
  meanMgdl: z.number(),
});
export type ContextMean = z.infer<typeof contextMeanSchema>;

export const glucoseTrendSchema = glucoseFiguresSchema.extend({
  gmiPercent: z.number().nullable(),
  /** Null for finger-sticks, even those that a meter syncs. */
  sensor: sensorUseSchema.nullable(),
  /** Empty when there is a sensor. */
  byContext: z.array(contextMeanSchema),
  sliceHours: z.number(),
  slices: z.array(sliceSchema),
});
export type GlucoseTrend = z.infer<typeof glucoseTrendSchema>;

export function extremesOf({ slices }: GlucoseTrend): { lowest: number; highest: number } {
  return {
    lowest: Math.min(...slices.map((slice) => slice.lowest)),
    highest: Math.max(...slices.map((slice) => slice.highest)),
  };
}

export const SLOT_MINUTES = 30;

/** Percentiles of the readings in one half hour of the local day. */
const slotSchema = z.object({
  /** When it starts, in minutes after midnight. */
  minute: z.number(),
  p5: z.number(),
  p25: z.number(),
  median: z.number(),
  p75: z.number(),
  p95: z.number(),
});
export type Slot = z.infer<typeof slotSchema>;

export const typicalDaySchema = z.object({ slots: z.array(slotSchema) });
export type TypicalDay = z.infer<typeof typicalDaySchema>;

/** It takes two times of day to compare them. */
export function showsTypicalDay(slots: Slot[]): boolean {
  return slots.length > 1;
}
