import { useState, type ReactNode } from 'react';
import type { Write } from '@/api/requests';
import { ConfirmSheet } from '@/components/ui/Sheet';

export interface AskFirstProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  write: Write;
  onDone?: () => void;
  /** Draws the control that opens the question. */
  children: (ask: () => void) => ReactNode;
}

/** A control whose change is made only after a sheet has asked. */
export function AskFirst({
  confirmLabel,
  write,
  onDone,
  children,
  ...question
}: AskFirstProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  function finish(): void {
    setIsAsking(false);
    onDone?.();
  }

  return (
    <>
      {children(() => setIsAsking(true))}
      {isAsking && (
        <ConfirmSheet
          {...question}
          confirm={{
            label: confirmLabel,
            // A callback given to `mutate` is skipped if the write removes this control.
            onPress: () => write.mutateAsync().then(finish, () => {}),
          }}
          isBusy={write.isPending}
          error={write.error}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
