import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCancelConsult } from '@/api/consults';
import { useMe } from '@/api/me';
import { AskFirst } from '@/components/ui/AskFirst';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Tag, type TagProps } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/context/toasts';
import { JOIN_EARLY_MINUTES } from '@/core/calls/room';
import { SPECIALTY_LABELS } from '@/core/coaches/coach';
import {
  cancellingFreesSlot,
  canJoin,
  consultState,
  FREE_SLOT_HOURS,
  otherName,
  type Consult,
} from '@/core/consults/consult';
import { describeMoment, formatDuration } from '@/core/wording';

const STATE_TAGS: Record<Consult['state'], TagProps> = {
  booked: { label: 'Booked', tone: 'info' },
  live: { label: 'Live', tone: 'success' },
  done: { label: 'Done' },
  cancelled: { label: 'Cancelled' },
  missed: { label: 'Missed', tone: 'warning' },
};

interface ConsultProps {
  consult: Consult;
  now: Date;
}

function CancelButton({ consult, now, when }: ConsultProps & { when: string }): ReactNode {
  const showToast = useShowToast();
  return (
    <AskFirst
      title="Cancel this consult?"
      text={
        cancellingFreesSlot(consult.start, now)
          ? 'Its time can then be booked again.'
          : `It starts in under ${FREE_SLOT_HOURS} hours, so its time cannot be booked again.`
      }
      confirmLabel="Cancel consult"
      cancelLabel="Keep it"
      write={useCancelConsult(consult.id)}
      onDone={() => showToast({ text: 'Consult cancelled' })}
    >
      {(ask) => (
        <Button
          label="Cancel"
          name={`Cancel ${when}`}
          variant="plain"
          tone="danger"
          isSmall
          onPress={ask}
        />
      )}
    </AskFirst>
  );
}

export function ConsultCard({ consult, now }: ConsultProps): ReactNode {
  const { id, timezone } = useMe();
  const state = consultState(consult, now);
  const isOpen = canJoin(consult, now);
  const name = otherName(consult, id);
  const when = describeMoment(consult.start, now, timezone);
  const about =
    consult.coachId === id ? formatDuration(consult.minutes) : SPECIALTY_LABELS[consult.specialty];
  return (
    <Card gap={isOpen ? 'md' : 'sm'}>
      <Row>
        <Avatar name={name} />
        <Column gap="xxs" fills>
          <Text variant="strong">{when}</Text>
          <Text variant="small" tone="neutral">{`${name} · ${about}`}</Text>
        </Column>
        <Tag {...STATE_TAGS[state]} />
      </Row>
      {(state === 'booked' || state === 'live') && (
        <Row>
          {isOpen ? (
            <Button
              label="Join"
              name={`Join ${name}`}
              icon="videocam"
              fills
              onPress={() => router.push(`/calls/${consult.roomId}`)}
            />
          ) : (
            <Text variant="small" tone="neutral" fills>
              {`Join from ${JOIN_EARLY_MINUTES} minutes before`}
            </Text>
          )}
          {state === 'booked' && <CancelButton consult={consult} now={now} when={when} />}
        </Row>
      )}
    </Card>
  );
}
