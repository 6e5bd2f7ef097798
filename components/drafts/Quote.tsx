import type { ReactNode } from 'react';
import { MODE_LOOKS } from '@/components/drafts/modes';
import { Notice } from '@/components/ui/Notice';
import type { Capture } from '@/core/drafts/capture';

/** What the member typed or said, to check a form against. */
export function Quote({
  capture: { mode, text },
  title,
}: {
  capture: Capture;
  title?: string;
}): ReactNode {
  return text ? (
    <Notice tone="neutral" icon={MODE_LOOKS[mode].icon} title={title} text={`“${text}”`} />
  ) : null;
}
