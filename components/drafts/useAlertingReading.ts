import { useMe } from '@/api/me';
import type { Capture } from '@/core/drafts/capture';
import type { DraftOf } from '@/core/entries/entry';
import { alertingReadingIn } from '@/core/phrases/read';

/** The low or high that a capture's words mention, if any. */
export function useAlertingReading({
  text = '',
  capturedAt,
  zone,
  type,
}: Capture): DraftOf<'glucose'> | undefined {
  const { glucoseUnit } = useMe();
  return alertingReadingIn(text, { now: new Date(capturedAt), zone, glucoseUnit, type });
}
