import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConsults } from '@/api/consults';
import { useMe } from '@/api/me';
import { WithCalls } from '@/components/calls/WithCalls';
import { ConsultCard } from '@/components/consults/ConsultCard';
import { EarlierConsults } from '@/components/consults/EarlierConsults';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import { CONSULT_MINUTES, isActive } from '@/core/consults/consult';
import { soonestFirst } from '@/core/consults/hours';

export function MyConsults(): ReactNode {
  const query = useConsults();
  const now = useNow();
  const me = useMe();
  const consults = query.data?.filter(({ memberId }) => memberId === me.id) ?? [];
  const coming = soonestFirst(consults.filter((consult) => isActive(consult, now)));
  return (
    <>
      <Section title="Consults">
        <Loaded query={query}>
          {() =>
            coming.map((consult) => <ConsultCard key={consult.id} consult={consult} now={now} />)
          }
        </Loaded>
        <WithCalls>
          {coming.length === 0 && (
            <Text tone="neutral">{`${CONSULT_MINUTES} minutes on video with a doctor, nutritionist or trainer.`}</Text>
          )}
          <Button
            label="Book consult"
            icon="calendar-outline"
            variant={coming.length === 0 ? 'filled' : 'soft'}
            onPress={() => router.push('/consults/new')}
          />
        </WithCalls>
      </Section>
      <EarlierConsults consults={consults} now={now} />
    </>
  );
}
