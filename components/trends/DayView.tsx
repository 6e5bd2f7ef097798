import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUnsentChanges } from '@/api/entries';
import { useMe } from '@/api/me';
import { useDayDetail } from '@/api/trends';
import { EntryRow } from '@/components/history/EntryRow';
import { DateBar } from '@/components/trends/DateBar';
import { DayChart } from '@/components/trends/DayChart';
import { LoadedDays } from '@/components/trends/LoadedDays';
import { ResponseFigures } from '@/components/trends/MealResponse';
import type { TrendScreenProps } from '@/components/trends/TrendRoute';
import { useChosenDay } from '@/components/trends/usePeriod';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Person } from '@/core/accounts/user';
import { withUnsentChanges } from '@/core/entries/outbox';
import type { DayDetail } from '@/core/trends/day';

function DayEntries({ detail, person }: { detail: DayDetail; person: Person }): ReactNode {
  const isMine = useMe().id === person.id;
  const listed = new Set(detail.entries.map(({ id }) => id));
  const edits = useUnsentChanges().filter(({ id }) => isMine && listed.has(id));
  const entries = withUnsentChanges(detail.entries, edits).reverse();
  return (
    <Section title="Logged">
      {entries.map((entry) => {
        const response = detail.glucose.count > 0 && detail.responses[entry.id];
        return (
          <EntryRow
            key={entry.id}
            entry={entry}
            person={person}
            onPress={isMine ? () => router.push(`/entries/${entry.id}`) : undefined}
            footer={response && <ResponseFigures response={response} unit={person.glucoseUnit} />}
          />
        );
      })}
    </Section>
  );
}

export function DayView({ person, day, subtitle }: TrendScreenProps): ReactNode {
  const choice = useChosenDay(person.timezone, day);
  const query = useDayDetail(person.id, choice.day);
  return (
    <Screen title="Day by day" subtitle={subtitle}>
      <DateBar choice={choice} />
      <LoadedDays query={query}>
        {(detail) => (
          <>
            {detail.glucose.count > 0 ? (
              <DayChart detail={detail} person={person} />
            ) : (
              <EmptyState
                icon="water-outline"
                title="No readings on this day"
                text="Use the arrows above to see another."
              />
            )}
            {detail.entries.length > 0 && <DayEntries detail={detail} person={person} />}
          </>
        )}
      </LoadedDays>
    </Screen>
  );
}
