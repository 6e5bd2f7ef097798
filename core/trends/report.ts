import { z } from 'zod';
import { episodeSchema } from '@/core/glucose/episodes';
import { adherenceSchema } from '@/core/medicines/adherence';
import { medicationSchema } from '@/core/medicines/medication';
import { glucoseTrendSchema, typicalDaySchema } from '@/core/trends/glucose';
import { indicatorsSchema } from '@/core/trends/indicators';

const lowsSchema = z.object({
  count: z.number(),
  veryLowCount: z.number(),
  /** Those that began from midnight to 6:00. */
  nightCount: z.number(),
  /** The lowest few, oldest first. */
  lowest: z.array(episodeSchema),
});
export type Lows = z.infer<typeof lowsSchema>;

export const doctorReportSchema = z.object({
  birthYear: z.number().nullable(),
  glucose: glucoseTrendSchema,
  typicalDay: typicalDaySchema,
  lows: lowsSchema,
  vitals: indicatorsSchema.shape.vitals,
  medications: z.array(medicationSchema),
  adherence: adherenceSchema,
});
export type DoctorReport = z.infer<typeof doctorReportSchema>;
