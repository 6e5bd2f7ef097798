import { useOutboxSender } from '@/api/entries';
import { usePurchaseReporter } from '@/api/billing';
import { useSocketConnection } from '@/api/socket';
import * as chat from '@/wiring/chat/ui';
import * as video from '@/wiring/video/ui';

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): null {
  useOutboxSender();
  useSocketConnection();
  chat.useBackgroundWork();
  video.useBackgroundWork();
  usePurchaseReporter();
  return null;
}
