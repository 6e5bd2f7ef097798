import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useMedicineLog } from '@/api/medicines';
import { usePushPermission } from '@/api/reminders';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/context/clock';
import { unansweredLoggingTime } from '@/core/reminders/reminder';
import { localDay } from '@/core/time';
import { formatClockTime } from '@/core/wording';

/** The in-app form of a logging reminder, for a phone that shows no notifications. */
export function LoggingNotice(): ReactNode {
  const { reminderTimes, timezone } = useMe();
  const now = useNow();
  const { entries } = useMedicineLog(localDay(now, timezone));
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
