import type { SkippedRows } from '@/core/devices/imports';

const REASONS = {
  notReading: 'Not a sensor reading, such as a scan, note, dose or setting',
  badTime: 'The date or time could not be read',
  badValue: 'The glucose value could not be read',
  impossible: 'The glucose value is not a possible one',
  future: 'The time is in the future',
  repeat: 'Repeats an earlier row',
};

type SkipReason = keyof typeof REASONS;

export interface Skips {
  add: (reason: SkipReason, row: number) => void;
  list: () => SkippedRows[];
}

export function countSkips(): Skips {
  const byReason = new Map<SkipReason, SkippedRows>();
  return {
    add(reason, row) {
      const skipped = byReason.get(reason) ?? { reason: REASONS[reason], count: 0, firstRow: row };
      skipped.count += 1;
      byReason.set(reason, skipped);
    },
    list: () => [...byReason.values()],
  };
}
