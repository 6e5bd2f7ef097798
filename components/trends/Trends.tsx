import { memo, type ReactNode } from 'react';
import { useOverview, type Overview } from '@/api/trends';
import { AdherenceCard } from '@/components/medicines/AdherenceCard';
import { PeriodBar } from '@/components/trends/DateBar';
import { GlucoseCard } from '@/components/trends/GlucoseCard';
import { HabitCards } from '@/components/trends/HabitCards';
import { KeyFiguresCard } from '@/components/trends/KeyFiguresCard';
import { LoadedDays } from '@/components/trends/LoadedDays';
import { RangeChip } from '@/components/trends/RangeChip';
import { RangesCard } from '@/components/trends/RangesCard';
import { TrendLinks } from '@/components/trends/TrendLinks';
import { TypicalDayCard } from '@/components/trends/TypicalDayCard';
import { usePeriod } from '@/components/trends/usePeriod';
import { VitalCard } from '@/components/trends/VitalCard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Person } from '@/core/accounts/user';
import { vitalKindSchema } from '@/core/entries/values';
import { localDay } from '@/core/time';
import { hasEntriesInPeriod } from '@/core/trends/indicators';
import { formatDay } from '@/core/wording';

interface TrendCardsProps {
  overview: Overview;
  person: Person;
  span: string;
  onSpanChange: (span: string) => void;
}

// The clock renders the parent every few seconds, and a dozen charts are too many to draw again.
const TrendCards = memo(function TrendCards({
  overview,
  person,
  span,
  onSpanChange,
}: TrendCardsProps): ReactNode {
  const { period, glucose, typicalDay, indicators, adherence } = overview;
  const view = { person, period, rangeChip: <RangeChip span={span} onChange={onSpanChange} /> };
  return (
    <>
      {glucose.count > 0 && (
        <>
          <RangesCard trend={glucose} person={person} />
          <GlucoseCard trend={glucose} view={view} />
          <TrendLinks view={view} lastReadingAt={glucose.slices.at(-1)?.at} />
          <KeyFiguresCard trend={glucose} person={person} />
          <TypicalDayCard slots={typicalDay.slots} view={view} />
        </>
      )}
      {vitalKindSchema.options.map((kind) => (
        <VitalCard key={kind} kind={kind} series={indicators.vitals[kind]} view={view} />
      ))}
      <AdherenceCard adherence={adherence} view={view} />
      <HabitCards indicators={indicators} view={view} />
      {glucose.count === 0 && <TrendLinks view={view} />}
    </>
  );
});

function NothingLogged({
  lastDay,
  onGo,
}: {
  lastDay: string | null;
  onGo: (day: string) => void;
}): ReactNode {
  if (!lastDay) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="No data yet"
        text="Charts appear here once a reading, a meal or a weight is logged."
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="No data in these days"
      text={`The latest entry is from ${formatDay(lastDay, 'MMM d, yyyy')}.`}
      action={{ label: 'Go to the latest entry', onPress: () => onGo(lastDay) }}
    />
  );
}

export function Trends({ person }: { person: Person }): ReactNode {
  const choice = usePeriod(person.timezone, '7');
  const query = useOverview(person.id, choice.period);

  function content(overview: Overview): ReactNode {
    const { period, glucose, adherence, indicators } = overview;
    if (glucose.count > 0 || adherence.days.length > 0 || hasEntriesInPeriod(indicators, period)) {
      return (
        <TrendCards
          overview={overview}
          person={person}
          span={choice.span}
          onSpanChange={choice.setSpan}
        />
      );
    }
    const { lastEntryAt } = indicators;
    return (
      <NothingLogged
        lastDay={lastEntryAt && localDay(lastEntryAt, person.timezone)}
        onGo={choice.setDay}
      />
    );
  }

  return (
    <>
      <PeriodBar choice={choice} />
      <LoadedDays query={query}>{content}</LoadedDays>
    </>
  );
}
