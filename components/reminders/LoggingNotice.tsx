import type { ReactNode } from 'react';
import { useTodaysEntries, useUnsentChanges } from '@/api/entries';
import { useMe } from '@/api/me';
import { usePushPermission } from '@/api/reminders';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/context/clock';
import { withUnsentChanges } from '@/core/entries/outbox';
import { unansweredLoggingTime } from '@/core/reminders/reminder';
import { localDay } from '@/core/time';
import { formatClockTime } from '@/core/wording';

/** The in-app form of a logging reminder, for a phone that shows no notifications. */
export function LoggingNotice(): ReactNode {
  const { reminderTimes, timezone } = useMe();
  const now = useNow();
  const { data: synced = [] } = useTodaysEntries(localDay(now, timezone));
  const entries = withUnsentChanges(synced, useUnsentChanges());
  const permission = usePushPermission();
  const time = unansweredLoggingTime(reminderTimes, entries, now, timezone);
  if (!time || !permission || permission === 'granted') return null;
  return (
    <Notice
      icon="alarm-outline"
      title="Time to log"
      text={`You asked for a reminder at ${formatClockTime(time)}.`}
    />
  );
}
