import { z } from 'zod';
import {
  activityValueSchema,
  glucoseValueSchema,
  mealValueSchema,
  medicineValueSchema,
  sleepValueSchema,
  vitalValueSchema,
} from '@/core/entries/values';
import { freeText, requiredText } from '@/core/text';
import { instantSchema, MINUTE_MS, msBetween } from '@/core/time';

export const entryTypeSchema = z.enum([
  'glucose',
  'meal',
  'activity',
  'vital',
  'sleep',
  'medicine',
]);
export type EntryType = z.infer<typeof entryTypeSchema>;

const entrySourceSchema = z.enum(['manual', 'text', 'photo', 'voice', 'device']);
export type EntrySource = z.infer<typeof entrySourceSchema>;

export const noteSchema = freeText(500);

const draftFields = {
  takenAt: instantSchema,
  note: noteSchema.nullish(),
  photoUrl: z
    .string()
    .regex(/^\/v1\/photos\/[0-9a-f/-]{36,73}$/, 'That is not the address of an uploaded photo.')
    .nullish(),
};

const entryFields = {
  ...draftFields,
  id: z.guid('An entry needs a UUID as its id.').toLowerCase(),
  source: entrySourceSchema,
  deviceRecordId: requiredText(200, 'A device record id cannot be empty.').nullish(),
  /** The app that wrote a device record. */
  origin: freeText(200).nullish(),
};

function withEachValue<Fields extends z.ZodRawShape>(fields: Fields) {
  return z.discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('glucose'), value: glucoseValueSchema }).extend(fields),
      z.object({ type: z.literal('meal'), value: mealValueSchema }).extend(fields),
      z.object({ type: z.literal('activity'), value: activityValueSchema }).extend(fields),
      z.object({ type: z.literal('vital'), value: vitalValueSchema }).extend(fields),
      z.object({ type: z.literal('sleep'), value: sleepValueSchema }).extend(fields),
      z.object({ type: z.literal('medicine'), value: medicineValueSchema }).extend(fields),
    ],
    `An entry's type is one of ${entryTypeSchema.options.join(', ')}.`,
  );
}

/** What a form edits: an entry before it has an id and a source. */
export const draftSchema = withEachValue(draftFields);
export type Draft = z.infer<typeof draftSchema>;
export type DraftOf<Type extends EntryType> = Extract<Draft, { type: Type }>;

export const entrySchema = withEachValue(entryFields);
export type Entry = z.infer<typeof entrySchema>;
export type EntryOf<Type extends EntryType> = Extract<Entry, { type: Type }>;

export function entriesOfType<Type extends EntryType>(
  entries: Entry[],
  type: Type,
): EntryOf<Type>[] {
  return entries.filter((entry): entry is EntryOf<Type> => entry.type === type);
}

/** The order of History, on the phone and in the API. */
export function newestFirst(
  a: Pick<Entry, 'id' | 'takenAt'>,
  b: Pick<Entry, 'id' | 'takenAt'>,
): number {
  return a.takenAt + a.id < b.takenAt + b.id ? 1 : -1;
}

/** A phone's clock may run a little fast. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

export const FUTURE_TIME_MESSAGE = 'That time is in the future.';

export function isInFuture(draft: Draft, now: Date): boolean {
  const times = draft.type === 'sleep' ? [draft.takenAt, draft.value.end] : [draft.takenAt];
  return times.some((time) => msBetween(now, time) > CLOCK_SLACK_MS);
}
