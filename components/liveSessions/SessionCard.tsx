import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCancelSession } from '@/api/liveSessions';
import { useMe } from '@/api/me';
import { AskFirst } from '@/components/ui/AskFirst';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { hasOpened } from '@/core/calls/room';
import { minutesOf } from '@/core/consults/hours';
import type { LiveSession } from '@/core/liveSessions/session';
import { describeMoment, formatDuration, plural } from '@/core/wording';

function CancelButton({ session }: { session: LiveSession }): ReactNode {
  return (
    <AskFirst
      title="Cancel this session?"
      text="It leaves Community, and anyone in it is told that it has ended."
      confirmLabel="Cancel session"
      cancelLabel="Keep it"
      write={useCancelSession(session.id)}
    >
      {(ask) => (
        <Button
          label="Cancel"
          name={`Cancel ${session.title}`}
          variant="plain"
          tone="danger"
          isSmall
          onPress={ask}
        />
      )}
    </AskFirst>
  );
}

export function SessionCard({ session, now }: { session: LiveSession; now: Date }): ReactNode {
  const { id, timezone } = useMe();
  const { title, start, seats, seatsTaken } = session;
  const isMine = session.hostId === id;
  const isOpen = hasOpened(start, now);
  const isFull = seatsTaken >= seats;
  const allSeats = plural(seats, 'seat');
  const action = isMine ? 'Go live' : 'Join';
  return (
    <Card gap={isMine ? 'sm' : 'md'}>
      <Row isTopAligned>
        <IconBadge name="radio-outline" />
        <Column gap="xxs" fills>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="neutral">
            {`${describeMoment(start, now, timezone)} · ${formatDuration(minutesOf(session))}`}
          </Text>
        </Column>
        {session.isHostPresent && <Tag label="Live" tone="success" />}
      </Row>
      <Row>
        <Row fills wraps>
          {!isMine && <Tag icon="person-outline" label={session.hostName} />}
          <Tag
            icon="people-outline"
            tone={isFull ? 'warning' : 'neutral'}
            label={isOpen ? `${seats - seatsTaken} of ${allSeats} free` : allSeats}
          />
        </Row>
        {isMine && <CancelButton session={session} />}
      </Row>
      {isOpen && (
        <Button
          label={action}
          name={`${action}: ${title}`}
          icon="videocam"
          isDisabled={isFull && !isMine}
          onPress={() => router.push(`/calls/${session.roomId}`)}
        />
      )}
    </Card>
  );
}
