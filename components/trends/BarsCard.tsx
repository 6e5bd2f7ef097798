import type { ReactNode } from 'react';
import { ChartCard, type TrendView } from '@/components/trends/ChartCard';
import { columnAxis, numberAxis } from '@/components/trends/charts/axes';
import { Legend, type LegendItem } from '@/components/trends/charts/Legend';
import { Plot, SHORT_PLOT_HEIGHT } from '@/components/trends/charts/Plot';
import { StackedBars } from '@/components/trends/charts/series';
import { spokenFigures, type Figure } from '@/components/trends/FigureRow';
import { sum } from '@/core/numbers';
import { daysOfPeriod, shiftDay } from '@/core/time';
import { formatDay } from '@/core/wording';

export interface Bar {
  /** The first of the days that it stands for. */
  day: string;
  /** From the bottom up. */
  values: number[];
  words: string;
}

interface BarsCardProps {
  title: string;
  tag?: string;
  figures: Figure[];
  bars: Bar[];
  /** What each of a bar's values is. */
  parts: LegendItem[];
  daysEach?: number;
  view: TrendView;
}

export function BarsCard({ bars, parts, daysEach = 1, view, ...card }: BarsCardProps): ReactNode {
  const days = daysOfPeriod(view.period, view.person.timezone);
  const columns = days
    .filter((_, index) => (days.length - 1 - index) % daysEach === 0)
    .map((last) => {
      const first = shiftDay(last, 1 - daysEach);
      return { first, last, bar: bars.find(({ day }) => day === first) };
    });

  const drawing = {
    xAxis: columnAxis(
      columns.map(({ first }) => first),
      daysEach,
    ),
    yAxis: numberAxis([0, ...bars.map(({ values }) => sum(values))]),
  };
  const stops = columns.map(({ first, last, bar }, index) => ({
    x: index + 0.5,
    y: sum(bar?.values ?? []),
    describe: () => ({
      value: bar?.words ?? 'Nothing logged',
      details: [
        first === last
          ? formatDay(first, 'EEE, MMM d')
          : `${formatDay(first)} – ${formatDay(last)}`,
      ],
    }),
  }));

  return (
    <ChartCard {...card} rangeChip={view.rangeChip}>
      <Plot
        drawing={drawing}
        summary={`${card.title} chart. ${spokenFigures(card.figures)}.`}
        stops={stops}
        height={SHORT_PLOT_HEIGHT}
      >
        {(frame) => (
          <StackedBars
            frame={frame}
            columns={columns.map(({ bar }) => bar?.values ?? [])}
            colors={parts.map(({ color }) => color)}
          />
        )}
      </Plot>
      {parts.length > 1 && <Legend items={parts} />}
    </ChartCard>
  );
}
