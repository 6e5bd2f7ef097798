import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useCaptureWrites } from '@/api/drafts';
import { useLeaveUnasked } from '@/components/forms/DiscardGuard';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { hasMoreDrafts, type Capture } from '@/core/drafts/capture';

export function DiscardButton({ capture }: { capture: Capture }): ReactNode {
  const { discard } = useCaptureWrites();
  const leave = useLeaveUnasked();
  const discarding = useMutation({ mutationFn: () => discard(capture) });

  return (
    <DeleteButton
      label="Discard draft"
      title="Discard this draft?"
      text="It will not be logged."
      confirmLabel="Discard"
      write={discarding}
      onDone={hasMoreDrafts(capture) ? undefined : leave}
    />
  );
}
