import type { ReactNode } from 'react';
import { LOOKS } from '@/components/entries/looks';
import { BarsCard } from '@/components/trends/BarsCard';
import type { TrendView } from '@/components/trends/ChartCard';
import { useTheme } from '@/context/appearance';
import type { Adherence } from '@/core/medicines/adherence';
import { formatShare } from '@/core/trends/describeRanges';
import { describeDoses, doseTotals } from '@/core/trends/doses';
import { formatCount } from '@/core/wording';

export function AdherenceCard({
  adherence,
  view,
}: {
  adherence: Adherence;
  view: TrendView;
}): ReactNode {
  const { colors, ranges, tones } = useTheme();
  if (adherence.days.length === 0) return null;

  const { taken, skipped, missed } = doseTotals(adherence);
  const parts = [
    { label: 'Taken', total: taken, color: tones[LOOKS.medicine.tone].strong },
    { label: 'Skipped', total: skipped, color: colors.outline },
    { label: 'Missed', total: missed, color: ranges.high },
  ];
  return (
    <BarsCard
      view={view}
      title="Medicine doses"
      tag={`${formatShare((100 * taken) / (taken + skipped + missed))} taken`}
      parts={parts}
      bars={adherence.days.map((counts) => ({
        day: counts.day,
        values: [counts.taken, counts.skipped, counts.missed],
        words: describeDoses(counts),
      }))}
      figures={parts.map(({ label, total }) => ({ label, value: formatCount(total) }))}
    />
  );
}
