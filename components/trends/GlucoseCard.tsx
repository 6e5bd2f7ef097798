import type { ReactNode } from 'react';
import { ChartCard, type TrendView } from '@/components/trends/ChartCard';
import {
  glucoseColor,
  periodDrawing,
  SPREAD_OPACITY,
} from '@/components/trends/charts/glucoseDrawings';
import { Legend, type LegendItem } from '@/components/trends/charts/Legend';
import { Plot } from '@/components/trends/charts/Plot';
import type { Stop } from '@/components/trends/charts/Readout';
import { spreadFigures } from '@/components/trends/FigureRow';
import { opacities } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import type { Person } from '@/core/accounts/user';
import { formatGlucose, glucoseNumber } from '@/core/glucose/units';
import { formatInZone } from '@/core/time';
import { summariseGlucose } from '@/core/trends/describeFigures';
import { limitsOf } from '@/core/trends/describeRanges';
import type { GlucoseTrend } from '@/core/trends/glucose';

function stopsOf(
  { slices, sliceHours }: GlucoseTrend,
  { glucoseUnit: unit, timezone }: Person,
): Stop[] {
  return slices.map(({ at, lowest, mean, highest }) => ({
    x: Date.parse(at),
    y: mean,
    describe() {
      if (lowest === highest) {
        return {
          value: formatGlucose(mean, unit),
          details: [formatInZone(at, timezone, 'MMM d, h:mm a')],
        };
      }
      const when = formatInZone(at, timezone, sliceHours < 24 ? "EEE, 'around' h a" : 'EEE, MMM d');
      return {
        value: `${glucoseNumber(lowest, unit)}–${formatGlucose(highest, unit)}`,
        details: [`Average ${glucoseNumber(mean, unit)}`, when],
      };
    },
  }));
}

export function GlucoseCard({ trend, view }: { trend: GlucoseTrend; view: TrendView }): ReactNode {
  const theme = useTheme();
  const { person, period, rangeChip } = view;
  const unit = person.glucoseUnit;
  const color = glucoseColor(theme);
  const { inRange } = theme.ranges;
  const legend: LegendItem[] = [
    { label: 'Average', color, shape: 'line' },
    trend.sensor
      ? { label: 'Low to high', color, shape: 'area', opacity: SPREAD_OPACITY.inner }
      : { label: 'Readings', color: inRange },
    { label: limitsOf('inRange', unit), color: inRange, shape: 'area', opacity: opacities.band },
  ];

  return (
    <ChartCard title="Glucose" rangeChip={rangeChip} figures={spreadFigures(trend, unit)}>
      <Plot
        drawing={periodDrawing(trend, period, person, theme)}
        summary={`Glucose chart. ${summariseGlucose(trend, unit)}`}
        stops={stopsOf(trend, person)}
      />
      <Legend items={legend} />
    </ChartCard>
  );
}
