import type { ReactNode } from 'react';
import type { Look } from '@/components/entries/looks';
import { Tag } from '@/components/ui/Tag';
import { RANGE_LABELS, rangeOf, type GlucoseRange } from '@/core/glucose/ranges';

const RANGE_LOOKS: Record<GlucoseRange, Look> = {
  veryLow: { icon: 'warning', tone: 'danger' },
  low: { icon: 'arrow-down', tone: 'danger' },
  inRange: { icon: 'checkmark', tone: 'success' },
  high: { icon: 'arrow-up', tone: 'warning' },
  veryHigh: { icon: 'warning', tone: 'orange' },
};

export function RangeTag({ mgdl }: { mgdl: number }): ReactNode {
  const range = rangeOf(mgdl);
  return <Tag label={RANGE_LABELS[range]} {...RANGE_LOOKS[range]} />;
}
