import type { ReactNode } from 'react';
import { AskFirst, type AskFirstProps } from '@/components/ui/AskFirst';
import { IconButton } from '@/components/ui/Button';

/** The bin in a screen's header. */
export function DeleteButton({
  label,
  ...question
}: Omit<AskFirstProps, 'children'> & { label: string }): ReactNode {
  return (
    <AskFirst {...question}>
      {(ask) => <IconButton icon="trash-outline" tone="danger" label={label} onPress={ask} />}
    </AskFirst>
  );
}
