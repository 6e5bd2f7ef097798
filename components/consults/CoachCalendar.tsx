import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMyApplication } from '@/api/coaches';
import { useConsults, useWeeklyHours } from '@/api/consults';
import { useLiveSessions } from '@/api/liveSessions';
import { useMe } from '@/api/me';
import { WithCalls } from '@/components/calls/WithCalls';
import { ConsultCard } from '@/components/consults/ConsultCard';
import { EarlierConsults } from '@/components/consults/EarlierConsults';
import { SessionCard } from '@/components/liveSessions/SessionCard';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import { isActive } from '@/core/consults/consult';
import { soonestFirst, type WeeklyHours } from '@/core/consults/hours';
import { plural } from '@/core/wording';

function describeHours({ hours }: WeeklyHours): string {
  const days = new Set(hours.map(({ weekday }) => weekday)).size;
  return days === 0 ? 'None yet, so nobody can book you' : `Open ${plural(days, 'day')} a week`;
}

function HoursRow(): ReactNode {
  const published = useWeeklyHours().data;
  const mine = useMyApplication().data;
  // An admin may coach without applying, but members look for consults by specialty.
  const needsSpecialty = mine && mine.application?.approval !== 'approved';
  return (
    <ListRow
      icon="time-outline"
      title="Weekly hours"
      detail={
        needsSpecialty
          ? 'To be booked, you need an approved specialty'
          : published && describeHours(published)
      }
      onPress={() =>
        router.push(needsSpecialty ? '/settings/coaching/edit' : '/consults/hours/edit')
      }
    />
  );
}

export function CoachCalendar(): ReactNode {
  const { id } = useMe();
  const now = useNow();
  const query = useConsults();
  const consults = query.data ?? [];
  const hosted = useLiveSessions().data?.sessions.filter(({ hostId }) => hostId === id) ?? [];
  const coming = soonestFirst([...consults.filter((consult) => isActive(consult, now)), ...hosted]);
  const cards = coming.map((item) =>
    'hostId' in item ? (
      <SessionCard key={item.id} session={item} now={now} />
    ) : (
      <ConsultCard key={item.id} consult={item} now={now} />
    ),
  );
  return (
    <>
      <OfflineNotice text="New bookings will not show until you reconnect." />
      <WithCalls>
        <Card isList>
          <HoursRow />
          <ListRow
            icon="radio-outline"
            title="Schedule a live session"
            detail="Members join from Community"
            onPress={() => router.push('/live-sessions/new')}
          />
        </Card>
      </WithCalls>
      <Section title="Coming up">
        <Loaded query={query}>
          {() =>
            cards.length > 0 ? (
              cards
            ) : (
              <Text tone="neutral">Nothing yet. Consults appear here as members book them.</Text>
            )
          }
        </Loaded>
      </Section>
      <EarlierConsults consults={consults} now={now} />
    </>
  );
}
