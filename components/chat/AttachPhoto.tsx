import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { WholePhoto } from '@/components/chat/ChatPhoto';
import { choosePhoto } from '@/components/photos/choosePhoto';
import { Button, IconButton } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useErrorToast } from '@/components/ui/useErrorToast';

/** Shows the photo first, since a message cannot be taken back. */
export function AttachPhoto({ onSend }: { onSend: (uri: string) => Promise<void> }): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  const showError = useErrorToast();
  const sending = useMutation({ mutationFn: onSend, onSuccess: () => setUri(null) });
  return (
    <>
      <IconButton
        icon="image-outline"
        label="Add a photo"
        onPress={() => choosePhoto().then(setUri, showError)}
      />
      {uri !== null && (
        <Sheet title="Send this photo?" onClose={() => setUri(null)}>
          <WholePhoto uri={uri} />
          <ErrorNotice error={sending.error} />
          <Button
            label="Send photo"
            isBusy={sending.isPending}
            onPress={() => sending.mutate(uri)}
          />
        </Sheet>
      )}
    </>
  );
}
