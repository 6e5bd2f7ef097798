import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useConsults } from '@/api/consults';
import { useMe } from '@/api/me';
import { useMedicineLog } from '@/api/medicines';
import type { Write } from '@/api/requests';
import { useLocalDay } from '@/context/clock';
import { useServices } from '@/context/services';
import { consultReminders } from '@/core/consults/consult';
import { doseReminders, loggingReminders, type Reminder } from '@/core/reminders/reminder';
import type { PushPermission } from '@/services/push';

const PERMISSION_KEY = ['pushPermission'];

/** Read again on each return to the app, since it is changed in the phone's settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: push.permission }).data;
}

export function useRequestPush(): Write<void, PushPermission> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}

/** Reminders of every kind, from today on. A new kind joins this list, and shares its one cap. */
export function useReminders(): Reminder[] {
  const { reminderTimes, timezone } = useMe();
  const today = useLocalDay(timezone);
  // Deferred, so that a dose shows as marked before its reminders are planned.
  const log = useDeferredValue(useMedicineLog(today));
  const consults = useConsults().data;
  return useMemo(
    () => [
      ...doseReminders(log, today),
      ...loggingReminders(reminderTimes, today, timezone),
      ...consultReminders(consults ?? []),
    ],
    [log, consults, reminderTimes, today, timezone],
  );
}
