import type { Adherence } from '@/core/medicines/adherence';
import { sum } from '@/core/numbers';
import { formatCount } from '@/core/wording';

type DoseCounts = Record<'taken' | 'skipped' | 'missed', number>;

export function doseTotals({ days }: Adherence): DoseCounts {
  const total = (status: keyof DoseCounts): number => sum(days.map((day) => day[status]));
  return { taken: total('taken'), skipped: total('skipped'), missed: total('missed') };
}

export function describeDoses({ taken, skipped, missed }: DoseCounts): string {
  return `${formatCount(taken)} taken, ${formatCount(skipped)} skipped, ${formatCount(missed)} missed`;
}
