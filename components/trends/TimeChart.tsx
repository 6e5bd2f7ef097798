import type { ReactNode } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import type { ChartFrame } from '@/components/trends/ChartCard';
import { opacities } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import { formatInZone, type Period, shiftInstant } from '@/core/time';
import type { Point } from '@/core/trends/trend';

const DOTS_UP_TO = 60;

interface TimeChartProps extends ChartFrame {
  points: Point[];
  period: Period;
  zone: string;
  color: string;
  band?: [number, number];
}

export function TimeChart({
  points,
  period,
  zone,
  color,
  band,
  ...frame
}: TimeChartProps): ReactNode {
  const { ranges } = useTheme();
  // The chart takes no x domain, so an empty row at each end stretches it over the whole period.
  const data = [
    { at: period.from, value: null },
    ...points,
    { at: shiftInstant(period.to, -1), value: null },
  ].map(({ at, value }) => ({ at: new Date(at), value }));
  const values = [...points.map((point) => point.value), ...(band ?? [])];
  return (
    <LineChart
      {...frame}
      data={data}
      xKey="at"
      series={[{ yKey: 'value', color, strokeWidth: 2 }]}
      showDots={points.length <= DOTS_UP_TO}
      decimation={false}
      legend={false}
      yDomain={{
        min: Math.floor(Math.min(...values) - 1),
        max: Math.ceil(Math.max(...values) + 1),
      }}
      referenceBands={
        band && [{ y1: band[0], y2: band[1], color: ranges.inRange, opacity: opacities.band }]
      }
      formatXLabel={(at) => formatInZone(at, zone, 'MMM d')}
    />
  );
}
