import type { ReactNode } from 'react';
import { useEntriesOnPhone, useUnsentChanges } from '@/api/entries';
import { useMe } from '@/api/me';
import { EntryForm } from '@/components/entries/EntryForm';
import { useLogEntry } from '@/components/entries/useLogEntry';
import { DeleteEntryButton } from '@/components/history/DeleteEntryButton';
import { MealResponseCard } from '@/components/trends/MealResponse';
import { Notice } from '@/components/ui/Notice';
import type { Entry } from '@/core/entries/entry';
import { tracksGlucose } from '@/core/today/shortcuts';

export function EditEntry({ entry }: { entry: Entry }): ReactNode {
  const logEntry = useLogEntry();
  const hasReadings = useEntriesOnPhone().some(({ type }) => type === 'glucose');
  const showsResponse = tracksGlucose(useMe()) || hasReadings;
  const refusal = useUnsentChanges().find((change) => change.id === entry.id)?.refusal;
  return (
    <EntryForm
      type={entry.type}
      draft={entry}
      onSave={(draft) => logEntry({ ...draft, id: entry.id, source: entry.source })}
      accessory={<DeleteEntryButton entry={entry} />}
      intro={
        refusal ? (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title="This entry was not accepted"
            text={`${refusal} Correct it and save again.`}
          />
        ) : (
          entry.type === 'meal' && showsResponse && <MealResponseCard mealId={entry.id} />
        )
      }
    />
  );
}
