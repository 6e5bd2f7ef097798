import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCaptures } from '@/api/drafts';
import { ConfirmDraft } from '@/components/drafts/ConfirmDraft';
import { ManualFallback } from '@/components/drafts/ManualFallback';
import { WaitingScreen } from '@/components/drafts/WaitingScreen';

/** Takes a text, photo or recording to its entries, from whichever stage it has reached. */
export function CaptureFlow({ id }: { id: string }): ReactNode {
  const capture = useCaptures().find((kept) => kept.id === id);
  const [wasFound] = useState(capture !== undefined);
  // One that has just been saved or discarded is closing this screen already.
  if (!capture) return wasFound ? null : <Redirect href="/" />;
  if (capture.stage === 'waiting') return <WaitingScreen capture={capture} />;
  const next = capture.drafts[capture.settled];
  return next ? (
    <ConfirmDraft key={next.id} capture={capture} {...next} />
  ) : (
    <ManualFallback capture={capture} />
  );
}
