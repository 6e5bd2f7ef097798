import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConsults } from '@/api/consults';
import { useMe } from '@/api/me';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/context/clock';
import { JOIN_EARLY_MINUTES } from '@/core/calls/room';
import {
  canJoin,
  isActive,
  otherName,
  REMIND_MINUTES,
  sideOf,
  type Consult,
} from '@/core/consults/consult';
import { DAY_MS, MINUTE_MS, msBetween } from '@/core/time';
import { describeMoment } from '@/core/wording';

function ConsultNotice({ consult, now }: { consult: Consult; now: Date }): ReactNode {
  const { id, timezone } = useMe();
  const { start, roomId, cancelledBy } = consult;
  const lead = msBetween(now, start);
  const name = otherName(consult, id);
  const when = describeMoment(start, now, timezone);

  if (cancelledBy && cancelledBy !== sideOf(consult, id) && lead > 0 && lead < DAY_MS) {
    return (
      <Notice
        tone="warning"
        icon="calendar-outline"
        title="A consult was cancelled"
        text={`${when}, with ${name}.`}
      />
    );
  }
  if (!isActive(consult, now) || lead > REMIND_MINUTES * MINUTE_MS) return null;

  const isOpen = canJoin(consult, now);
  return (
    <Notice
      icon="videocam-outline"
      title={`Consult with ${name}`}
      text={isOpen ? `${when}.` : `${when}. Join from ${JOIN_EARLY_MINUTES} minutes before.`}
      action={
        isOpen ? { label: 'Join', onPress: () => router.push(`/calls/${roomId}`) } : undefined
      }
    />
  );
}

/** A consult that is about to start, or that the other person has called off. */
export function ConsultNotices(): ReactNode {
  const now = useNow();
  return useConsults().data?.map((consult) => (
    <ConsultNotice key={consult.id} consult={consult} now={now} />
  ));
}
