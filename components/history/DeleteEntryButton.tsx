import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useEntryWrites } from '@/api/entries';
import { goBack } from '@/components/navigation/goBack';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useShowToast } from '@/context/toasts';
import type { Entry } from '@/core/entries/entry';

export function DeleteEntryButton({ entry }: { entry: Entry }): ReactNode {
  const { remove } = useEntryWrites();
  const showToast = useShowToast();
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: () => remove(entry),
    onSuccess: () => {
      setIsAsking(false);
      goBack();
      showToast({ text: 'Entry deleted' });
    },
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label="Delete entry"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Delete this entry?"
          text="It will leave your history and your trends."
          confirm={{ label: 'Delete', onPress: deletion.mutate }}
          error={deletion.error}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
