import { z } from 'zod';
import type { Draft } from '@/core/entries/entry';

/** In the order of a sync. */
export const healthKindSchema = z.enum([
  'glucose',
  'steps',
  'workouts',
  'sleep',
  'weight',
  'bloodPressure',
  'restingHeartRate',
]);
export type HealthKind = z.infer<typeof healthKindSchema>;

export const KIND_LABELS: Record<HealthKind, string> = {
  glucose: 'Glucose',
  steps: 'Steps',
  workouts: 'Workouts',
  sleep: 'Sleep',
  weight: 'Weight',
  bloodPressure: 'Blood pressure',
  restingHeartRate: 'Resting heart rate',
};

export const FIRST_SYNC_DAYS = 90;

/** A record that makes several entries numbers them: `id#0`, `id#1`. Deleting `id` deletes all. */
export const PART_MARK = '#';

export type DeviceRecord = Draft & { deviceRecordId: string; origin?: string };

export interface RecordPage {
  records: DeviceRecord[];
  /** Applied before `records`. */
  deletedIds: string[];
  next: string;
  hasMore: boolean;
}

export type Access = 'granted' | 'refused' | 'unavailable' | 'needsUpdate';

/** The member has not let us read this kind. */
export class KindRefused extends Error {}
