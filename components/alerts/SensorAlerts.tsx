import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSensorAlert } from '@/api/devices';
import { useShelf } from '@/api/kept';
import { useMe } from '@/api/me';
import { alertHref } from '@/components/alerts/GlucoseAlert';
import { entriesOfType, type DraftOf } from '@/core/entries/entry';
import { withUnsentChanges } from '@/core/entries/outbox';
import { OUTBOX, TODAYS_ENTRIES } from '@/storage/entries';

/** Opens the alert for a fresh synced reading, unless the member has a newer one. */
export function SensorAlerts(): null {
  const { glucoseUnit } = useMe();
  const reading = useSensorAlert();
  const today = useShelf(TODAYS_ENTRIES);
  const outbox = useShelf(OUTBOX);

  const alertOn = useEffectEvent((fresh: DraftOf<'glucose'>) => {
    const [latest] = entriesOfType(withUnsentChanges(today.list(), outbox.list()), 'glucose');
    if (latest && latest.takenAt > fresh.takenAt) return;
    void notificationAsync(NotificationFeedbackType.Warning);
    router.push(alertHref(fresh, glucoseUnit));
  });

  useEffect(() => {
    if (reading) alertOn(reading);
  }, [reading]);

  return null;
}
