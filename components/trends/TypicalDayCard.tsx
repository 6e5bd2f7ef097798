import type { ReactNode } from 'react';
import type { TrendView } from '@/components/trends/ChartCard';
import {
  glucoseColor,
  SPREAD_OPACITY,
  typicalDayDrawing,
} from '@/components/trends/charts/glucoseDrawings';
import { Legend } from '@/components/trends/charts/Legend';
import { Plot } from '@/components/trends/charts/Plot';
import type { Stop } from '@/components/trends/charts/Readout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/appearance';
import { formatGlucose, glucoseNumber, type GlucoseUnit } from '@/core/glucose/units';
import { formatMinuteOfDay, summariseTypicalDay } from '@/core/trends/describeFigures';
import { showsTypicalDay, SLOT_MINUTES, type Slot } from '@/core/trends/glucose';

function stopOf({ minute, p5, p25, median, p75, p95 }: Slot, unit: GlucoseUnit): Stop {
  const between = (low: number, high: number): string =>
    `${glucoseNumber(low, unit)}–${glucoseNumber(high, unit)}`;
  return {
    x: minute + SLOT_MINUTES / 2,
    y: median,
    describe: () => ({
      value: formatGlucose(median, unit),
      details: [
        `Around ${formatMinuteOfDay(minute)}`,
        `Half: ${between(p25, p75)}`,
        `9 in 10: ${between(p5, p95)}`,
      ],
    }),
  };
}

export function TypicalDayCard({ slots, view }: { slots: Slot[]; view: TrendView }): ReactNode {
  const theme = useTheme();
  const { person, rangeChip } = view;
  if (!showsTypicalDay(slots)) return null;

  const summary = summariseTypicalDay(slots, person.glucoseUnit);
  const color = glucoseColor(theme);
  const { inner, outer } = SPREAD_OPACITY;
  return (
    <Card title="A typical day" accessory={rangeChip}>
      <Plot
        drawing={typicalDayDrawing(slots, person, theme)}
        summary={`Typical day chart. ${summary}`}
        stops={slots.map((slot) => stopOf(slot, person.glucoseUnit))}
      />
      <Legend
        items={[
          { label: 'Median', color, shape: 'line' },
          { label: '25–75%', color, shape: 'area', opacity: inner + outer },
          { label: '5–95%', color, shape: 'area', opacity: outer },
        ]}
      />
      <Text variant="small" tone="neutral">
        {summary} Half of all readings fall in the inner band, and 9 in 10 in the outer.
      </Text>
    </Card>
  );
}
