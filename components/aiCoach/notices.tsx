import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAllowance } from '@/api/aiCoach';
import { useMe, useUpdateProfile } from '@/api/me';
import { AiTerms } from '@/components/drafts/AiTerms';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { formatTime } from '@/core/wording';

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

export function LimitNotice(): ReactNode {
  const { timezone } = useMe();
  const allowance = useAllowance();
  if (allowance?.left !== 0) return null;
  return (
    <Notice
      tone="accent"
      icon="hourglass-outline"
      text={`Your free messages renew at ${formatTime(allowance.renewsAt, timezone)}. Premium has no daily limit, and help with a low is always free.`}
      action={{ label: 'See Premium', onPress: () => router.push('/paywall') }}
    />
  );
}
