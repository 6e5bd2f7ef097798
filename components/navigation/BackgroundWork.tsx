import { useOutboxSender } from '@/api/entries';
import { usePurchaseReporter } from '@/api/billing';

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): null {
  useOutboxSender();
  usePurchaseReporter();
  return null;
}
