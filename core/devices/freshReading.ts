import type { DeviceRecord } from '@/core/devices/records';
import { isInFuture, type DraftOf } from '@/core/entries/entry';
import { glucoseValueSchema } from '@/core/entries/values';
import { MINUTE_MS, msBetween } from '@/core/time';

const FRESH_UNDER_MS = 20 * MINUTE_MS;

/** The only device reading that may alert: the newest usable one, if it is under 20 minutes old. */
export function freshReadingOf(
  records: DeviceRecord[],
  now: Date,
): (DeviceRecord & DraftOf<'glucose'>) | undefined {
  return records
    .filter((record) => record.type === 'glucose')
    .filter((record) => msBetween(record.takenAt, now) < FRESH_UNDER_MS && !isInFuture(record, now))
    .flatMap((record) => {
      const { data: value } = glucoseValueSchema.safeParse(record.value);
      return value ? { ...record, value } : [];
    })
    .sort((a, b) => msBetween(a.takenAt, b.takenAt))[0];
}
