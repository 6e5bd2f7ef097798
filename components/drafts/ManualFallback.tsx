import { useState, type ReactNode } from 'react';
import { useCaptureWrites } from '@/api/drafts';
import { useMe } from '@/api/me';
import { DiscardButton } from '@/components/drafts/DiscardButton';
import { EarlyAdvice } from '@/components/drafts/EarlyAdvice';
import { Quote } from '@/components/drafts/Quote';
import { useAlertingReading } from '@/components/drafts/useAlertingReading';
import { EntryForm } from '@/components/entries/EntryForm';
import { useLogEntry } from '@/components/entries/useLogEntry';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { useErrorToast } from '@/components/ui/useErrorToast';
import type { Capture } from '@/core/drafts/capture';
import { TYPE_LABELS } from '@/core/entries/describe';
import type { Draft } from '@/core/entries/entry';
import { photoUrlOf } from '@/core/photos/photo';

/** The manual form, starting with the time, words and photo of a capture that was not read. */
export function ManualFallback({ capture }: { capture: Capture }): ReactNode {
  const me = useMe();
  const { update, finish } = useCaptureWrites();
  const logEntry = useLogEntry();
  const showError = useErrorToast();
  const reading = useAlertingReading(capture);
  const [type, setType] = useState(reading?.type ?? capture.type ?? 'meal');
  const { id, mode, capturedAt, text, problem } = capture;

  async function save(draft: Draft): Promise<void> {
    await logEntry({ ...draft, id, source: mode });
    await finish(capture);
  }

  function askAgain(): void {
    update({ ...capture, stage: 'waiting', problem: undefined }).catch(showError);
  }

  return (
    <EntryForm
      type={type}
      draft={reading && type === 'glucose' ? { ...reading, note: text } : undefined}
      start={{
        takenAt: capturedAt,
        note: text,
        photoUrl: mode === 'photo' ? photoUrlOf(me.id, id) : undefined,
      }}
      onSave={save}
      accessory={
        <>
          {problem === undefined && (
            <Button label="Ask the AI" variant="plain" isSmall onPress={askAgain} />
          )}
          <DiscardButton capture={capture} />
        </>
      }
      intro={
        <>
          {reading && <EarlyAdvice reading={reading} />}
          {problem !== undefined && (
            <Notice
              tone="warning"
              icon="alert-circle-outline"
              text={`${problem} You can fill it in below.`}
              action={{ label: 'Try again', onPress: askAgain }}
            />
          )}
          <Quote capture={capture} />
          {mode !== 'photo' && (
            <Chips options={TYPE_LABELS} value={type} onChange={setType} scrolls />
          )}
        </>
      }
    />
  );
}
