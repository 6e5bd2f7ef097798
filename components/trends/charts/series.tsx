import type { ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { BarChart, LineChart, type CartesianChartTheme } from 'react-native-chart-kit/v2';
import { LINE_WIDTH, type Frame, type Trace } from '@/components/trends/charts/drawing';
import { space } from '@/constants/theme';

// chart-kit labels only where there is data, so it draws the series and `Plot` draws the axes.
// These are the margins that it keeps without labels. A screen test checks that the two line up.
const LINE_MARGINS = { top: 16, right: 18, bottom: 12, left: 10 };
const BAR_MARGINS = { top: 18, right: 14, bottom: 34, left: 10 };

const FEW_COLUMNS = 7;

const CLEAR: CartesianChartTheme = { background: 'transparent', plotBackground: 'transparent' };
const noLabel = (): string => '';
const BARE = {
  theme: CLEAR,
  legend: false,
  labelStrategy: 'hide',
  showHorizontalGridLines: false,
  formatXLabel: noLabel,
  formatYLabel: noLabel,
} as const;

function boxAround(frame: Frame, margins: typeof LINE_MARGINS): LayoutRectangle {
  const [x, y] = [frame.left - margins.left, frame.top - margins.top];
  return {
    x,
    y,
    width: frame.right + margins.right - x,
    height: frame.bottom + margins.bottom - y,
  };
}

export function TraceLine({ frame, trace }: { frame: Frame; trace: Trace }): ReactNode {
  const { x: left, y: top, ...size } = boxAround(frame, LINE_MARGINS);
  // An empty row breaks the line, and one at each end stretches the chart over the whole axis.
  const data = [
    ...trace.stretches.flatMap((stretch) => [{ x: frame.xAxis.min, y: null }, ...stretch]),
    { x: frame.xAxis.max, y: null },
  ].map(({ x, y }) => ({ x, y }));
  return (
    <View style={{ position: 'absolute', left, top }}>
      <LineChart
        {...BARE}
        {...size}
        data={data}
        xKey="x"
        series={[{ yKey: 'y', color: trace.color, strokeWidth: LINE_WIDTH }]}
        yDomain={[frame.yAxis.min, frame.yAxis.max]}
        showDots={false}
        decimation={false}
      />
    </View>
  );
}

interface StackedBarsProps {
  frame: Frame;
  /** Each column's parts from the bottom up. A column without data has none. */
  columns: number[][];
  colors: string[];
}

export function StackedBars({ frame, columns, colors }: StackedBarsProps): ReactNode {
  const { x: left, y: top, ...size } = boxAround(frame, BAR_MARGINS);
  const data = columns.map((parts, column): Record<string, number | null> => ({
    column,
    ...Object.fromEntries(colors.map((_, part) => [`part${part}`, parts[part] ?? null])),
  }));
  return (
    <View style={{ position: 'absolute', left, top }}>
      <BarChart
        {...BARE}
        {...size}
        data={data}
        xKey="column"
        mode="stacked"
        series={colors.map((color, part) => ({ yKey: `part${part}`, color }))}
        yDomain={[frame.yAxis.min, frame.yAxis.max]}
        barRadius={space.xs}
        barWidthRatio={columns.length > FEW_COLUMNS ? 0.8 : 0.55}
      />
    </View>
  );
}
