import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePushPermission, useReminders } from '@/api/reminders';
import { useNow } from '@/context/clock';
import { setReminders } from '@/context/reminders';
import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toasts';
import { soonestReminders, type Reminder } from '@/core/reminders/reminder';
import { MINUTE_MS, msBetween } from '@/core/time';

/** After longer than this in the background, Today says what is due. */
const ANNOUNCE_WITHIN_MS = 5 * MINUTE_MS;

function useNotifications(reminders: Reminder[], isAllowed: boolean): void {
  const { push, now } = useServices();
  const showToast = useShowToast();

  useEffect(() => {
    if (!isAllowed) return;
    const topUp = (): void => void setReminders(push, soonestReminders(reminders, now()));
    topUp();
    return focusManager.subscribe(topUp);
  }, [isAllowed, push, reminders, now]);

  useEffect(() => push.onReceive((text) => showToast({ text })), [push, showToast]);
}

function useInAppReminders(reminders: Reminder[], isNeeded: boolean): void {
  const now = useNow().toISOString();
  const announcedUntil = useRef(now);
  const showToast = useShowToast();

  useEffect(() => {
    const fired = reminders.find(
      ({ at }) =>
        at > announcedUntil.current && at <= now && msBetween(at, now) < ANNOUNCE_WITHIN_MS,
    );
    if (!fired) return;
    announcedUntil.current = now;
    if (isNeeded) showToast({ text: fired.text });
  }, [reminders, now, isNeeded, showToast]);
}

/** Keeps the phone's notifications in step with the reminders, or stands in for them. */
export function ReminderKeeper(): null {
  const reminders = useReminders();
  const isAllowed = usePushPermission() === 'granted';
  useNotifications(reminders, isAllowed);
  useInAppReminders(reminders, !isAllowed);
  return null;
}
