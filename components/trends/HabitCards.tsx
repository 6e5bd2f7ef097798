import type { ReactNode } from 'react';
import { LOOKS, type Look } from '@/components/entries/looks';
import { BarsCard } from '@/components/trends/BarsCard';
import type { TrendView } from '@/components/trends/ChartCard';
import { useTheme } from '@/context/appearance';
import { sum } from '@/core/numbers';
import { daysOfPeriod } from '@/core/time';
import { WEEK_DAYS, type DayFigure, type Indicators } from '@/core/trends/indicators';
import { meanOf } from '@/core/trends/series';
import { formatCount, formatDuration } from '@/core/wording';

interface HabitCardProps {
  title: string;
  tag?: string;
  look: Look;
  totals: DayFigure[];
  format: (total: number) => string;
  isWeekly?: boolean;
  view: TrendView;
}

function HabitCard({ look, totals, format, isWeekly, ...card }: HabitCardProps): ReactNode {
  const { tones } = useTheme();
  if (totals.length === 0) return null;
  const values = totals.map(({ value }) => value);
  return (
    <BarsCard
      {...card}
      daysEach={isWeekly ? WEEK_DAYS : 1}
      parts={[{ label: card.title, color: tones[look.tone].strong }]}
      bars={totals.map(({ day, value }) => ({ day, values: [value], words: format(value) }))}
      figures={[
        { label: 'Average', value: format(meanOf(values)) },
        { label: 'Most', value: format(Math.max(...values)) },
        { label: isWeekly ? 'Weeks logged' : 'Days logged', value: formatCount(totals.length) },
      ]}
    />
  );
}

interface HabitCardsProps {
  indicators: Indicators;
  view: TrendView;
}

const formatMinutes = (minutes: number): string => `${formatCount(minutes)} min`;

/** A single week is shown day by day, under its total. */
function ActiveMinutesCard({ indicators, view }: HabitCardsProps): ReactNode {
  const { activeMinutes, activeMinutesByWeek } = indicators;
  const shared = { view, look: LOOKS.activity, format: formatMinutes };
  if (daysOfPeriod(view.period, view.person.timezone).length > WEEK_DAYS) {
    return (
      <HabitCard {...shared} title="Active minutes a week" totals={activeMinutesByWeek} isWeekly />
    );
  }
  const total = sum(activeMinutes.map(({ value }) => value));
  return (
    <HabitCard
      {...shared}
      title="Active minutes"
      tag={`${formatCount(total)} in all`}
      totals={activeMinutes}
    />
  );
}

export function HabitCards({ indicators, view }: HabitCardsProps): ReactNode {
  const sleepHours = indicators.sleepMinutes.map(({ day, value }) => ({ day, value: value / 60 }));
  return (
    <>
      <HabitCard
        view={view}
        title="Carbs a day"
        look={LOOKS.meal}
        totals={indicators.carbsG}
        format={(grams) => `${formatCount(grams)} g`}
      />
      <HabitCard
        view={view}
        title="Steps"
        look={LOOKS.activity}
        totals={indicators.steps}
        format={formatCount}
      />
      <ActiveMinutesCard view={view} indicators={indicators} />
      <HabitCard
        view={view}
        title="Sleep"
        look={LOOKS.sleep}
        totals={sleepHours}
        format={(hours) => formatDuration(hours * 60)}
      />
    </>
  );
}
