import type { ReactNode } from 'react';
import { useCaptureWrites } from '@/api/drafts';
import { DiscardButton } from '@/components/drafts/DiscardButton';
import { EarlyAdvice } from '@/components/drafts/EarlyAdvice';
import { Quote } from '@/components/drafts/Quote';
import { useAlertingReading } from '@/components/drafts/useAlertingReading';
import { EntryForm } from '@/components/entries/EntryForm';
import { useLogEntry } from '@/components/entries/useLogEntry';
import { goBack } from '@/components/navigation/goBack';
import { Notice } from '@/components/ui/Notice';
import { hasMoreDrafts, type Capture } from '@/core/drafts/capture';
import type { Draft } from '@/core/entries/entry';

interface ConfirmDraftProps {
  capture: Capture;
  id: string;
  draft: Draft;
}

export function ConfirmDraft({ capture, id, draft }: ConfirmDraftProps): ReactNode {
  const { finish } = useCaptureWrites();
  const logEntry = useLogEntry();
  const reading = useAlertingReading(capture);
  const { drafts, settled, mode } = capture;

  async function save(edited: Draft): Promise<void> {
    const stay = (): void => {};
    await logEntry({ ...edited, id, source: mode }, hasMoreDrafts(capture) ? stay : goBack);
    await finish(capture);
  }

  return (
    <EntryForm
      type={draft.type}
      draft={draft}
      onSave={save}
      accessory={<DiscardButton capture={capture} />}
      intro={
        <>
          {reading && settled === 0 && <EarlyAdvice reading={reading} />}
          <Quote
            capture={capture}
            title={drafts.length > 1 ? `Entry ${settled + 1} of ${drafts.length}` : undefined}
          />
          {draft.type === 'meal' && (
            <Notice
              icon="sparkles-outline"
              text="These figures are the AI's estimate. Check them, and never dose insulin from them."
            />
          )}
        </>
      }
    />
  );
}
