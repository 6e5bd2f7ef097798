import { FIRST_SYNC_DAYS, type DeviceRecord, type RecordPage } from '@/core/devices/records';
import { atLocalTime, localDay, periodOfDays, shiftDay, type Period } from '@/core/time';

export type StepsByDay = Record<string, number>;

function totalRecord(day: string, steps: number, zone: string): DeviceRecord {
  return {
    type: 'activity',
    deviceRecordId: `steps:${day}`,
    takenAt: atLocalTime(day, '00:00', zone),
    value: { kind: 'steps', minutes: 0, steps },
  };
}

/**
 * Steps are read as the platform's merged total for each day, because raw samples count phone and
 * watch twice. Totals have no change log, so the cursor holds those last read.
 */
export async function readStepTotals(
  since: string | null,
  totalsIn: (period: Period) => Promise<StepsByDay>,
  now: Date,
  zone: string,
): Promise<RecordPage> {
  const before: StepsByDay = JSON.parse(since ?? '{}');
  const today = localDay(now, zone);
  const usualFirstDay = shiftDay(today, 1 - FIRST_SYNC_DAYS);
  const lastRead = Object.keys(before).sort().at(-1) ?? today;
  const firstDay = lastRead < usualFirstDay ? lastRead : usualFirstDay;

  const totals = Object.entries(await totalsIn(periodOfDays(firstDay, today, zone)))
    .map(([day, steps]) => [day, Math.round(steps)] as const)
    .filter(([day, steps]) => steps > 0 && day >= firstDay);
  // Withdrawn access also reads as no steps at all, and must not delete the synced days.
  if (totals.length === 0) {
    return { records: [], deletedIds: [], next: since ?? '{}', hasMore: false };
  }

  const after = Object.fromEntries(totals);
  return {
    records: totals
      .filter(([day, steps]) => steps !== before[day])
      .map(([day, steps]) => totalRecord(day, steps, zone)),
    deletedIds: Object.keys(before)
      .filter((day) => day >= firstDay && !after[day])
      .map((day) => `steps:${day}`),
    next: JSON.stringify(after),
    hasMore: false,
  };
}
