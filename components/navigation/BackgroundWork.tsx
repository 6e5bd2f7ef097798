import { useOutboxSender } from '@/api/entries';

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): null {
  useOutboxSender();
  return null;
}
