import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSensorReadings, useUnsentChanges } from '@/api/entries';
import { useMe } from '@/api/me';
import { EntryRow } from '@/components/history/EntryRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useLocalDay } from '@/context/clock';
import type { Person } from '@/core/accounts/user';
import { withUnsentChanges } from '@/core/entries/outbox';
import { glucoseUnitSchema } from '@/core/glucose/units';
import { daySchema, periodOfDays, zoneSchema } from '@/core/time';
import { describeDay } from '@/core/wording';

export const sensorReadingsSchema = z.object({
  day: daySchema,
  memberId: z.string(),
  timezone: zoneSchema,
  glucoseUnit: glucoseUnitSchema,
});
type SensorReadingsProps = z.infer<typeof sensorReadingsSchema>;

export function sensorReadingsHref({ id, timezone, glucoseUnit }: Person, day: string): Href {
  const params: SensorReadingsProps = { day, memberId: id, timezone, glucoseUnit };
  return { pathname: '/entries/sensor', params };
}

export function SensorReadings({ day, memberId, ...person }: SensorReadingsProps): ReactNode {
  const isMine = useMe().id === memberId;
  const today = useLocalDay(person.timezone);
  const pages = useSensorReadings(memberId, periodOfDays(day, day, person.timezone));
  const deletions = useUnsentChanges().filter((change) => change.action === 'delete');

  return (
    <Screen title="Sensor readings" subtitle={describeDay(day, today)} scrolls={false}>
      <PagedList
        pages={pages}
        items={withUnsentChanges(pages.data ?? [], deletions)}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => (
          <EntryRow
            entry={entry}
            person={person}
            onPress={isMine ? () => router.push(`/entries/${entry.id}`) : undefined}
          />
        )}
        empty={{
          icon: 'water-outline',
          title: 'No sensor readings',
          text: 'Go back to see the rest of this day.',
        }}
      />
    </Screen>
  );
}
