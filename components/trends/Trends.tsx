import { type ReactNode, useState } from 'react';
import { useAdherence } from '@/api/medicines';
import { useGlucoseTrend, useIndicators } from '@/api/trends';
import { LOOKS } from '@/components/entries/looks';
import { AdherenceCard } from '@/components/medicines/AdherenceCard';
import { DailyCard, GlucoseCard, WeightCard } from '@/components/trends/cards';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Segments } from '@/components/ui/Segments';
import { useLocalDay } from '@/context/clock';
import type { Person } from '@/core/accounts/user';
import { periodOfDays, shiftDay } from '@/core/time';
import { formatCount, formatDuration } from '@/core/wording';

const SPANS = { '7': '7 days', '30': '30 days', '90': '90 days' };

export function Trends({ person }: { person: Person }): ReactNode {
  const today = useLocalDay(person.timezone);
  const [span, setSpan] = useState<keyof typeof SPANS>('7');
  const period = periodOfDays(shiftDay(today, 1 - Number(span)), today, person.timezone);
  const glucose = useGlucoseTrend(person.id, period);
  const indicators = useIndicators(person.id, period);
  const adherence = useAdherence(person.id, period);
  const isEmpty =
    glucose.data?.count === 0 &&
    adherence.data?.days.length === 0 &&
    Object.values(indicators.data ?? {}).flat().length === 0;
  const shared = { person, period };

  return (
    <>
      <Segments options={SPANS} value={span} onChange={setSpan} />
      <Loaded query={glucose}>{(trend) => <GlucoseCard {...shared} trend={trend} />}</Loaded>
      {glucose.data && (
        <Loaded query={indicators}>
          {({ weightKg, steps, sleepMinutes }) => (
            <>
              {isEmpty && (
                <EmptyState
                  icon="stats-chart-outline"
                  title="No data yet"
                  text={`Charts appear once something is logged in these ${SPANS[span]}.`}
                />
              )}
              <WeightCard {...shared} points={weightKg} />
              <DailyCard
                {...shared}
                title="Steps"
                tone={LOOKS.activity.tone}
                days={steps}
                format={formatCount}
              />
              <DailyCard
                {...shared}
                title="Sleep"
                tone={LOOKS.sleep.tone}
                days={sleepMinutes.map(({ day, value }) => ({ day, value: value / 60 }))}
                format={(hours) => formatDuration(hours * 60)}
              />
              <AdherenceCard {...shared} />
            </>
          )}
        </Loaded>
      )}
    </>
  );
}
