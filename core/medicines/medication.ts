import { z } from 'zod';
import { requiredText } from '@/core/text';
import { clockTimeSchema } from '@/core/time';
import { formatClockTime } from '@/core/wording';

export const MAX_DOSES_A_DAY = 12;

const weekdaySchema = z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);
type Weekday = z.infer<typeof weekdaySchema>;
export const WEEKDAYS = weekdaySchema.options;
export const WEEKDAY_LABELS: Record<Weekday, string> = {
  mon: 'Mon',
  tue: 'Tue',
  wed: 'Wed',
  thu: 'Thu',
  fri: 'Fri',
  sat: 'Sat',
  sun: 'Sun',
};

export const FREQUENCY_LABELS = {
  daily: 'Every day',
  weekdays: 'Some days',
  asNeeded: 'As needed',
};

const fieldsSchema = z.object({
  name: requiredText(80, 'Name the medicine.'),
  dose: requiredText(60, 'Enter the dose, as in 500 mg.'),
  frequency: z.enum(['daily', 'weekdays', 'asNeeded']),
  schedule: z
    .array(clockTimeSchema)
    .max(MAX_DOSES_A_DAY, `A medicine has at most ${MAX_DOSES_A_DAY} times a day.`)
    .overwrite((times) => [...new Set(times)].sort()),
  weekdays: z
    .array(weekdaySchema)
    .overwrite((days) => WEEKDAYS.filter((day) => days.includes(day))),
  active: z.boolean(),
});

export const medicationFieldsSchema = fieldsSchema
  .refine(({ frequency, schedule }) => frequency === 'asNeeded' || schedule.length > 0, {
    path: ['schedule'],
    error: 'Add at least one time.',
  })
  .refine(({ frequency, weekdays }) => frequency !== 'weekdays' || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one day.',
  });
export type MedicationFields = z.infer<typeof medicationFieldsSchema>;

/** When doses fell due, from one change of a medicine to the next. */
const regimenSchema = z.object({
  from: z.string(),
  times: z.array(z.string()),
  weekdays: z.array(weekdaySchema),
});
export type Regimen = z.infer<typeof regimenSchema>;

export const medicationSchema = fieldsSchema.extend({
  id: z.string(),
  /** Oldest first, and only ever added to, so that no change rewrites the past. */
  regimens: z.array(regimenSchema),
});
export type Medication = z.infer<typeof medicationSchema>;

export function withRegimenOf(fields: MedicationFields, earlier: Regimen[], now: Date): Regimen[] {
  const times = fields.active && fields.frequency !== 'asNeeded' ? fields.schedule : [];
  const weekdays = fields.frequency === 'weekdays' ? fields.weekdays : WEEKDAYS;
  const last = earlier.at(-1);
  const isUnchanged =
    last?.times.join() === times.join() && last.weekdays.join() === weekdays.join();
  return isUnchanged ? earlier : [...earlier, { from: now.toISOString(), times, weekdays }];
}

export function describeSchedule({ frequency, weekdays, schedule }: MedicationFields): string {
  if (frequency === 'asNeeded') return FREQUENCY_LABELS.asNeeded;
  const days =
    frequency === 'daily'
      ? FREQUENCY_LABELS.daily
      : weekdays.map((day) => WEEKDAY_LABELS[day]).join(', ');
  return `${days} at ${schedule.map(formatClockTime).join(', ')}`;
}
