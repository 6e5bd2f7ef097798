import { useState, type ReactNode } from 'react';
import { useUpdateProfile } from '@/api/me';
import { AiTerms } from '@/components/drafts/AiTerms';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';

export function ConsentNotice(): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const consenting = useUpdateProfile();
  return (
    <>
      <Notice
        tone="accent"
        icon="sparkles-outline"
        text="The AI coach is off, so you get general tips. Turn it on to chat, and for nudges from your own logs."
        action={{ label: 'Turn on', onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <Sheet title="Turn on the AI coach?" onClose={() => setIsAsking(false)}>
          <AiTerms />
          <ErrorNotice error={consenting.error} />
          <Button
            label="Agree"
            isBusy={consenting.isPending}
            onPress={() => consenting.mutate({ aiConsent: true })}
          />
        </Sheet>
      )}
    </>
  );
}
