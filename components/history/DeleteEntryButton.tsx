import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useEntryWrites } from '@/api/entries';
import { useLeaveUnasked } from '@/components/forms/DiscardGuard';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { useShowToast } from '@/context/toasts';
import type { Entry } from '@/core/entries/entry';

export function DeleteEntryButton({ entry }: { entry: Entry }): ReactNode {
  const { remove } = useEntryWrites();
  const showToast = useShowToast();
  const leave = useLeaveUnasked();
  const deletion = useMutation({ mutationFn: () => remove(entry) });

  function finish(): void {
    leave();
    showToast({ text: 'Entry deleted' });
  }

  return (
    <DeleteButton
      label="Delete entry"
      title="Delete this entry?"
      text="It will be removed from your history and trends."
      confirmLabel="Delete"
      write={deletion}
      onDone={finish}
    />
  );
}
