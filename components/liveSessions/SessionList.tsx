import type { ReactNode } from 'react';
import { useLiveSessions } from '@/api/liveSessions';
import { WithCalls } from '@/components/calls/WithCalls';
import { SessionCard } from '@/components/liveSessions/SessionCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import { JOIN_EARLY_MINUTES } from '@/core/calls/room';

export function SessionList(): ReactNode {
  const now = useNow();
  return (
    <WithCalls>
      <Loaded query={useLiveSessions()}>
        {({ sessions }) =>
          sessions.length === 0 ? (
            <EmptyState
              icon="radio-outline"
              title="No live sessions yet"
              text="Coaches host workouts and talks here. Look again in a few days."
            />
          ) : (
            <>
              <OfflineNotice text="Reconnect to join a session." />
              {sessions.map((session) => (
                <SessionCard key={session.id} session={session} now={now} />
              ))}
              <Text variant="small" tone="neutral">
                {`Seats open ${JOIN_EARLY_MINUTES} minutes before the start. You only watch: nobody sees you, hears you or learns your name.`}
              </Text>
            </>
          )
        }
      </Loaded>
    </WithCalls>
  );
}
