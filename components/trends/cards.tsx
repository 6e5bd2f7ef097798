import type { ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { LOOKS } from '@/components/entries/looks';
import { ChartCard } from '@/components/trends/ChartCard';
import { TimeChart } from '@/components/trends/TimeChart';
import { Tag } from '@/components/ui/Tag';
import type { ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';
import type { Person } from '@/core/accounts/user';
import { IN_RANGE_UP_TO_MGDL, LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import { formatGlucose, fromMgdl } from '@/core/glucose/units';
import { sum } from '@/core/numbers';
import { daysOfPeriod, type Period } from '@/core/time';
import { bmiOf, type DayFigure, type GlucoseTrend, type Point } from '@/core/trends/trend';
import { formatCount, formatDay } from '@/core/wording';

interface CardProps {
  person: Person;
  period: Period;
}

export function GlucoseCard({
  trend,
  person,
  period,
}: CardProps & { trend: GlucoseTrend }): ReactNode {
  const { tones } = useTheme();
  const unit = person.glucoseUnit;
  if (trend.meanMgdl === null || trend.inRangePercent === null) return null;
  const figures = {
    'Time in range': `${Math.round(trend.inRangePercent)}%`,
    Average: formatGlucose(trend.meanMgdl, unit),
    Readings: formatCount(trend.count),
  };
  return (
    <ChartCard title="Glucose" figures={figures}>
      {(frame) => (
        <TimeChart
          {...frame}
          period={period}
          zone={person.timezone}
          color={tones[LOOKS.glucose.tone].strong}
          points={trend.points.map(({ at, value }) => ({ at, value: fromMgdl(value, unit) }))}
          band={[fromMgdl(LOW_BELOW_MGDL, unit), fromMgdl(IN_RANGE_UP_TO_MGDL, unit)]}
        />
      )}
    </ChartCard>
  );
}

export function WeightCard({ points, person, period }: CardProps & { points: Point[] }): ReactNode {
  const { tones } = useTheme();
  const start = points[0]?.value;
  const current = points.at(-1)?.value;
  if (start === undefined || current === undefined) return null;
  const figures = {
    Start: `${start.toFixed(1)} kg`,
    Change: `${current > start ? '+' : ''}${(current - start).toFixed(1)} kg`,
    Current: `${current.toFixed(1)} kg`,
  };
  const bmi = person.heightCm !== null && (
    <Tag label={`BMI ${bmiOf(current, person.heightCm).toFixed(1)}`} />
  );
  return (
    <ChartCard title="Weight" figures={figures} accessory={bmi}>
      {(frame) => (
        <TimeChart
          {...frame}
          points={points}
          period={period}
          zone={person.timezone}
          color={tones[LOOKS.weight.tone].strong}
        />
      )}
    </ChartCard>
  );
}

interface DailyCardProps extends CardProps {
  title: string;
  tone: ToneName;
  days: DayFigure[];
  format: (value: number) => string;
}

export function DailyCard({
  title,
  tone,
  days,
  format,
  person,
  period,
}: DailyCardProps): ReactNode {
  const { tones } = useTheme();
  if (days.length === 0) return null;
  const values = days.map((day) => day.value);
  const byDay = new Map(days.map(({ day, value }) => [day, value]));
  const data = daysOfPeriod(period, person.timezone).map((day) => ({
    day: formatDay(day),
    value: byDay.get(day) ?? null,
  }));
  const figures = {
    Average: format(sum(values) / values.length),
    Most: format(Math.max(...values)),
    'Days logged': formatCount(days.length),
  };
  return (
    <ChartCard title={title} figures={figures}>
      {(frame) => (
        <BarChart
          {...frame}
          data={data}
          xKey="day"
          series={[{ yKey: 'value', color: tones[tone].strong }]}
          legend={false}
        />
      )}
    </ChartCard>
  );
}
