import { z } from 'zod';
import { numberBetween } from '@/core/numbers';
import { freeText, requiredText } from '@/core/text';
import { HOUR_MS, instantSchema, msBetween } from '@/core/time';

export const MIN_MGDL = 20;
export const MAX_MGDL = 600;
const MAX_SLEEP_MS = 16 * HOUR_MS;

export const glucoseContextSchema = z.enum(['fasting', 'pre-meal', 'post-meal', 'random']);
export type GlucoseContext = z.infer<typeof glucoseContextSchema>;

const MGDL_RULE = `Glucose must be between ${MIN_MGDL} and ${MAX_MGDL} mg/dL.`;

export const glucoseValueSchema = z.object({
  mgdl: z.number(MGDL_RULE).overwrite(Math.round).min(MIN_MGDL, MGDL_RULE).max(MAX_MGDL, MGDL_RULE),
  context: glucoseContextSchema,
  /** Set when a sensor said only "Low" or "High". */
  beyondSensor: z.enum(['low', 'high']).optional(),
});
export type GlucoseValue = z.infer<typeof glucoseValueSchema>;

export const mealItemSchema = z.object({
  name: requiredText(80, 'Name the food.'),
  grams: numberBetween(0, 5000, 'A portion must be between 0 and 5,000 g.'),
  carbsG: numberBetween(0, 1000, 'Carbs must be between 0 and 1,000 g.'),
  kcal: numberBetween(0, 10_000, 'Energy must be between 0 and 10,000 kcal.'),
});
export type MealItem = z.infer<typeof mealItemSchema>;

export const mealValueSchema = z.object({
  items: z
    .array(mealItemSchema)
    .min(1, 'Add at least one food.')
    .max(30, 'A meal holds at most 30 foods.'),
});

export const activityValueSchema = z.object({
  kind: requiredText(40, 'Choose an activity.'),
  minutes: numberBetween(0, 1440, 'An activity lasts at most 1,440 minutes.'),
  steps: numberBetween(0, 500_000, 'Steps must be between 0 and 500,000.').int(
    'Steps must be a whole number.',
  ),
});

export const weightKgSchema = numberBetween(20, 350, 'Weight must be between 20 and 350 kg.');
const systolicSchema = numberBetween(60, 260, 'Systolic must be between 60 and 260 mmHg.');
const diastolicSchema = numberBetween(30, 160, 'Diastolic must be between 30 and 160 mmHg.');
const heartRateSchema = numberBetween(25, 250, 'Heart rate must be between 25 and 250 bpm.');
const hba1cSchema = numberBetween(
  3,
  20,
  'HbA1c must be between 3 and 20%. Did you mean mmol/mol? Enter the percentage.',
);

export const vitalValueSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('weight'), numbers: z.tuple([weightKgSchema]) }),
  z.object({
    kind: z.literal('bp'),
    numbers: z
      .tuple([systolicSchema, diastolicSchema])
      .refine(([systolic, diastolic]) => systolic > diastolic, {
        path: [0],
        error: 'Systolic must be greater than diastolic. Are they swapped?',
      }),
  }),
  z.object({ kind: z.literal('heartRate'), numbers: z.tuple([heartRateSchema]) }),
  z.object({ kind: z.literal('hba1c'), numbers: z.tuple([hba1cSchema]) }),
]);
export type VitalValue = z.infer<typeof vitalValueSchema>;

export const vitalKindSchema = z.enum(['weight', 'bp', 'heartRate', 'hba1c']);
export type VitalKind = z.infer<typeof vitalKindSchema>;

export const sleepValueSchema = z
  .object({ start: instantSchema, end: instantSchema })
  .refine(({ start, end }) => end > start, {
    path: ['end'],
    error: 'Sleep must end after it starts.',
  })
  .refine(({ start, end }) => msBetween(start, end) <= MAX_SLEEP_MS, {
    path: ['end'],
    error: 'Sleep can last at most 16 hours.',
  });
export type SleepValue = z.infer<typeof sleepValueSchema>;

export const medicineValueSchema = z.object({
  medicationId: z.guid('Choose a medicine.').toLowerCase(),
  dose: freeText(60),
  status: z.enum(['taken', 'skipped']),
  /** The medicine's name at the time, for History. */
  name: freeText(80).optional(),
  /** The dose that this answers, by the member's own clock, as in `2027-01-31T08:00`. */
  due: z.iso.datetime({ local: true, precision: -1 }).optional(),
});
export type MedicineValue = z.infer<typeof medicineValueSchema>;
