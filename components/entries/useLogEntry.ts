import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useEntryWrites } from '@/api/entries';
import { useMe } from '@/api/me';
import { alertHref } from '@/components/alerts/GlucoseAlert';
import { goBack } from '@/components/navigation/goBack';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useShowToast } from '@/context/toasts';
import { describeEntry } from '@/core/entries/describe';
import type { Entry } from '@/core/entries/entry';
import { alertFor } from '@/core/glucose/alerts';

/** Saves an entry, leaves its form, and then says "saved" or shows the reading's alert. */
export function useLogEntry({ offersUndo = false }: { offersUndo?: boolean } = {}): (
  entry: Entry,
  leaveForm?: () => void,
) => Promise<void> {
  const { glucoseUnit } = useMe();
  const { save, remove } = useEntryWrites();
  const showToast = useShowToast();
  const showError = useErrorToast();

  return async (entry, leaveForm = goBack) => {
    await save(entry);
    leaveForm();
    if (entry.type === 'glucose' && alertFor(entry.value.mgdl)) {
      void notificationAsync(NotificationFeedbackType.Warning);
      router.push(alertHref(entry, glucoseUnit));
    } else {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        text: `Saved ${describeEntry(entry, glucoseUnit).headline}`,
        action: offersUndo
          ? { label: 'Undo', onPress: () => remove(entry).catch(showError) }
          : undefined,
      });
    }
  };
}
