import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useCaptureWrites } from '@/api/drafts';
import { goBack } from '@/components/navigation/goBack';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { hasMoreDrafts, type Capture } from '@/core/drafts/capture';

export function DiscardButton({ capture }: { capture: Capture }): ReactNode {
  const { discard } = useCaptureWrites();
  const [isAsking, setIsAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      await discard(capture);
      if (!hasMoreDrafts(capture)) goBack();
    },
  });
  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label="Discard draft"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Discard this draft?"
          text="It will not be logged."
          confirm={{ label: 'Discard', onPress: mutate }}
          isBusy={isPending}
          error={error}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
