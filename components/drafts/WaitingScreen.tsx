import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useCaptureWrites } from '@/api/drafts';
import { useMe, useUpdateProfile } from '@/api/me';
import { AiTerms } from '@/components/drafts/AiTerms';
import { DiscardButton } from '@/components/drafts/DiscardButton';
import { EarlyAdvice } from '@/components/drafts/EarlyAdvice';
import { MODE_LOOKS } from '@/components/drafts/modes';
import { Quote } from '@/components/drafts/Quote';
import { useAlertingReading } from '@/components/drafts/useAlertingReading';
import { goBack } from '@/components/navigation/goBack';
import { Photo } from '@/components/photos/Photo';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/Loaded';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/context/connection';
import type { Capture } from '@/core/drafts/capture';
import { photoUrlOf } from '@/core/photos/photo';

/** A capture that waits for the member's consent, for a connection or for the AI's answer. */
export function WaitingScreen({ capture }: { capture: Capture }): ReactNode {
  const { id: userId, aiConsent } = useMe();
  const isOnline = useIsOnline();
  const { update } = useCaptureWrites();
  const consenting = useUpdateProfile();
  const declining = useMutation({ mutationFn: () => update({ ...capture, stage: 'manual' }) });
  const reading = useAlertingReading(capture);
  const { noun } = MODE_LOOKS[capture.mode];

  // A low or a high should not wait for the AI to be logged and flagged.
  const aiVariant = reading ? 'soft' : 'filled';
  const footer = (
    <>
      <ErrorNotice error={declining.error ?? consenting.error} />
      {!aiConsent && isOnline && (
        <Button
          label={reading ? 'Agree to use the AI' : 'Agree and continue'}
          variant={aiVariant}
          isBusy={consenting.isPending}
          onPress={() => consenting.mutate({ aiConsent: true })}
        />
      )}
      {!isOnline && <Button label="Keep for later" variant={aiVariant} onPress={goBack} />}
      <Button
        label={reading ? 'Log this reading now' : 'Enter it by hand'}
        variant={reading ? 'filled' : 'soft'}
        onPress={declining.mutate}
      />
    </>
  );

  return (
    <Screen
      title="Quick log"
      leave="close"
      accessory={<DiscardButton capture={capture} />}
      footer={footer}
    >
      {reading && <EarlyAdvice reading={reading} />}
      <Quote capture={capture} />
      {capture.mode === 'photo' && (
        <Photo url={photoUrlOf(userId, capture.id)} label="Your photo" />
      )}
      <OfflineNotice
        text={`Your ${noun} is safe on this phone. It waits on Today, for you to confirm once you are back online.`}
      />
      {isOnline && !aiConsent && (
        <Section title={`Let the AI read your ${noun}?`}>
          <AiTerms />
        </Section>
      )}
      {isOnline && aiConsent && (
        <Column gap="xs">
          <Spinner />
          <Text variant="subheading" isCentered>
            Reading your {noun}…
          </Text>
          <Text tone="neutral" isCentered>
            You can close this. The draft will wait on Today.
          </Text>
        </Column>
      )}
    </Screen>
  );
}
